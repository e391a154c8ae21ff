import type { Conflict, ConflictSide } from "@rockhead/api-client";
import { VALUES_PATH_PREFIX } from "@rockhead/domain/tables";

import type { SqlExecutor, SqlValue } from "../../database";
import { readSyncedRows } from "../row-tables";
import type { SyncedRow } from "../row-types";
import type { StoreContext } from "../store-context";
import { writeChanges } from "../writes/write-changes";

/** The server keeps a conflict open when its location is deleted, because the delete can be undone. */
export const NEEDS_POSITION_CHOICE = `is_open AND NOT EXISTS (
  SELECT 1 FROM locations WHERE locations.id = conflicts.row_id AND locations.deleted)`;

export type ConflictSideName = "winner" | "loser";

/** Lists are newest first. A resolution is an ordinary mutation, so it works offline. */
export interface ConflictRepository {
  /** The position conflicts of visible projects that wait for a choice. */
  listOpenConflicts(): Promise<Conflict[]>;
  listRowConflicts(rowId: string): Promise<Conflict[]>;
  findConflict(conflictId: string): Promise<Conflict | null>;
  restoreLosingValue(conflictId: string): Promise<void>;
  choosePosition(conflictId: string, side: ConflictSideName): Promise<void>;
}

export function createConflictRepository(context: StoreContext): ConflictRepository {
  const { database } = context;
  return {
    listOpenConflicts: () =>
      queryConflicts(
        database,
        `${NEEDS_POSITION_CHOICE} AND project_id IN (SELECT id FROM projects WHERE NOT is_hidden)`,
      ),
    listRowConflicts: (rowId) => queryConflicts(database, "row_id = ?", [rowId]),
    findConflict: async (conflictId) =>
      (await queryConflicts(database, "id = ?", [conflictId]))[0] ?? null,
    restoreLosingValue: (conflictId) => resolveConflict(context, conflictId, "loser"),
    choosePosition: (conflictId, side) => resolveConflict(context, conflictId, side),
  };
}

export async function queryConflicts(
  executor: SqlExecutor,
  condition: string,
  parameters: readonly SqlValue[] = [],
): Promise<Conflict[]> {
  const rows = await executor.queryRows<{ data: string; isOpen: number }>(
    `SELECT data, is_open AS isOpen FROM conflicts
     WHERE ${condition} ORDER BY rowid DESC`,
    parameters,
  );
  return rows.map(({ data, isOpen }) => ({
    ...(JSON.parse(data) as Conflict),
    isOpen: isOpen === 1,
  }));
}

function resolveConflict(
  context: StoreContext,
  conflictId: string,
  side: ConflictSideName,
): Promise<void> {
  return context.commitChange("user", async (transaction) => {
    const [conflict] = await queryConflicts(transaction, "id = ?", [conflictId]);
    if (!conflict) throw new Error(`Conflict ${conflictId} is not stored`);
    const { rowType, rowId, isOpen } = conflict;
    const [before] = await readSyncedRows(transaction, rowType, [rowId]);
    if (!before) throw new Error(`Row ${rowId} of conflict ${conflictId} is not stored`);

    const after = applyFieldPaths(before, conflict[side].fields);
    const resolvedConflictId = isOpen ? conflictId : undefined;
    await writeChanges(context, transaction, [{ rowType, before, after, resolvedConflictId }]);
    await transaction.runStatement("UPDATE conflicts SET is_resolved = 1 WHERE id = ?", [
      conflictId,
    ]);
  });
}

function applyFieldPaths(row: SyncedRow, fields: ConflictSide["fields"]): SyncedRow {
  const rowFields: Record<string, unknown> = {};
  const values: Record<string, unknown> = "values" in row ? { ...row.values } : {};
  for (const [path, value] of Object.entries(fields)) {
    const valueKey = path.slice(VALUES_PATH_PREFIX.length);
    if (!path.startsWith(VALUES_PATH_PREFIX)) rowFields[path] = value;
    else if (value === null) delete values[valueKey];
    else values[valueKey] = value;
  }
  if ("values" in row) rowFields.values = values;
  return { ...row, ...rowFields };
}
