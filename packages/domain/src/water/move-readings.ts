import type { LogRecord, TableDef } from "@rockhead/api-client";

import { compareNumbers } from "../numbers";
import { toDepthValues } from "../records";
import { selectTableRecords } from "../strip-log";
import { TABLE_KEYS } from "../tables";

interface ReadingMove {
  readonly before: LogRecord;
  readonly after: LogRecord;
}

/**
 * A reading refers to its strike by depth, so it must follow when the strike's depth is corrected.
 * `records` are the location's stored records, which include `strike` at its previous depth.
 */
export function listReadingMoves(
  strike: LogRecord,
  records: readonly LogRecord[],
  readingsTable: TableDef,
): ReadingMove[] {
  const strikes = selectTableRecords(records, TABLE_KEYS.waterStrikes);
  const previousDepth = strikes.find(({ id }) => id === strike.id)?.top ?? null;
  const { top } = strike;
  if (previousDepth === null || top === null) return [];

  const isAtPreviousDepth = (record: LogRecord): boolean =>
    record.top !== null && compareNumbers(record.top, previousDepth) === 0;
  if (isAtPreviousDepth(strike)) return [];
  // The readings stay with another strike that remains at `previousDepth`.
  if (strikes.filter(isAtPreviousDepth).length > 1) return [];

  const depthValues = toDepthValues(readingsTable, { top, base: null });
  return selectTableRecords(records, readingsTable.key)
    .filter(isAtPreviousDepth)
    .map((before) => ({
      before,
      after: { ...before, top, values: { ...before.values, ...depthValues } },
    }));
}
