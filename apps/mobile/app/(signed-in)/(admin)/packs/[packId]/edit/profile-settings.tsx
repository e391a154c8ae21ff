export { ProfileSettingsScreen as default } from "@rockhead/mobile/src/features/packs/editor/screens/profile-settings-screen";
