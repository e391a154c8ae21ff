import type { ApiClient } from "@rockhead/api-client";

import type { Clock } from "../platform";
import type { LocalStore, SyncRun } from "../storage";
import type { SyncPhase, SyncProgress } from "./sync-status";

/** What the phases of one sync share. */
export interface SyncContext {
  readonly api: ApiClient;
  readonly store: LocalStore;
  readonly clock: Clock;
  readonly userId: string;
  readonly run: SyncRun;
  reportProgress(phase: SyncPhase, progress?: SyncProgress): void;
  /** Records a failure that ends the sync of one project only. */
  reportError(error: unknown): void;
}
