export { TableScreen as default } from "@rockhead/mobile/src/features/packs/editor/screens/table-screen";
