import { formatCount, formatInteger } from "@rockhead/domain/numbers";
import type { ImportPlan, Outcome, OutcomeCounts } from "@rockhead/formats/import-plan";

import type { Stat } from "../../components/stat-grid";
import { joinDetails } from "../../presentation/details";

const OUTCOMES: readonly Outcome[] = ["added", "updated", "unchanged", "skipped"];
const PREVIEW_LABELS: Readonly<Record<Outcome, string>> = {
  added: "To add",
  updated: "To update",
  unchanged: "Already here",
  skipped: "Not imported",
};
const SAVED_LABELS = { ...PREVIEW_LABELS, added: "Added", updated: "Updated" };

export function listRowTotals(plan: ImportPlan, isSaved: boolean): Stat[] {
  return OUTCOMES.map((outcome) => ({
    label: (isSaved ? SAVED_LABELS : PREVIEW_LABELS)[outcome],
    text: formatCount(countRows(plan, outcome), "row"),
  }));
}

/** "12 to add · 1 not imported" */
export function describeOutcomes(counts: OutcomeCounts, isSaved: boolean): string {
  const labels = isSaved ? SAVED_LABELS : PREVIEW_LABELS;
  const parts = OUTCOMES.filter((outcome) => counts[outcome] > 0).map(
    (outcome) => `${formatInteger(counts[outcome])} ${labels[outcome].toLowerCase()}`,
  );
  return joinDetails(...parts) || "No rows";
}

/** "2 locations and 14 records" */
export function describeChanges({ changes }: ImportPlan): string {
  return (["location", "record"] as const)
    .flatMap((rowType) => {
      const rows = changes.filter((change) => change.rowType === rowType);
      const rowCount = new Set(rows.map(({ after }) => after.id)).size;
      return rowCount > 0 ? formatCount(rowCount, rowType) : [];
    })
    .join(" and ");
}

/** Why a plan has no changes. */
export function describeEmptyPlan(plan: ImportPlan): string {
  if (plan.differences.length > 0) {
    return `Nothing new to import, but ${formatCount(plan.differences.length, "row differs", "rows differ")} from the project.`;
  }
  if (countRows(plan, "unchanged") === 0)
    return "Nothing to import. No row in this file can be used.";
  return countRows(plan, "skipped") === 0
    ? "Nothing to import. Every row in this file is already in the project."
    : "Nothing to import. Every row that can be used is already in the project.";
}

function countRows({ groups }: ImportPlan, outcome: Outcome): number {
  return groups.reduce((sum, { rowCounts }) => sum + rowCounts[outcome], 0);
}
