import type { FieldDef, LogRecord } from "@rockhead/api-client";

import { calculateValues, formatFieldValue } from "../records";
import { findRecordTable, getFieldValue, getOrderedFields, isDepthField } from "../tables";
import type { LogSource } from "./log-source";

const UNLABELED_FIELD_KEYS = ["type", "ref", "description", "reason", "remarks"];

/** The filled fields of `record` in form order, except its depths and `excludedKeys`. */
export function listFilledFields(
  source: LogSource,
  record: LogRecord,
  excludedKeys: readonly string[],
): { field: FieldDef; text: string }[] {
  const table = findRecordTable(source, record);
  if (!table) return [];
  const values = calculateValues(table, record.values);
  return getOrderedFields(table)
    .filter(({ key }) => !isDepthField(table, key) && !excludedKeys.includes(key))
    .map((field) => {
      const value = getFieldValue(values, field.key);
      return { field, text: formatFieldValue(field, value, source.depthUnit) };
    })
    .filter(({ text }) => text !== "");
}

/** The fields of `listFilledFields` as one text: "U100 · S2 · Blows: 32". */
export function formatRecordDetails(
  source: LogSource,
  record: LogRecord,
  excludedKeys: readonly string[] = [],
): string {
  return listFilledFields(source, record, excludedKeys)
    .map(({ field, text }) => (isLabelOmitted(field) ? text : `${field.label}: ${text}`))
    .join(" · ");
}

function isLabelOmitted({ key, type }: FieldDef): boolean {
  return type === "spt" || UNLABELED_FIELD_KEYS.includes(key);
}
