import type { LogRecord, TableDef } from "@rockhead/api-client";
import { differenceInSeconds } from "date-fns/differenceInSeconds";
import { minutesToSeconds } from "date-fns/minutesToSeconds";

import { compareNumbers } from "../numbers";
import { getRecordTime } from "../records";
import { selectTableRecords } from "../strip-log";
import { FIELD_KEYS, findField, getNumberValue, TABLE_KEYS } from "../tables";

export interface ScheduledReading {
  readonly strikeDepth: number;
  /** How long after the strike the reading is due. */
  readonly elapsedMinutes: number;
  /** 0 once the reading is due. */
  readonly remainingSeconds: number;
}

const READING_MINUTES = [5, 10, 15, 20];
/** A reading that is not taken stays due for this long. */
const OVERDUE_MINUTES = 5;
/** A strike further in the future than this has a wrong time, and is not timed. */
const MAX_CLOCK_SKEW_SECONDS = 60;

/** The Water readings table among `tables`, if it records the time since the strike. */
export function findTimedReadingsTable(tables: readonly TableDef[]): TableDef | undefined {
  const table = tables.find(({ key }) => key === TABLE_KEYS.waterReadings);
  return table && findField(table, FIELD_KEYS.waterReadings.elapsedMinutes) ? table : undefined;
}

/** The earliest reading that the water strikes among one location's `records` need at `now`. */
export function findNextWaterReading(
  records: readonly LogRecord[],
  now: Date,
): ScheduledReading | null {
  const readings = selectTableRecords(records, TABLE_KEYS.waterReadings);
  const [nextReading] = selectTableRecords(records, TABLE_KEYS.waterStrikes)
    .flatMap((strike) => scheduleReading(strike, readings, now) ?? [])
    .sort((left, right) => left.remainingSeconds - right.remainingSeconds);
  return nextReading ?? null;
}

function scheduleReading(
  strike: LogRecord,
  readings: readonly LogRecord[],
  now: Date,
): ScheduledReading | null {
  const strikeDepth = strike.top;
  const struckAt = getRecordTime(strike, FIELD_KEYS.waterStrikes.struckAt);
  const ageSeconds = differenceInSeconds(now, struckAt);
  if (strikeDepth === null || ageSeconds < -MAX_CLOCK_SKEW_SECONDS) return null;

  const takenMinutes = readings
    .filter(({ top }) => top !== null && compareNumbers(top, strikeDepth) === 0)
    .map(({ values }) => getNumberValue(values, FIELD_KEYS.waterReadings.elapsedMinutes) ?? 0);
  const elapsedMinutes = READING_MINUTES.find(
    (minutes) =>
      minutes > Math.max(0, ...takenMinutes) &&
      ageSeconds < minutesToSeconds(minutes + OVERDUE_MINUTES),
  );
  if (elapsedMinutes === undefined) return null;
  const remainingSeconds = Math.max(0, minutesToSeconds(elapsedMinutes) - ageSeconds);
  return { strikeDepth, elapsedMinutes, remainingSeconds };
}
