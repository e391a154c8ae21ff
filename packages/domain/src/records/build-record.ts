import type {
  Location,
  LogRecord,
  OverriddenWarning,
  Project,
  TableDef,
} from "@rockhead/api-client";

import type { RecordValues } from "../tables";
import { getDepths } from "./depths";
import { resolveFormState } from "./form-state";
import { assignBarcode } from "./sample-barcodes";

export interface RecordInput {
  readonly project: Pick<Project, "id" | "code" | "packVersion">;
  readonly location: Pick<Location, "id" | "locId" | "activityCode">;
  /** For an existing record, the table of its own pack version and activity. */
  readonly table: TableDef;
  /** Every entered value: a field of `table` without an entry becomes blank. */
  readonly values: RecordValues;
  /** If absent, the record's overrides are kept. */
  readonly overriddenWarnings?: readonly OverriddenWarning[];
  /** Stores the `values` of calculated and hidden fields too. */
  readonly isImported?: boolean;
  readonly userId: string;
  readonly now: Date;
}

export function createRecord(id: string, input: RecordInput): LogRecord {
  const timestamp = input.now.toISOString();
  const blankRecord: LogRecord = {
    id,
    projectId: input.project.id,
    locationId: input.location.id,
    tableKey: input.table.key,
    activityCode: input.location.activityCode,
    packVersion: input.project.packVersion,
    values: {},
    top: null,
    base: null,
    overriddenWarnings: [],
    barcode: null,
    previousBarcodes: [],
    labelPrintedAt: null,
    deleted: false,
    createdAt: timestamp,
    updatedAt: timestamp,
    updatedBy: input.userId,
  };
  return updateRecord(blankRecord, input);
}

/** The record keeps its pack version and activity. */
export function updateRecord(record: LogRecord, input: RecordInput): LogRecord {
  const storedValues = input.isImported ? { ...record.values, ...input.values } : record.values;
  const { valuesToStore, values } = resolveFormState(input.table, input.values, storedValues);
  const updatedRecord: LogRecord = {
    ...record,
    ...getDepths(input.table, values),
    values: valuesToStore,
    overriddenWarnings: [...(input.overriddenWarnings ?? record.overriddenWarnings)],
    updatedAt: input.now.toISOString(),
    updatedBy: input.userId,
  };
  return assignBarcode(updatedRecord, input.project.code, input.location.locId);
}
