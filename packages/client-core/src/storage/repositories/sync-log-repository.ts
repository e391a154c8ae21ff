import type { Conflict, ErrorCode } from "@rockhead/api-client";

import type { SqlExecutor, SqlValue } from "../../database";
import type { StoreContext } from "../store-context";
import { queryConflicts } from "./conflict-repository";

/** `connection`: the API gave no answer. `device`: a local failure with no code of its own. */
export type SyncErrorCode =
  ErrorCode | "connection" | "storage_full" | "storage_corrupt" | "device";

export interface SyncRun {
  readonly id: string;
  readonly startedAt: string;
}

export interface SyncLog extends SyncRun {
  readonly finishedAt: string;
  readonly pushed: number;
  readonly pulled: number;
  readonly errors: readonly SyncErrorCode[];
  readonly conflicts: readonly Conflict[];
}

/** A sync that transferred nothing and did not fail has no entry. */
export interface SyncLogRepository {
  /** Newest first. */
  listSyncLogs(limit: number): Promise<SyncLog[]>;
  /** Newest first. */
  listSyncLogsWithConflicts(limit: number): Promise<SyncLog[]>;
  findSyncLog(syncLogId: string): Promise<SyncLog | null>;
  /** Replaces the latest entry if it holds only the same errors, so retries do not fill the log. */
  logErrors(run: SyncRun, errors: readonly SyncErrorCode[]): Promise<void>;
}

interface Transfer {
  readonly finishedAt: string;
  readonly pushed: number;
  readonly pulled: number;
  readonly conflicts: readonly Conflict[];
}

export function createSyncLogRepository({
  database,
  clock,
  commitChange,
}: StoreContext): SyncLogRepository {
  return {
    listSyncLogs: (limit) => querySyncLogs(database, "ORDER BY rowid DESC LIMIT ?", [limit]),
    listSyncLogsWithConflicts: (limit) =>
      querySyncLogs(
        database,
        "WHERE id IN (SELECT sync_log_id FROM conflicts) ORDER BY rowid DESC LIMIT ?",
        [limit],
      ),
    findSyncLog: async (syncLogId) =>
      (await querySyncLogs(database, "WHERE id = ?", [syncLogId]))[0] ?? null,
    logErrors: (run, errors) =>
      commitChange("sync", async (transaction) => {
        await transaction.runStatement(
          `DELETE FROM sync_logs
           WHERE rowid = (SELECT max(rowid) FROM sync_logs) AND pushed + pulled = 0 AND errors = ?
             AND NOT EXISTS (SELECT 1 FROM conflicts WHERE sync_log_id = sync_logs.id)`,
          [JSON.stringify(errors)],
        );
        await transaction.runStatement(
          `INSERT INTO sync_logs (id, started_at, finished_at, errors) VALUES (?, ?, ?, ?)
           ON CONFLICT (id) DO UPDATE SET finished_at = excluded.finished_at, errors = excluded.errors`,
          [run.id, run.startedAt, clock.getCurrentTime().toISOString(), JSON.stringify(errors)],
        );
      }),
  };
}

/** Adds one batch or page to the entry of `run`. Call it in the transaction that stores them. */
export async function logTransfer(
  executor: SqlExecutor,
  run: SyncRun,
  { finishedAt, pushed, pulled, conflicts }: Transfer,
): Promise<void> {
  if (pushed + pulled + conflicts.length === 0) return;
  await executor.runStatement(
    `INSERT INTO sync_logs (id, started_at, finished_at, pushed, pulled) VALUES (?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET finished_at = excluded.finished_at,
       pushed = pushed + excluded.pushed, pulled = pulled + excluded.pulled`,
    [run.id, run.startedAt, finishedAt, pushed, pulled],
  );
  if (conflicts.length === 0) return;
  await executor.runStatement(
    `INSERT INTO conflicts (sync_log_id, data) SELECT ?, value FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET data = excluded.data`,
    [run.id, JSON.stringify(conflicts)],
  );
}

async function querySyncLogs(
  executor: SqlExecutor,
  clauses: string,
  parameters: readonly SqlValue[],
): Promise<SyncLog[]> {
  const rows = await executor.queryRows<Omit<SyncLog, "errors" | "conflicts"> & { errors: string }>(
    `SELECT id, started_at AS startedAt, finished_at AS finishedAt, pushed, pulled, errors
     FROM sync_logs ${clauses}`,
    parameters,
  );
  return Promise.all(
    rows.map(async (row) => ({
      ...row,
      errors: JSON.parse(row.errors) as SyncErrorCode[],
      conflicts: await queryConflicts(executor, "sync_log_id = ?", [row.id]),
    })),
  );
}
