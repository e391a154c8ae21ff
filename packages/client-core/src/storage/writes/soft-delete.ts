import type { RowType } from "@rockhead/api-client";

import type { Transaction } from "../../database";
import { readSyncedRows, ROW_TYPES } from "../row-tables";
import type { GenericRowChange, RowReference } from "../row-types";
import type { StoreContext } from "../store-context";
import { writeChanges } from "./write-changes";

/** The rows that one delete removed. Children that were already deleted are not among them. */
export type Deletion = readonly RowReference[];

export function deleteRow(
  context: StoreContext,
  rowType: RowType,
  rowId: string,
): Promise<Deletion> {
  return context.commitChange("user", async (transaction) => {
    const deletion = [{ rowType, rowId }, ...(await listDescendants(transaction, rowId))];
    const changes = await createDeletedFlagChanges(transaction, deletion, true);
    // Children go first: the server restores a location that has a live child after any batch.
    await writeChanges(context, transaction, changes.reverse());
    return deletion;
  });
}

export function undoDeletion(context: StoreContext, deletion: Deletion): Promise<void> {
  return context.commitChange("user", async (transaction) => {
    const changes = await createDeletedFlagChanges(transaction, deletion, false);
    await writeChanges(context, transaction, changes);
  });
}

function listDescendants(transaction: Transaction, rowId: string): Promise<RowReference[]> {
  return transaction.queryRows(
    `WITH child_records AS (SELECT id FROM records WHERE location_id = ? AND NOT deleted)
     SELECT 'record' AS rowType, id AS rowId FROM child_records
     UNION ALL
     SELECT 'photo', id FROM photos
     WHERE parent_id IN (SELECT ? UNION ALL SELECT id FROM child_records) AND NOT deleted`,
    [rowId, rowId],
  );
}

/** Returns the changes with parents before their children. */
async function createDeletedFlagChanges(
  transaction: Transaction,
  deletion: Deletion,
  deleted: boolean,
): Promise<GenericRowChange[]> {
  const changes: GenericRowChange[] = [];
  for (const rowType of ROW_TYPES) {
    const rowIds = deletion.filter((row) => row.rowType === rowType).map(({ rowId }) => rowId);
    for (const before of await readSyncedRows(transaction, rowType, rowIds)) {
      changes.push({ rowType, before, after: { ...before, deleted } });
    }
  }
  return changes;
}
