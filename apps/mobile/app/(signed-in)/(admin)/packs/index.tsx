export { PackListScreen as default } from "@rockhead/mobile/src/features/packs/pack-list-screen";
