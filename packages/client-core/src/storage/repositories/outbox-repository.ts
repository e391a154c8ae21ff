import type { PushResponse, Rejection, RowType } from "@rockhead/api-client";

import type { SqlExecutor, Transaction } from "../../database";
import type { StoreContext } from "../store-context";
import { MAX_UTF8_BYTES_PER_CODE_UNIT } from "../writes/plan-mutation";
import { logTransfer, type SyncRun } from "./sync-log-repository";

const MAX_BATCH_MUTATIONS = 1000;
/** The server's limit is 4 MiB; the remainder is for the envelope and separators. */
const MAX_BATCH_BYTES = 4_000_000;

/** Unsent work in every project, hidden ones included. Each row counts once. */
export interface PendingSummary {
  /** Locations and records. */
  readonly rowCount: number;
  readonly photoCount: number;
  readonly photoByteSize: number;
}

export interface QueuedMutation {
  readonly sequence: number;
  readonly rowType: RowType;
  /** The mutation's wire JSON. */
  readonly payload: string;
}

export interface MutationBatch {
  readonly projectId: string;
  readonly mutations: readonly QueuedMutation[];
}

export interface OutboxRepository {
  getPendingSummary(): Promise<PendingSummary>;
  /** Also true for a row whose `syncState` is `conflict`, if it has an unacknowledged mutation. */
  isRowPending(rowId: string): Promise<boolean>;
  /** The oldest sendable mutations after `afterSequence`, as many as one push can hold. */
  readBatch(projectId: string, afterSequence: number): Promise<MutationBatch>;
  /** Settles exactly the mutations of `batch`. A later edit of the same row stays pending. */
  acknowledgeBatch(run: SyncRun, batch: MutationBatch, response: PushResponse): Promise<void>;
}

export function createOutboxRepository(context: StoreContext): OutboxRepository {
  return {
    getPendingSummary: () => getPendingSummary(context.database),
    async isRowPending(rowId) {
      const rows = await context.database.queryRows(
        "SELECT 1 FROM unacknowledged_mutations WHERE row_id = ? LIMIT 1",
        [rowId],
      );
      return rows.length > 0;
    },
    readBatch: (projectId, afterSequence) => readBatch(context.database, projectId, afterSequence),
    acknowledgeBatch: (run, batch, response) => acknowledgeBatch(context, run, batch, response),
  };
}

async function getPendingSummary(executor: SqlExecutor): Promise<PendingSummary> {
  const [summary] = await executor.queryRows<PendingSummary>(
    `SELECT
       (SELECT total(row_count) FROM pending_counts WHERE row_type <> 'photo') AS rowCount,
       (SELECT total(row_count) FROM pending_counts WHERE row_type = 'photo') +
       (SELECT count(*) FROM acknowledged_photos_to_upload
        WHERE project_id IN (SELECT id FROM projects)) AS photoCount,
       (SELECT total(byte_size) FROM photos_to_upload
        WHERE project_id IN (SELECT id FROM projects)) AS photoByteSize`,
  );
  return summary ?? { rowCount: 0, photoCount: 0, photoByteSize: 0 };
}

async function readBatch(
  executor: SqlExecutor,
  projectId: string,
  afterSequence: number,
): Promise<MutationBatch> {
  const candidates = await executor.queryRows<QueuedMutation>(
    `SELECT sequence, row_type AS rowType, payload FROM unacknowledged_mutations
     WHERE project_id = ? AND rejection IS NULL AND sequence > ? ORDER BY sequence LIMIT ?`,
    [projectId, afterSequence, MAX_BATCH_MUTATIONS],
  );
  const mutations: QueuedMutation[] = [];
  let maxByteCount = 0;
  for (const mutation of candidates) {
    maxByteCount += mutation.payload.length * MAX_UTF8_BYTES_PER_CODE_UNIT;
    if (maxByteCount > MAX_BATCH_BYTES && mutations.length > 0) break;
    mutations.push(mutation);
  }
  return { projectId, mutations };
}

function acknowledgeBatch(
  { clock, commitChange }: StoreContext,
  run: SyncRun,
  { projectId, mutations }: MutationBatch,
  { rejections, conflicts, checkpoint, cursorRange }: PushResponse,
): Promise<void> {
  const sequences = JSON.stringify(mutations.map(({ sequence }) => sequence));
  const finishedAt = clock.getCurrentTime().toISOString();

  return commitChange("sync", async (transaction) => {
    await markRejected(transaction, sequences, rejections);
    const accepted = await transaction.queryRows<{ rowId: string; isRebased: number }>(
      `UPDATE outbox SET acknowledged_at = ?
       WHERE sequence IN (SELECT value FROM json_each(?)) AND rejection IS NULL
       RETURNING row_id AS rowId, is_rebased AS isRebased`,
      [finishedAt, sequences],
    );
    // The device may skip its own rows only if it stores them exactly as it sent them.
    const ownRange = accepted.some(({ isRebased }) => isRebased) ? undefined : cursorRange;
    await transaction.runStatement(
      "UPDATE projects SET checkpoint = ?, cursor = iif(cursor = ?, ?, cursor) WHERE id = ?",
      [checkpoint, ownRange?.from ?? null, ownRange?.to ?? null, projectId],
    );
    const pushed = new Set(accepted.map(({ rowId }) => rowId)).size;
    await logTransfer(transaction, run, { finishedAt, pushed, pulled: 0, conflicts });
  });
}

async function markRejected(
  transaction: Transaction,
  sequences: string,
  rejections: readonly Rejection[],
): Promise<void> {
  if (rejections.length === 0) return;
  const errorsByMutationId = Object.fromEntries(
    rejections.map(({ mutationId, error }) => [mutationId, error]),
  );
  await transaction.runStatement(
    `UPDATE outbox SET rejection = ? -> ('$.' || (payload -> 'mutationId'))
     WHERE sequence IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(errorsByMutationId), sequences],
  );
}
