import type { LogRecord } from "@rockhead/api-client";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { endOfMinute } from "date-fns/endOfMinute";
import { startOfMinute } from "date-fns/startOfMinute";

import { roundNumber } from "../numbers";
import { getLoggedDepth, getRecordTime, parseDateValue, sortByDepth } from "../records";
import { selectTableRecords } from "../strip-log";
import { FIELD_KEYS, getNumberValue, getTextValue, TABLE_KEYS } from "../tables";

export interface ShiftSummary {
  readonly startedAt: Date;
  /** Null while the shift is open. */
  readonly endedAt: Date | null;
  readonly durationMinutes: number | null;
  /** The undeleted records created during the shift, other than shifts. */
  readonly records: readonly LogRecord[];
  readonly startDepth: number;
  readonly endDepth: number;
  readonly drilledLength: number;
  readonly coredLength: number;
  readonly sampleCount: number;
  readonly sptCount: number;
  readonly chisellingMinutes: number;
  readonly standingMinutes: number;
}

/** `locationRecords` are the records of the location of `shift`, of any table. */
export function summarizeShift(
  shift: LogRecord,
  locationRecords: readonly LogRecord[],
): ShiftSummary {
  const startedAt = getStartDate(shift);
  const endedAt = parseDateValue(getTextValue(shift.values, FIELD_KEYS.shifts.endedAt) ?? "");
  const cutoffTime = getCutoffTime(startedAt, endedAt, locationRecords);
  const selectCreatedBetween = (startTime: number, endTime: number): LogRecord[] =>
    locationRecords.filter(({ deleted, tableKey, createdAt }) => {
      const time = Date.parse(createdAt);
      return !deleted && tableKey !== TABLE_KEYS.shifts && time >= startTime && time < endTime;
    });
  const records = selectCreatedBetween(startedAt.getTime(), cutoffTime);
  const earlierRecords = selectCreatedBetween(-Infinity, startedAt.getTime());
  const startDepth = findStartDepth(startedAt, records, earlierRecords);
  const endDepth = Math.max(startDepth, getLoggedDepth(records));
  const coreRuns = selectTableRecords(records, TABLE_KEYS.coreRuns);

  return {
    startedAt,
    endedAt,
    durationMinutes: endedAt && differenceInMinutes(endedAt, startOfMinute(startedAt)),
    records,
    startDepth,
    endDepth,
    drilledLength: roundNumber(endDepth - startDepth),
    coredLength: sumValues(coreRuns, ({ top, base }) => (base ?? top ?? 0) - (top ?? base ?? 0)),
    sampleCount: selectTableRecords(records, TABLE_KEYS.samples).length,
    sptCount: selectTableRecords(records, TABLE_KEYS.spt).length,
    chisellingMinutes: sumDurations(records, TABLE_KEYS.chiselling),
    standingMinutes: sumDurations(records, TABLE_KEYS.standingTime),
  };
}

/**
 * A typed end has no seconds, so its whole minute counts. The start of the next shift also ends a
 * shift, so that no record is counted twice.
 */
function getCutoffTime(
  startedAt: Date,
  endedAt: Date | null,
  locationRecords: readonly LogRecord[],
): number {
  const laterStartTimes = selectTableRecords(locationRecords, TABLE_KEYS.shifts)
    .map((shift) => getStartDate(shift).getTime())
    .filter((time) => time > startedAt.getTime());
  return Math.min(endedAt ? endOfMinute(endedAt).getTime() : Infinity, ...laterStartTimes);
}

/** The progress entry that opens the shift, or else the depth logged before the shift. */
function findStartDepth(
  startedAt: Date,
  records: readonly LogRecord[],
  earlierRecords: readonly LogRecord[],
): number {
  const [firstRecord, ...laterRecords] = sortByDepth(records)
    .filter((record) => record.top !== null)
    .sort((left, right) => Date.parse(left.createdAt) - Date.parse(right.createdAt));
  // A lone entry made after the start gives the depth at the end of the shift.
  const opensShift =
    firstRecord?.tableKey === TABLE_KEYS.progress &&
    (laterRecords.length > 0 || Date.parse(firstRecord.createdAt) === startedAt.getTime());
  return getLoggedDepth(opensShift ? [firstRecord] : earlierRecords);
}

function getStartDate(shift: LogRecord): Date {
  return getRecordTime(shift, FIELD_KEYS.shifts.startedAt);
}

function sumDurations(
  records: readonly LogRecord[],
  tableKey: typeof TABLE_KEYS.chiselling | typeof TABLE_KEYS.standingTime,
): number {
  return sumValues(
    selectTableRecords(records, tableKey),
    ({ values }) => getNumberValue(values, FIELD_KEYS[tableKey].durationMinutes) ?? 0,
  );
}

function sumValues(records: readonly LogRecord[], getValue: (record: LogRecord) => number): number {
  return roundNumber(records.reduce((sum, record) => sum + getValue(record), 0));
}
