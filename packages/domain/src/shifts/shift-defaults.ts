import type { FieldValue, LogRecord, TableDef } from "@rockhead/api-client";

import { getLoggedDepth, getRecordTime, toDepthValues } from "../records";
import { selectTableRecords } from "../strip-log";
import {
  FIELD_KEYS,
  findField,
  getFieldValue,
  mergeValues,
  TABLE_KEYS,
  type RecordValues,
} from "../tables";

const { shifts, progress } = FIELD_KEYS;

/** Whether `tables` has a Shifts table whose records can be saved before they are ended and signed. */
export function supportsOpenShifts(tables: readonly TableDef[]): boolean {
  return tables.some(
    (table) =>
      table.key === TABLE_KEYS.shifts &&
      findField(table, shifts.startedAt)?.type === "datetime" &&
      findField(table, shifts.endedAt)?.required === false &&
      !table.fields.some((field) => field.type === "signature" && field.required),
  );
}

/** The undeleted shifts among `records`, the one that started last first. */
export function listShifts(records: readonly LogRecord[]): LogRecord[] {
  const getStartTime = (shift: LogRecord): number =>
    getRecordTime(shift, shifts.startedAt).getTime();
  return selectTableRecords(records, TABLE_KEYS.shifts)
    .sort((left, right) => getStartTime(left) - getStartTime(right))
    .reverse();
}

/** The shift that started last among one location's `records`, unless it has ended. */
export function findOpenShift(records: readonly LogRecord[]): LogRecord | undefined {
  const shift = listShifts(records)[0];
  return shift && getFieldValue(shift.values, shifts.endedAt) === undefined ? shift : undefined;
}

/** The rig and crew of the shift that started last among `records`. */
export function getCarriedShiftValues(records: readonly LogRecord[]): RecordValues {
  const values = listShifts(records)[0]?.values ?? {};
  return mergeValues(
    {},
    {
      [shifts.rig]: getFieldValue(values, shifts.rig),
      [shifts.crew]: getFieldValue(values, shifts.crew),
    },
  );
}

/** The logged depth, and the casing and water depths that were entered last in any table. */
export function getLastProgressValues(
  progressTable: TableDef,
  records: readonly LogRecord[],
): RecordValues {
  const newestFirst = records
    .filter((record) => !record.deleted)
    .sort((left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt));
  const findLastValue = (
    getValue: (record: LogRecord) => FieldValue | undefined,
  ): FieldValue | undefined => newestFirst.map(getValue).find((value) => value !== undefined);

  return mergeValues(toDepthValues(progressTable, { top: getLoggedDepth(records), base: null }), {
    [progress.casingDepth]: findLastValue(getCasingDepth),
    [progress.waterDepth]: findLastValue(({ values }) =>
      getFieldValue(values, progress.waterDepth),
    ),
  });
}

function getCasingDepth({ tableKey, top, values }: LogRecord): FieldValue | undefined {
  return tableKey === TABLE_KEYS.casing
    ? (top ?? undefined)
    : getFieldValue(values, progress.casingDepth);
}
