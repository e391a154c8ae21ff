import type { Location, LogRecord, Photo, TableDef } from "@rockhead/api-client";
import { FIELD_KEYS, getSingularLabel, getTextValue, TABLE_KEYS } from "@rockhead/domain/tables";
import { type DepthUnit, formatDepthRange } from "@rockhead/domain/units";

import { joinDetails } from "./details";

interface RowNameParts {
  readonly location?: Location | null;
  readonly record?: LogRecord | null;
  readonly table?: TableDef;
  readonly photo?: Photo | null;
}

/** "BH1", "BH1 · Core run · 2.00 – 3.50 m" or "BH1 · Photo". */
export function getRowName(
  { location, record, table, photo }: RowNameParts,
  depthUnit: DepthUnit,
): string {
  return joinDetails(
    location?.locId,
    record && getRecordName(record, table),
    record && formatDepthRange(record.top, record.base, depthUnit),
    photo && "Photo",
  );
}

/** "Sample S3", or "Sample" without a ref. */
export function getSampleName({ values }: Pick<LogRecord, "values">): string {
  const sampleRef = getTextValue(values, FIELD_KEYS.samples.ref);
  return sampleRef ? `Sample ${sampleRef}` : "Sample";
}

function getRecordName(record: LogRecord, table: TableDef | undefined): string {
  if (record.tableKey === TABLE_KEYS.samples) return getSampleName(record);
  return table ? getSingularLabel(table) : "Record";
}
