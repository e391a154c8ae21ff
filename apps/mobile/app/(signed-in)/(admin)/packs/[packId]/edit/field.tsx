export { FieldEditorScreen as default } from "@rockhead/mobile/src/features/packs/editor/screens/field-editor-screen";
