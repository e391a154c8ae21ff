export { LinkedRecordScreen as default } from "@rockhead/mobile/src/features/packs/editor/screens/linked-record-screen";
