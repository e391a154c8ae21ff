export * from "./live-updates";
export { assertApiResponse } from "./response-guard";
export { type DeviceMonitors, subscribeToRisingEdge } from "./resume-events";
export * from "./scheduler";
export * from "./sync-engine";
export { toSyncErrorCode } from "./sync-error-code";
export type { SyncProgress, SyncStatus } from "./sync-status";
