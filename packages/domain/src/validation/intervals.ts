import type { TableDef } from "@rockhead/api-client";

import { compareNumbers, roundNumber } from "../numbers";
import type { Depths } from "../records";
import { TABLE_KEYS } from "../tables";

export interface Interval {
  readonly top: number;
  readonly base: number;
}

export function isOverlapForbidden(table: Pick<TableDef, "key" | "forbidsOverlap">): boolean {
  return table.key === TABLE_KEYS.strata || table.forbidsOverlap === true;
}

/** Whether `depths` has a base strictly below its top. */
export function isInterval<Row extends Depths>(depths: Row): depths is Row & Interval {
  return depths.top !== null && depths.base !== null && compareNumbers(depths.base, depths.top) > 0;
}

/** The length that both share. It is 0 if they only touch or if either is not an interval. */
export function measureOverlap(left: Depths, right: Depths): number {
  if (!isInterval(left) || !isInterval(right)) return 0;
  return Math.max(0, roundNumber(Math.min(left.base, right.base) - Math.max(left.top, right.top)));
}
