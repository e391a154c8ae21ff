import type { FieldDef, LogRecord, PackDefinition, TableDef, User } from "@rockhead/api-client";
import { getReferences } from "@rockhead/domain/expressions";
import { createDefaultValues, toDateValue } from "@rockhead/domain/records";
import {
  findOpenShift,
  getCarriedShiftValues,
  getLastProgressValues,
} from "@rockhead/domain/shifts";
import type { LogSource } from "@rockhead/domain/strip-log";
import {
  FIELD_KEYS,
  findProfile,
  findRecordTable,
  findTable,
  getRecordPack,
  isCalculatedField,
  type RecordValues,
  selectTableValues,
  TABLE_KEYS,
} from "@rockhead/domain/tables";

const { shifts, progress } = FIELD_KEYS;

/** One of the records that starting or ending a shift saves. */
export interface ShiftSection {
  readonly pack: PackDefinition;
  readonly table: TableDef;
  /** Absent for a new record. */
  readonly storedRecord?: LogRecord;
  /** The fields that the form shows. The others are saved with their initial or stored values. */
  readonly askedFields: FieldDef[];
  readonly initialValues: RecordValues;
  /** The field that holds the time at which the shift starts or ends. */
  readonly timeKey: string;
}

interface ShiftFormInput extends LogSource {
  readonly activityCode: string;
  /** Shifts of the whole project. The user's latest supplies the rig and crew of a new hole. */
  readonly recentShifts: readonly LogRecord[];
  readonly user: Pick<User, "id" | "displayName">;
  readonly now: Date;
}

/** A progress entry if the activity has them, then the end of the open shift or else a new shift. */
export function createShiftSections(input: ShiftFormInput): ShiftSection[] {
  const openShift = findOpenShift(input.records);
  return [
    createProgressSection(input, openShift === undefined),
    openShift ? createEndSection(input, openShift) : createStartSection(input),
  ].filter((section) => section !== undefined);
}

function createStartSection(input: ShiftFormInput): ShiftSection | undefined {
  const { pack, activityCode, records, recentShifts, user, now } = input;
  const table = findTable(pack, activityCode, TABLE_KEYS.shifts);
  if (!table) return undefined;
  const fields = selectFields(pack, table, [shifts.startedAt, shifts.rig, shifts.crew]);
  return {
    pack,
    table,
    askedFields: requireField(fields, shifts.startedAt).filter(({ key }) => key !== shifts.endedAt),
    initialValues: createInitialValues(input, table, {
      ...getCarriedShiftValues(recentShifts.filter((shift) => shift.updatedBy === user.id)),
      ...getCarriedShiftValues(records),
      [shifts.startedAt]: toDateValue("datetime", now),
      // A pack can default the end to "now", which would end the shift as it starts.
      [shifts.endedAt]: "",
    }),
    timeKey: shifts.startedAt,
  };
}

function createEndSection(input: ShiftFormInput, shift: LogRecord): ShiftSection | undefined {
  const table = findRecordTable(input, shift);
  if (!table) return undefined;
  const pack = getRecordPack(input, shift);
  const fields = selectFields(pack, table, [shifts.endedAt, shifts.weather, shifts.materials]);
  return {
    pack,
    table,
    storedRecord: shift,
    askedFields: requireField(fields, shifts.endedAt),
    initialValues: { [shifts.endedAt]: toDateValue("datetime", input.now) },
    timeKey: shifts.endedAt,
  };
}

function createProgressSection(
  input: ShiftFormInput,
  isShiftStart: boolean,
): ShiftSection | undefined {
  const { pack, activityCode, records } = input;
  const table = findProfile(pack, activityCode)?.tables.find(
    ({ key }) => key === TABLE_KEYS.progress,
  );
  if (!table) return undefined;
  const askedKeys = [table.depthKeys?.top, progress.casingDepth, progress.waterDepth];
  return {
    pack,
    table,
    askedFields: selectFields(pack, table, askedKeys).filter(
      ({ key }) => key !== progress.recordedAt,
    ),
    initialValues: createInitialValues(input, table, {
      ...getLastProgressValues(table, records),
      // The water moves between shifts, so the last level must not be saved as a new reading.
      ...(isShiftStart && { [progress.waterDepth]: "" }),
    }),
    timeKey: progress.recordedAt,
  };
}

/** The fields of `askedKeys`, plus those that the checks need: required, calculated or in a rule. */
function selectFields(
  pack: PackDefinition,
  table: TableDef,
  askedKeys: (string | undefined)[],
): FieldDef[] {
  const ruleKeys = pack.rules
    .filter((rule) => rule.table === table.key)
    .flatMap((rule) => getReferences(rule.expression));
  const keys = [...askedKeys, ...ruleKeys];
  return table.fields.filter(
    (field) => keys.includes(field.key) || field.required || isCalculatedField(field),
  );
}

function requireField(fields: readonly FieldDef[], fieldKey: string): FieldDef[] {
  return fields.map((field) => (field.key === fieldKey ? { ...field, required: true } : field));
}

function createInitialValues(
  { records, now, user }: ShiftFormInput,
  table: TableDef,
  values: RecordValues,
): RecordValues {
  const prefilledValues = selectTableValues(table, values);
  return createDefaultValues({ table, records, now, userName: user.displayName, prefilledValues });
}
