import type { PullResponse } from "@rockhead/api-client";
import { subDays } from "date-fns/subDays";

import type { SqlExecutor, Transaction } from "../../database";
import { ROW_TYPES, TABLE_NAMES, upsertSyncedRows } from "../row-tables";
import type { SyncedRow } from "../row-types";
import type { StoreContext } from "../store-context";
import { confirmUploads } from "./photo-repository";
import { logTransfer, type SyncRun } from "./sync-log-repository";

const RETENTION_DAYS = 90;

export interface ReplicationState {
  readonly cursor: number;
  readonly checkpoint: string | null;
  /** Rows that have an unacknowledged mutation. */
  readonly pendingRowCount: number;
}

/** How far each project has synced. Only the sync engine uses it. */
export interface ReplicationRepository {
  getState(projectId: string): Promise<ReplicationState>;
  /** The projects that sync even if the user is not a member: opened, pulled or edited here. */
  listSubscribedProjectIds(): Promise<string[]>;
  subscribeToProject(projectId: string): Promise<void>;
  /**
   * Commits `page` with its cursor. Writes nothing and returns false if the stored cursor is no
   * longer `request.cursor`, because a discard reset it while the page was in flight.
   */
  applyPage(run: SyncRun, request: PageRequest, page: PullResponse): Promise<boolean>;
  markSynced(projectIds: readonly string[]): Promise<void>;
  /** Queues every retained mutation and image again, for a server restored from a backup. */
  prepareReplay(projectId: string): Promise<void>;
  /** Deletes acknowledged mutations, and log entries without conflicts, after 90 days. */
  deleteExpiredHistory(): Promise<void>;
}

interface PageRequest {
  readonly projectId: string;
  readonly cursor: number;
}

export function createReplicationRepository(context: StoreContext): ReplicationRepository {
  const { database, clock, commitChange } = context;
  return {
    getState: (projectId) => getState(database, projectId),
    async listSubscribedProjectIds() {
      const rows = await database.queryRows<{ id: string }>(
        `SELECT id FROM projects WHERE is_subscribed OR last_synced_at IS NOT NULL
           OR EXISTS (SELECT 1 FROM unacknowledged_mutations WHERE project_id = projects.id)`,
      );
      return rows.map(({ id }) => id);
    },
    subscribeToProject: (projectId) =>
      database.runStatement("UPDATE projects SET is_subscribed = 1 WHERE id = ?", [projectId]),
    applyPage: (run, request, page) => applyPage(context, run, request, page),
    markSynced: (projectIds) =>
      commitChange("sync", (transaction) =>
        transaction.runStatement(
          "UPDATE projects SET last_synced_at = ? WHERE id IN (SELECT value FROM json_each(?))",
          [clock.getCurrentTime().toISOString(), JSON.stringify(projectIds)],
        ),
      ),
    prepareReplay: (projectId) =>
      commitChange("sync", (transaction) => prepareReplay(transaction, projectId)),
    deleteExpiredHistory: () =>
      deleteHistoryBefore(database, subDays(clock.getCurrentTime(), RETENTION_DAYS)),
  };
}

async function getState(executor: SqlExecutor, projectId: string): Promise<ReplicationState> {
  const [state] = await executor.queryRows<ReplicationState>(
    `SELECT cursor, checkpoint,
       (SELECT total(row_count) FROM pending_counts WHERE project_id = projects.id) AS pendingRowCount
     FROM projects WHERE id = ?`,
    [projectId],
  );
  if (!state) throw new Error(`Project ${projectId} is not stored`);
  return state;
}

function applyPage(
  { clock, commitChange }: StoreContext,
  run: SyncRun,
  { projectId, cursor }: PageRequest,
  page: PullResponse,
): Promise<boolean> {
  return commitChange("sync", async (transaction) => {
    if ((await getState(transaction, projectId)).cursor !== cursor) return false;

    let pulled = 0;
    for (const rowType of ROW_TYPES) {
      const rows = await omitPendingRows(transaction, page[TABLE_NAMES[rowType]]);
      await upsertSyncedRows(transaction, rowType, rows);
      pulled += rows.length;
    }
    await confirmUploads(transaction, page.photos);
    const finishedAt = clock.getCurrentTime().toISOString();
    await transaction.runStatement(
      `UPDATE projects SET cursor = ?, checkpoint = ?, last_synced_at = coalesce(?, last_synced_at)
       WHERE id = ?`,
      [page.cursor, page.checkpoint, page.hasMore ? null : finishedAt, projectId],
    );
    await logTransfer(transaction, run, {
      finishedAt,
      pushed: 0,
      pulled,
      conflicts: page.conflicts,
    });
    return true;
  });
}

async function omitPendingRows(
  transaction: Transaction,
  rows: readonly SyncedRow[],
): Promise<readonly SyncedRow[]> {
  if (rows.length === 0) return rows;
  const pendingRows = await transaction.queryRows<{ rowId: string }>(
    `SELECT row_id AS rowId FROM unacknowledged_mutations
     WHERE row_id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(rows.map(({ id }) => id))],
  );
  const pendingRowIds = new Set(pendingRows.map(({ rowId }) => rowId));
  return rows.filter(({ id }) => !pendingRowIds.has(id));
}

async function prepareReplay(transaction: Transaction, projectId: string): Promise<void> {
  const statements = [
    `UPDATE outbox SET acknowledged_at = NULL, payload = json_set(payload, '$.isReplay', json('true'))
     WHERE project_id = ? AND acknowledged_at IS NOT NULL`,
    "UPDATE photos SET upload_state = 'pending' WHERE project_id = ? AND local_uri IS NOT NULL",
    // The pull reopens the conflicts that the restored server still has.
    `UPDATE conflicts SET data = json_set(data, '$.isOpen', json('false'))
     WHERE project_id = ? AND is_open`,
    "UPDATE projects SET cursor = 0, checkpoint = NULL WHERE id = ?",
  ];
  for (const statement of statements) await transaction.runStatement(statement, [projectId]);
}

async function deleteHistoryBefore(executor: SqlExecutor, cutoff: Date): Promise<void> {
  await executor.runStatement("DELETE FROM outbox WHERE acknowledged_at < ?", [
    cutoff.toISOString(),
  ]);
  await executor.runStatement(
    `DELETE FROM sync_logs WHERE started_at < ?
       AND NOT EXISTS (SELECT 1 FROM conflicts WHERE sync_log_id = sync_logs.id)`,
    [cutoff.toISOString()],
  );
}
