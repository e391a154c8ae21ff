import type { Location, LogRecord, Rule, TableDef } from "@rockhead/api-client";
import isEqual from "fast-deep-equal";

import {
  calculateValues,
  getDepths,
  resolveFormState,
  type Depths,
  type FormState,
} from "../records";
import { getFieldValue, type RecordValues } from "../tables";
import type { DepthUnit } from "../units";

export interface ValidationInput {
  /** From the record's own pack version, like `rules`. */
  readonly table: TableDef;
  readonly rules: readonly Rule[];
  /** The entered values. */
  readonly values: RecordValues;
  /** Absent for a new record. */
  readonly storedRecord?: LogRecord;
  /**
   * The location's records in `table`, plus the project's samples that have this record's barcode.
   * Any other record, and `storedRecord` itself, is ignored.
   */
  readonly records: readonly LogRecord[];
  readonly location: Pick<Location, "id" | "locId" | "plannedDepth">;
  readonly projectCode: string;
  readonly depthUnit: DepthUnit;
  /** Whether the moves from `findBoundaryMoves` will be saved with this record. */
  readonly movesNeighbors?: boolean;
}

export interface ValidationContext extends Omit<ValidationInput, "values"> {
  readonly form: FormState;
  readonly depths: Depths;
  /** The other undeleted records of the same location and table. */
  readonly siblings: readonly LogRecord[];
}

export function createValidationContext({ values, ...input }: ValidationInput): ValidationContext {
  const { table, storedRecord, location } = input;
  const form = resolveFormState(table, values, storedRecord?.values);
  const siblings = input.records
    .filter((record) => record.locationId === location.id && record.tableKey === table.key)
    .filter((record) => !record.deleted && record.id !== storedRecord?.id);
  return { ...input, form, depths: getDepths(table, form.values), siblings };
}

/** Whether there is a stored record and each of `fieldKeys` still has its stored value. */
export function areFieldsUnchanged(
  { table, storedRecord, form }: ValidationContext,
  fieldKeys: readonly string[],
): boolean {
  if (!storedRecord) return false;
  const storedValues = calculateValues(table, storedRecord.values);
  return fieldKeys.every((key) =>
    isEqual(getFieldValue(form.values, key), getFieldValue(storedValues, key)),
  );
}
