import type { LogRecord, TableDef } from "@rockhead/api-client";
import {
  FIELD_KEYS,
  getRecordNoun,
  getSingularLabel,
  getTextValue,
  TABLE_KEYS,
} from "@rockhead/domain/tables";
import { formatDepthRange } from "@rockhead/domain/units";

import type { FormSource } from "../state/form-types";

const PHOTOGRAPHED_TABLE_KEYS: readonly string[] = [TABLE_KEYS.samples, TABLE_KEYS.coreRuns];

export function takesPhotos(table: TableDef): boolean {
  return PHOTOGRAPHED_TABLE_KEYS.includes(table.key);
}

export function getFormTitle({ table, storedRecord }: FormSource): string {
  return `${storedRecord ? "Edit" : "New"} ${getRecordNoun(table)}`;
}

/** "Sample S3 saved at 2.20 m" */
export function describeSavedRecord(
  { table, depthUnit }: FormSource,
  { values, top, base }: LogRecord,
): string {
  const depthText = formatDepthRange(top, base, depthUnit);
  const ref = getTextValue(values, FIELD_KEYS.samples.ref);
  return [getSingularLabel(table), ref, "saved", depthText && `at ${depthText}`]
    .filter(Boolean)
    .join(" ");
}
