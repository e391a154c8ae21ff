import type { LogRecord, TableDef } from "@rockhead/api-client";

import { compareNumbers } from "../numbers";
import { getNumberValue, type RecordValues } from "../tables";

export type Depths = Pick<LogRecord, "top" | "base">;

/** The `values` that the table's `depthKeys` name. */
export function getDepths({ depthKeys }: TableDef, values: RecordValues): Depths {
  const readDepth = (fieldKey: string | undefined): number | null =>
    fieldKey === undefined ? null : (getNumberValue(values, fieldKey) ?? null);
  return { top: readDepth(depthKeys?.top), base: readDepth(depthKeys?.base) };
}

/** The inverse of `getDepths`. A depth that is null, or that the table lacks, has no entry. */
export function toDepthValues({ depthKeys }: TableDef, depths: Depths): RecordValues {
  return Object.fromEntries(
    (["top", "base"] as const).flatMap((edge) => {
      const fieldKey = depthKeys?.[edge];
      const depth = depths[edge];
      return fieldKey === undefined || depth === null ? [] : [[fieldKey, depth]];
    }),
  );
}

/** A sorted copy: by top, then by creation time. A missing top sorts as 0. */
export function sortByDepth<Row extends Pick<LogRecord, "top" | "createdAt">>(
  records: readonly Row[],
): Row[] {
  return [...records].sort(
    (left, right) =>
      compareNumbers(left.top ?? 0, right.top ?? 0) ||
      Date.parse(left.createdAt) - Date.parse(right.createdAt),
  );
}

/** The greatest depth among the undeleted `records` of one location, or 0 if they have none. */
export function getLoggedDepth(
  records: readonly Pick<LogRecord, "top" | "base" | "deleted">[],
): number {
  return records
    .filter((record) => !record.deleted)
    .reduce((depth, record) => Math.max(depth, record.top ?? 0, record.base ?? 0), 0);
}
