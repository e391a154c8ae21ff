import type { FieldDef, FieldValue, LogRecord, TableDef } from "@rockhead/api-client";

import { compareNumbers, findMostFrequentPrefix, getNextId } from "../numbers";
import {
  getFieldValue,
  getSingularLabel,
  getTextValue,
  isCalculatedField,
  mergeValues,
  type RecordValues,
} from "../tables";
import { toDateValue } from "./date-values";
import { getDepths, sortByDepth } from "./depths";

export interface DefaultsInput {
  readonly table: TableDef;
  /** The location's records, of any table. Deleted ones only keep their refs from being reused. */
  readonly records: readonly LogRecord[];
  readonly now: Date;
  readonly userName: string;
  /** Values that replace defaults. A top among them decides which record is the previous one. */
  readonly prefilledValues?: RecordValues;
}

/** The initial values of a new record. */
export function createDefaultValues(input: DefaultsInput): RecordValues {
  const previousRecord = findPreviousRecord(input);
  const defaultEntries = input.table.fields
    .filter((field) => !isCalculatedField(field))
    .map((field) => [field.key, resolveDefault(field, previousRecord, input)] as const);
  return mergeValues({}, { ...Object.fromEntries(defaultEntries), ...input.prefilledValues });
}

function findPreviousRecord({
  table,
  records,
  prefilledValues = {},
}: DefaultsInput): LogRecord | undefined {
  const { top } = getDepths(table, prefilledValues);
  const candidates = records
    .filter((record) => record.tableKey === table.key && !record.deleted)
    .filter((record) => top === null || compareNumbers(record.top ?? 0, top) <= 0);
  return sortByDepth(candidates).pop();
}

function resolveDefault(
  field: FieldDef,
  previousRecord: LogRecord | undefined,
  input: DefaultsInput,
): FieldValue | undefined {
  switch (field.default?.kind) {
    case undefined:
      return undefined;
    case "constant":
      return field.default.value;
    case "carryForward":
      return previousRecord && getCarriedValue(field, previousRecord);
    case "previousBase":
      return previousRecord?.base ?? previousRecord?.top ?? 0;
    case "nextRef":
      return getNextRef(field, input);
    case "now":
      return toDateValue(field.type === "date" ? "date" : "datetime", input.now);
    case "currentUser":
      return input.userName;
  }
}

/** A code that the picklist no longer offers is not carried. */
function getCarriedValue(field: FieldDef, previousRecord: LogRecord): FieldValue | undefined {
  const value = getFieldValue(previousRecord.values, field.key);
  return field.type === "picklist" ? field.picklist?.find((code) => code === value) : value;
}

function getNextRef(field: FieldDef, { table, records }: DefaultsInput): FieldValue {
  const refs = records
    .filter((record) => record.tableKey === table.key)
    .flatMap((record) => getTextValue(record.values, field.key) ?? []);
  if (field.type === "int") return Number(getNextId(refs, ""));
  const prefix = findMostFrequentPrefix(refs) ?? getSingularLabel(table).charAt(0).toUpperCase();
  return getNextId(refs, prefix);
}
