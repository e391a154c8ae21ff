export { RecordFormScreen as default } from "@rockhead/mobile/src/features/records/record-form-screen";
