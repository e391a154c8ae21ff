import type { SyncErrorCode } from "../storage";

export type SyncPhase = "idle" | "projects" | "packs" | "push" | "pull";

export interface SyncProgress {
  readonly completedCount: number;
  /** For a pull this is an upper bound: it counts row versions, not rows. */
  readonly totalCount: number;
}

export interface SyncStatus {
  readonly phase: SyncPhase;
  /** Of the current phase and project. */
  readonly progress: SyncProgress | null;
  /** The first error of the last finished sync. */
  readonly lastError: SyncErrorCode | null;
}

export interface SyncResult {
  readonly errors: readonly SyncErrorCode[];
}
