export { PackUpdateScreen as default } from "@rockhead/mobile/src/features/sync/pack-update-screen";
