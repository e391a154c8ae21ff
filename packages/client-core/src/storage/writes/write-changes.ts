import type { RowType } from "@rockhead/api-client";

import type { Transaction } from "../../database";
import { readSyncedRows, ROW_TYPES, upsertSyncedRows } from "../row-tables";
import type { GenericRowChange, SyncedRow } from "../row-types";
import type { StoreContext } from "../store-context";
import { type EditStamp, type MutationPlan, planMutation, type RowState } from "./plan-mutation";

/** Bounds the size of one SQL parameter, and the time between two turns of the event loop. */
const CHANGES_PER_CHUNK = 500;

interface OutboxEntry {
  readonly rowType: RowType;
  readonly isRebased: boolean;
  readonly payload: Omit<GenericRowChange, "rowType"> & {
    readonly mutationId: string;
    /** The cursor of the project when a review mark was saved: what the reviewer could have seen. */
    readonly observedCursor?: number;
  };
}

/** The only writer of a user's edits: stores each row together with its outbox mutation. */
export async function writeChanges(
  context: StoreContext,
  transaction: Transaction,
  changes: readonly GenericRowChange[],
): Promise<void> {
  const updatedAt = context.clock.getCurrentTime().toISOString();
  for (let offset = 0; offset < changes.length; offset += CHANGES_PER_CHUNK) {
    const chunk = changes.slice(offset, offset + CHANGES_PER_CHUNK);
    await writeChunk(context, transaction, chunk, { updatedAt, updatedBy: context.userId });
  }
}

async function writeChunk(
  { generateId }: StoreContext,
  transaction: Transaction,
  changes: readonly GenericRowChange[],
  stamp: EditStamp,
): Promise<void> {
  const currentRows = await readCurrentRows(transaction, changes);
  const rejectedMutations = await takeRejectedMutations(transaction, changes);
  const changedRows: Record<RowType, SyncedRow[]> = { location: [], record: [], photo: [] };
  const entries: OutboxEntry[] = [];

  for (const change of changes) {
    const { rowType, resolvedConflictId } = change;
    const { id } = change.after;
    const state = { current: currentRows.get(id), rejected: rejectedMutations.get(id) };
    const plan = planMutation(change, state, stamp);
    if (!plan) continue;

    const { before, after, row } = plan;
    const observedCursor = setsReviewMark(plan)
      ? await readCursor(transaction, after.projectId)
      : undefined;
    const payload = { mutationId: generateId(), before, after, resolvedConflictId, observedCursor };
    entries.push({ rowType, isRebased: row !== after, payload });
    changedRows[rowType].push(row);
    currentRows.set(id, row);
    rejectedMutations.delete(id);
  }

  for (const rowType of ROW_TYPES)
    await upsertSyncedRows(transaction, rowType, changedRows[rowType]);
  await attachPhotoFiles(transaction, changes);
  await appendToOutbox(transaction, entries);
}

function setsReviewMark({ before, after }: MutationPlan): boolean {
  const getReviewTime = (row: SyncedRow | null): string | null =>
    row && "reviewedAt" in row ? row.reviewedAt : null;
  return getReviewTime(after) !== null && getReviewTime(after) !== getReviewTime(before);
}

async function readCursor(
  transaction: Transaction,
  projectId: string,
): Promise<number | undefined> {
  const [project] = await transaction.queryRows<{ cursor: number }>(
    "SELECT cursor FROM projects WHERE id = ?",
    [projectId],
  );
  return project?.cursor;
}

async function readCurrentRows(
  transaction: Transaction,
  changes: readonly GenericRowChange[],
): Promise<Map<string, SyncedRow>> {
  const rowsById = new Map<string, SyncedRow>();
  for (const rowType of ROW_TYPES) {
    const rowIds = changes
      .filter((change) => change.rowType === rowType)
      .map(({ after }) => after.id);
    for (const row of await readSyncedRows(transaction, rowType, rowIds)) rowsById.set(row.id, row);
  }
  return rowsById;
}

/** Removes the rejected mutations of the changed rows and returns the earliest of each row. */
async function takeRejectedMutations(
  transaction: Transaction,
  changes: readonly GenericRowChange[],
): Promise<Map<string, RowState["rejected"]>> {
  const mutations = await transaction.queryRows<{
    sequence: number;
    rowId: string;
    payload: string;
  }>(
    `DELETE FROM outbox
     WHERE row_id IN (SELECT value FROM json_each(?))
       AND acknowledged_at IS NULL AND rejection IS NOT NULL
     RETURNING sequence, row_id AS rowId, payload`,
    [JSON.stringify(changes.map(({ after }) => after.id))],
  );
  mutations.sort((left, right) => right.sequence - left.sequence);
  return new Map(mutations.map(({ rowId, payload }) => [rowId, JSON.parse(payload)]));
}

async function attachPhotoFiles(
  transaction: Transaction,
  changes: readonly GenericRowChange[],
): Promise<void> {
  for (const { before, after } of changes) {
    if (before || !after.localUri) continue;
    await transaction.runStatement(
      "UPDATE photos SET local_uri = ?, byte_size = ?, upload_state = 'pending' WHERE id = ?",
      [after.localUri, after.byteSize ?? null, after.id],
    );
  }
}

function appendToOutbox(transaction: Transaction, entries: readonly OutboxEntry[]): Promise<void> {
  return transaction.runStatement(
    `INSERT INTO outbox (row_type, is_rebased, payload, project_id, row_id, location_id)
     SELECT value ->> 'rowType', value ->> 'isRebased', value -> 'payload',
       value ->> '$.payload.after.projectId', value ->> '$.payload.after.id',
       CASE value ->> 'rowType'
         WHEN 'location' THEN value ->> '$.payload.after.id'
         WHEN 'record' THEN value ->> '$.payload.after.locationId'
         ELSE coalesce(
           (SELECT location_id FROM records WHERE records.id = value ->> '$.payload.after.parentId'),
           value ->> '$.payload.after.parentId')
       END
     FROM json_each(?)`,
    [JSON.stringify(entries)],
  );
}
