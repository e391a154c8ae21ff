export { PackSettingsScreen as default } from "@rockhead/mobile/src/features/packs/editor/screens/pack-settings-screen";
