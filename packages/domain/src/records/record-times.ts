import type { LogRecord } from "@rockhead/api-client";

import { getTextValue } from "../tables";
import { parseDateValue } from "./date-values";

/** The time in the field `fieldKey`, or the record's creation time if that field is blank. */
export function getRecordTime(record: LogRecord, fieldKey: string): Date {
  return parseDateValue(getTextValue(record.values, fieldKey) ?? "") ?? new Date(record.createdAt);
}
