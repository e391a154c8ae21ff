import type { LogRecord } from "@rockhead/api-client";

import { compareNumbers } from "../numbers";
import { getNumberValue, getRecordNoun } from "../tables";
import { formatDepth } from "../units";
import { isInterval, isOverlapForbidden } from "./intervals";
import { checkPackRules } from "./pack-rule-checks";
import { createValidationContext, type ValidationContext } from "./validation-context";

export interface BoundaryMove {
  /** "Move the top of the stratum below to 1.50 m" */
  readonly label: string;
  /** The neighbour with its new depth, in both `values` and `top` or `base`. */
  readonly record: LogRecord;
}

const BOUNDARIES = [
  { ownEdge: "top", neighborEdge: "base", direction: "above" },
  { ownEdge: "base", neighborEdge: "top", direction: "below" },
] as const;

export function getBoundaryMoves(context: ValidationContext): BoundaryMove[] {
  if (!isOverlapForbidden(context.table) || !isInterval(context.depths)) return [];
  return BOUNDARIES.flatMap((boundary) => getBoundaryMove(context, boundary) ?? []).filter(
    ({ record }) => !breaksPackRule(context, record),
  );
}

/** Such a move is made in the neighbour's own form, which can show the finding and take a reason. */
function breaksPackRule(context: ValidationContext, { id, values }: LogRecord): boolean {
  const storedRecord = context.siblings.find((sibling) => sibling.id === id);
  return checkPackRules(createValidationContext({ ...context, storedRecord, values })).some(
    ({ isPreexisting }) => !isPreexisting,
  );
}

function getBoundaryMove(
  { table, storedRecord, depths, siblings, depthUnit }: ValidationContext,
  { ownEdge, neighborEdge, direction }: (typeof BOUNDARIES)[number],
): BoundaryMove | null {
  const oldDepth = storedRecord?.[ownEdge] ?? null;
  const newDepth = depths[ownEdge];
  if (oldDepth === null || newDepth === null || compareNumbers(oldDepth, newDepth) === 0) {
    return null;
  }
  const fieldKey = table.depthKeys?.[neighborEdge];
  const neighbor = siblings
    .filter(isInterval)
    .find((sibling) => compareNumbers(sibling[neighborEdge], oldDepth) === 0);
  if (!neighbor || fieldKey === undefined) return null;
  // The depth is not under `fieldKey` if it is calculated or the neighbour has another form.
  if (getNumberValue(neighbor.values, fieldKey) === undefined) return null;

  const values = { ...neighbor.values, [fieldKey]: newDepth };
  const record = { ...neighbor, [neighborEdge]: newDepth, values };
  if (!isInterval(record)) return null;
  const subject = `the ${neighborEdge} of the ${getRecordNoun(table)} ${direction}`;
  return { label: `Move ${subject} to ${formatDepth(newDepth, depthUnit)}`, record };
}
