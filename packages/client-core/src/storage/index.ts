export * from "./local-store";
export { UnsupportedSchemaError } from "./migrations/run-migrations";
export type { ConflictSideName } from "./repositories/conflict-repository";
export type { LocationCount, LocationQuery } from "./repositories/location-repository";
export type { LocationSummary } from "./repositories/location-summary";
export type { MutationBatch, PendingSummary } from "./repositories/outbox-repository";
export type { StoredProject } from "./repositories/project-repository";
export type { RejectedChange } from "./repositories/rejection-repository";
export type { SyncErrorCode, SyncLog, SyncRun } from "./repositories/sync-log-repository";
export type {
  PhotoFile,
  RowChange,
  StoredLocation,
  StoredPhoto,
  StoredRecord,
  UploadState,
} from "./row-types";
export { RowTooLargeError, stripDeviceFields } from "./writes/plan-mutation";
export type { Deletion } from "./writes/soft-delete";
export { ROW_TYPES, TABLE_NAMES } from "./row-tables";
