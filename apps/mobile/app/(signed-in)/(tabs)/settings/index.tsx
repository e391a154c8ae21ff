export { SettingsScreen as default } from "@rockhead/mobile/src/features/settings/settings-screen";
