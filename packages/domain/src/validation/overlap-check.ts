import type { LogRecord } from "@rockhead/api-client";

import { compareNumbers } from "../numbers";
import { sortByDepth } from "../records";
import { getRecordNoun } from "../tables";
import { formatDepth, formatDepthRange } from "../units";
import { getBoundaryMoves } from "./boundary-moves";
import type { Finding } from "./findings";
import { isInterval, isOverlapForbidden, measureOverlap, type Interval } from "./intervals";
import type { ValidationContext } from "./validation-context";

/** Reports the shallowest overlap that the edit creates or lengthens, or else the shallowest one. */
export function checkOverlap(context: ValidationContext): Finding[] {
  const { table, depths, storedRecord, depthUnit } = context;
  if (!isOverlapForbidden(table) || !isInterval(depths)) return [];
  const overlappedRecords = sortByDepth(getSiblingsAfterSave(context))
    .filter(isInterval)
    .filter((sibling) => measureOverlap(depths, sibling) > 0);
  const worsenedRecord = overlappedRecords.find(
    (sibling) =>
      !storedRecord || measureOverlap(depths, sibling) > measureOverlap(storedRecord, sibling),
  );
  const other = worsenedRecord ?? overlappedRecords[0];
  if (!other) return [];
  const otherRange = formatDepthRange(other.top, other.base, depthUnit);
  return [
    {
      ruleId: "overlap",
      severity: "critical",
      message: `Overlaps the ${getRecordNoun(table)} at ${otherRange}.`,
      isPreexisting: !worsenedRecord,
      ...suggestFix(context, depths, other),
    },
  ];
}

function getSiblingsAfterSave(context: ValidationContext): LogRecord[] {
  const moves = context.movesNeighbors ? getBoundaryMoves(context) : [];
  return context.siblings.map(
    (sibling) => moves.find((move) => move.record.id === sibling.id)?.record ?? sibling,
  );
}

/** An interval wholly inside `other` has no fix. */
function suggestFix(
  { table, depthUnit }: ValidationContext,
  interval: Interval,
  other: Interval,
): Pick<Finding, "fieldKey" | "fix"> {
  if (!table.depthKeys?.base) return { fieldKey: null };
  const { top: topKey, base: baseKey } = table.depthKeys;
  if (compareNumbers(interval.top, other.top) < 0) {
    const label = `End at ${formatDepth(other.top, depthUnit)}`;
    return { fieldKey: baseKey, fix: { label, values: { [baseKey]: other.top } } };
  }
  if (compareNumbers(interval.base, other.base) > 0) {
    const label = `Start at ${formatDepth(other.base, depthUnit)}`;
    return { fieldKey: topKey, fix: { label, values: { [topKey]: other.base } } };
  }
  return { fieldKey: topKey };
}
