export { SyncLogScreen as default } from "@rockhead/mobile/src/features/sync/sync-log-screen";
