export { PackEditorLayout as default } from "@rockhead/mobile/src/features/packs/editor/pack-editor-layout";

export const unstable_settings = { anchor: "index" };
