export { SyncScreen as default } from "@rockhead/mobile/src/features/sync/sync-screen";
