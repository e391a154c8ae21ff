export { NewPackScreen as default } from "@rockhead/mobile/src/features/packs/new-pack-screen";
