export { PreviewScreen as default } from "@rockhead/mobile/src/features/packs/editor/screens/preview-screen";
