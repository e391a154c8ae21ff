export { PublishScreen as default } from "@rockhead/mobile/src/features/packs/editor/screens/publish-screen";
