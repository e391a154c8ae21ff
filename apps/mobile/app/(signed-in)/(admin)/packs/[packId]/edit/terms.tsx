export { TermsScreen as default } from "@rockhead/mobile/src/features/packs/editor/screens/terms-screen";
