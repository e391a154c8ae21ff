export { ProfileScreen as default } from "@rockhead/mobile/src/features/packs/editor/screens/profile-screen";
