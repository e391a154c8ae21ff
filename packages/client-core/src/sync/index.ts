export * from "./live-updates";
export { assertApiResponse } from "./response-guard";
export { type DeviceMonitors, subscribeToRisingEdge } from "./resume-events";
export * from "./scheduler";
export * from "./sync-engine";
export type { SyncProgress, SyncStatus } from "./sync-status";
export { toSyncErrorCode } from "./sync-status";
