import type { Conflict, HistoryEntry } from "@rockhead/api-client";
import { isEqual as isSameTime } from "date-fns/isEqual";

import {
  type FieldDifference,
  type FieldsByPath,
  listFieldDifferences,
} from "../../presentation/field-differences";
import type { FormatContext } from "../../presentation/field-formatters";

/** The screen's subtitle already names the parent of a new row. */
const PARENT_PATHS = ["locationId", "parentId"];

interface HistoryDifference extends FieldDifference {
  /** Set if the value lost a conflict. */
  readonly conflictLabel: string | null;
}

interface EntrySummary {
  readonly actionLabel: string;
  readonly differences: readonly HistoryDifference[];
}

/** `conflicts` are those of the entry's row. */
export function summarizeEntry(
  entry: HistoryEntry,
  conflicts: readonly Conflict[],
  context: FormatContext,
): EntrySummary {
  const changes = entry.changes.filter(
    ({ path }) => !entry.isCreation || !PARENT_PATHS.includes(path),
  );
  const selectFields = (side: "before" | "after"): FieldsByPath =>
    Object.fromEntries(changes.map((change) => [change.path, change[side]]));
  const differences = listFieldDifferences(selectFields("before"), selectFields("after"), context);
  return {
    actionLabel: getActionLabel(entry, differences.length > 0),
    differences: differences.map((difference) => ({
      ...difference,
      conflictLabel: getConflictLabel(entry, difference.path, conflicts),
    })),
  };
}

function getActionLabel({ isCreation, changes }: HistoryEntry, hasDifferences: boolean): string {
  if (isCreation) return "Added";
  const deletion = changes.find(({ path }) => path === "deleted");
  if (deletion?.after) return deletion.isApplied ? "Deleted" : "Delete not applied";
  if (deletion) return "Brought back";
  if (hasDifferences) return "Changed";
  const reviewMark = changes.find(({ path }) => path === "reviewedAt");
  if (reviewMark?.after) return reviewMark.isApplied ? "Reviewed" : "Review out of date";
  return reviewMark ? "Review mark cleared" : "Confirmed";
}

/** A value loses on arrival, when it is not applied, or later, when a conflict names it the loser. */
function getConflictLabel(
  { changes, userId, editedAt }: HistoryEntry,
  path: string,
  conflicts: readonly Conflict[],
): string | null {
  const conflict = conflicts.find(
    ({ loser }) =>
      path in loser.fields && loser.userId === userId && isSameTime(loser.editedAt, editedAt),
  );
  if (conflict?.isOpen) return "Waiting for a choice";
  const isApplied = changes.some((change) => change.path === path && change.isApplied);
  return isApplied && !conflict ? null : "Another device’s value was kept";
}
