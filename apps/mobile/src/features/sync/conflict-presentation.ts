import type { Conflict, Location, LogRecord, Photo } from "@rockhead/api-client";

import { containsFields, flattenRow } from "../../presentation/field-differences";

export interface ConflictStatus {
  readonly note?: string;
  readonly action?: "choose" | "restore";
  readonly isRestored?: boolean;
}

/** What a user can still do about `conflict`, given its `row` as it is now. */
export function getConflictStatus(
  conflict: Conflict,
  row: Location | LogRecord | Photo,
): ConflictStatus {
  const fields = flattenRow(row);
  if (row.deleted) return { note: "It has been deleted since." };
  if (conflict.isOpen) return { action: "choose" };
  if (conflict.kind === "delete")
    return { note: "If it should still go, open it and delete it again." };
  if (containsFields(fields, conflict.loser.fields)) return { isRestored: true };
  if ("barcode" in conflict.loser.fields)
    return { note: "The barcode follows the location ID and the sample’s ref." };
  if (containsFields(fields, conflict.winner.fields)) return { action: "restore" };
  return {
    action: "restore",
    note: "It has been changed again since. Restoring replaces that newer value.",
  };
}
