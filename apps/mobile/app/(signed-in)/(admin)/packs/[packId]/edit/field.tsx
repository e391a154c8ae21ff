export { FieldScreen as default } from "@rockhead/mobile/src/features/packs/editor/screens/field-screen";
