export { PackVersionsScreen as default } from "@rockhead/mobile/src/features/packs/pack-versions-screen";
