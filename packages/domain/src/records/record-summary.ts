import type { FieldDef, FieldType, TableDef } from "@rockhead/api-client";

import {
  FIELD_KEYS,
  getFieldValue,
  getOrderedFields,
  getTextValue,
  isCalculatedField,
  isDepthField,
  TABLE_KEYS,
  type RecordValues,
} from "../tables";
import type { DepthUnit } from "../units";
import { calculateValues } from "./calculated-values";
import { formatFieldValue } from "./format-field-value";

const { samples, coreRuns } = FIELD_KEYS;

const MAX_PART_COUNT = 3;
const SAMPLE_KEYS = [samples.ref, samples.type, samples.container];
const CORE_RUN_KEYS: readonly string[] = [
  coreRuns.recoveryPercent,
  coreRuns.scrPercent,
  coreRuns.rqdPercent,
];
const UNLABELLED_TYPES: readonly FieldType[] = [
  "text",
  "description",
  "picklist",
  "spt",
  "signature",
];

/** One line for a list row, without the depths: "S3 · U100 · Liner". */
export function summarizeRecord(
  table: TableDef,
  values: RecordValues,
  depthUnit: DepthUnit,
): string {
  const parts =
    table.key === TABLE_KEYS.samples
      ? SAMPLE_KEYS.flatMap((fieldKey) => getTextValue(values, fieldKey) ?? [])
      : [];
  if (parts.length > 0) return parts.join(" · ");

  const allValues = calculateValues(table, values);
  return selectSummaryFields(table, allValues)
    .map((field) => {
      const text = formatFieldValue(field, getFieldValue(allValues, field.key), depthUnit);
      return UNLABELLED_TYPES.includes(field.type) ? text : `${field.label} ${text}`;
    })
    .filter((part) => part !== "")
    .join(" · ")
    .replace(/\s+/g, " ");
}

/** A description or a core run's percentages, or else calculated values before entered ones. */
function selectSummaryFields(table: TableDef, values: RecordValues): FieldDef[] {
  const filledFields = getOrderedFields(table).filter(
    (field) => !isDepthField(table, field.key) && getFieldValue(values, field.key) !== undefined,
  );
  const preferredFields = filledFields.filter(
    (field) => field.type === "description" || CORE_RUN_KEYS.includes(field.key),
  );
  const otherFields = new Set([...filledFields.filter(isCalculatedField), ...filledFields]);
  return (preferredFields.length > 0 ? preferredFields : [...otherFields]).slice(0, MAX_PART_COUNT);
}
