import type { ErrorBody } from "@rockhead/api-client";

import type { SqlExecutor, Transaction } from "../../database";
import { readSyncedRows, upsertSyncedRows } from "../row-tables";
import type { RowChange } from "../row-types";
import type { StoreContext } from "../store-context";
import { writeChanges } from "../writes/write-changes";

/** The rejected mutations of one row: `before` of the first, `after` and `error` of the last. */
export type RejectedChange = RowChange & { readonly error: ErrorBody };

/** To correct a rejected row, save it again: the new mutation replaces the rejected ones. */
export interface RejectionRepository {
  listRejections(): Promise<RejectedChange[]>;
  /** Queues the row again as it now stands. */
  resendRejection(rowId: string): Promise<void>;
  /** Undoes the rejected change and resets the cursor, so that the server's row returns. */
  discardRejection(rowId: string): Promise<void>;
}

export function createRejectionRepository(context: StoreContext): RejectionRepository {
  function changeRejection(
    rowId: string,
    operation: (transaction: Transaction, rejection: RejectedChange) => Promise<void>,
  ): Promise<void> {
    return context.commitChange("user", async (transaction) => {
      const rejection = (await readRejectionsByRowId(transaction)).get(rowId);
      if (rejection) await operation(transaction, rejection);
    });
  }

  return {
    listRejections: async () => [...(await readRejectionsByRowId(context.database)).values()],
    resendRejection: (rowId) =>
      changeRejection(rowId, async (transaction, { rowType }) => {
        const rows = await readSyncedRows(transaction, rowType, [rowId]);
        const changes = rows.map((row) => ({ rowType, before: row, after: row }));
        await writeChanges(context, transaction, changes);
      }),
    discardRejection: (rowId) => changeRejection(rowId, discardChange),
  };
}

async function readRejectionsByRowId(executor: SqlExecutor): Promise<Map<string, RejectedChange>> {
  const rows = await executor.queryRows<{ rowType: string; payload: string; rejection: string }>(
    `SELECT row_type AS rowType, payload, rejection FROM unacknowledged_mutations
     WHERE project_id IN (SELECT id FROM projects) AND rejection IS NOT NULL ORDER BY sequence`,
  );
  const rejections = new Map<string, RejectedChange>();
  for (const { rowType, payload, rejection } of rows) {
    const mutation = JSON.parse(payload) as RowChange;
    const { after } = mutation;
    const { before } = rejections.get(after.id) ?? mutation;
    rejections.set(after.id, {
      rowType,
      before,
      after,
      error: JSON.parse(rejection),
    } as RejectedChange);
  }
  return rejections;
}

async function discardChange(
  transaction: Transaction,
  { rowType, before, after }: RejectedChange,
): Promise<void> {
  await transaction.runStatement(
    "DELETE FROM outbox WHERE row_id = ? AND acknowledged_at IS NULL AND rejection IS NOT NULL",
    [after.id],
  );
  await upsertSyncedRows(transaction, rowType, [before ?? { ...after, deleted: true }]);
  await transaction.runStatement(
    "UPDATE outbox SET is_rebased = 1 WHERE row_id = ? AND acknowledged_at IS NULL",
    [after.id],
  );
  await transaction.runStatement("UPDATE conflicts SET is_resolved = 0 WHERE row_id = ?", [
    after.id,
  ]);
  await transaction.runStatement("UPDATE projects SET cursor = 0 WHERE id = ?", [after.projectId]);
}
