import isEqual from "fast-deep-equal";
import { strToU8 } from "fflate";

import type { GenericRowChange, StoredPhoto, SyncedRow } from "../row-types";
import { rebaseEdit } from "./rebase-edit";

const MAX_ROW_BYTES = 64 * 1024;
export const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

/** The server would refuse the row, so it is not saved. */
export class RowTooLargeError extends Error {
  override readonly name = "RowTooLargeError";
}

export interface RowState {
  readonly current: SyncedRow | undefined;
  /** The row's earliest rejected mutation. */
  readonly rejected: { readonly before: SyncedRow | null } | undefined;
}

export type EditStamp = Pick<SyncedRow, "updatedAt" | "updatedBy">;

export interface MutationPlan {
  readonly before: SyncedRow | null;
  readonly after: SyncedRow;
  /** The row to store. It is `after` itself unless the row changed while the form was open. */
  readonly row: SyncedRow;
}

/** Returns null when `change` leaves nothing to store or send. */
export function planMutation(
  change: GenericRowChange,
  { current, rejected }: RowState,
  stamp: EditStamp,
): MutationPlan | null {
  const before = change.before ? stripDeviceFields(change.before) : (current ?? null);
  const after = { ...stripDeviceFields(change.after), ...stamp };
  assertRowSize(after);

  const isStale = before && current && !isEqual(before, current);
  const row = isStale ? { ...rebaseEdit({ before, after, current }), ...stamp } : after;

  // The server never applied a rejected mutation, so its replacement starts where that one did.
  if (rejected) return { before: rejected.before, after: row, row };

  const isUnchanged = current && isEqual({ ...before, ...stamp }, after);
  return isUnchanged && !change.resolvedConflictId ? null : { before, after, row };
}

export function stripDeviceFields(row: SyncedRow): SyncedRow {
  const { syncState, localUri, byteSize, uploadState, ...syncedRow } = row as StoredPhoto;
  return syncedRow;
}

function assertRowSize(row: SyncedRow): void {
  const json = JSON.stringify(row);
  if (json.length * MAX_UTF8_BYTES_PER_CODE_UNIT <= MAX_ROW_BYTES) return;
  const byteCount = strToU8(json).length;
  if (byteCount > MAX_ROW_BYTES) {
    throw new RowTooLargeError(
      `Row ${row.id} has ${byteCount} bytes; the limit is ${MAX_ROW_BYTES}`,
    );
  }
}
