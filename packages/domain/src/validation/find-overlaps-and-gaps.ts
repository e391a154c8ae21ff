import type { LogRecord, PackDefinition } from "@rockhead/api-client";

import { compareNumbers } from "../numbers";
import { sortByDepth } from "../records";
import { findTable, TABLE_KEYS } from "../tables";
import { groupLiveRows } from "./group-rows";
import { isInterval, isOverlapForbidden, measureOverlap, type Interval } from "./intervals";

export interface Overlap extends Interval {
  readonly upperRecord: LogRecord;
  readonly lowerRecord: LogRecord;
}

export interface Gap extends Interval {
  /** The record that starts at the gap's base. */
  readonly lowerRecord: LogRecord;
}

type IntervalRecord = LogRecord & Interval;

/**
 * Overlaps among `records`, of any locations, in the tables of `pack` that forbid them. Every
 * overlapping record is in at least one result, but not every pair is listed.
 */
export function findOverlaps(records: readonly LogRecord[], pack: PackDefinition): Overlap[] {
  const checkedRecords = records.filter(({ activityCode, tableKey }) =>
    isOverlapForbidden(findTable(pack, activityCode, tableKey) ?? { key: tableKey }),
  );
  return groupSortedIntervals(checkedRecords).flatMap(scanForOverlaps);
}

/** Depths between ground level and each location's deepest record in `tableKey` that none covers. */
export function findGaps(
  records: readonly LogRecord[],
  tableKey: string = TABLE_KEYS.strata,
): Gap[] {
  const tableRecords = records.filter((record) => record.tableKey === tableKey);
  return groupSortedIntervals(tableRecords).flatMap(scanForGaps);
}

function groupSortedIntervals(records: readonly LogRecord[]): IntervalRecord[][] {
  const getGroupKey = (record: LogRecord): string => `${record.locationId}/${record.tableKey}`;
  return groupLiveRows(records.filter(isInterval), getGroupKey).map(sortByDepth);
}

function scanForOverlaps(sortedRecords: readonly IntervalRecord[]): Overlap[] {
  const overlaps: Overlap[] = [];
  let deepestRecord: IntervalRecord | undefined;
  for (const record of sortedRecords) {
    if (deepestRecord && measureOverlap(deepestRecord, record) > 0) {
      const base = Math.min(deepestRecord.base, record.base);
      overlaps.push({ top: record.top, base, upperRecord: deepestRecord, lowerRecord: record });
    }
    if (!deepestRecord || record.base > deepestRecord.base) deepestRecord = record;
  }
  return overlaps;
}

function scanForGaps(sortedRecords: readonly IntervalRecord[]): Gap[] {
  const gaps: Gap[] = [];
  let coveredDepth = 0;
  for (const record of sortedRecords) {
    if (compareNumbers(record.top, coveredDepth) > 0) {
      gaps.push({ top: coveredDepth, base: record.top, lowerRecord: record });
    }
    coveredDepth = Math.max(coveredDepth, record.base);
  }
  return gaps;
}
