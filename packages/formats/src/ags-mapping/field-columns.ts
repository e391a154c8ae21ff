import type { FieldDef, FieldType } from "@rockhead/api-client";
import { SIGNIFICANT_DECIMALS } from "@rockhead/domain/numbers";

import { toAgsText } from "../ags";
import type { ColumnDefinition } from "./dictionary";

const AGS_TYPE_BY_FIELD_TYPE: Readonly<Record<FieldType, string>> = {
  text: "X",
  description: "X",
  spt: "X",
  signature: "X",
  number: "U",
  int: "0DP",
  reading: "XN",
  picklist: "PA",
  bool: "YN",
  date: "DT",
  datetime: "DT",
};
const UNIT_BY_FIELD_TYPE: Readonly<Partial<Record<FieldType, string>>> = {
  date: "yyyy-mm-dd",
  datetime: "yyyy-mm-ddThh:mm",
};
const TYPES_WITH_FORMAT_AS_UNIT = ["DT", "T"];

export function createCustomColumn(heading: string, field: FieldDef): ColumnDefinition {
  const type =
    field.type === "number" && field.decimals !== undefined
      ? `${Math.min(field.decimals, SIGNIFICANT_DECIMALS)}DP`
      : AGS_TYPE_BY_FIELD_TYPE[field.type];
  return {
    heading,
    type,
    unit: UNIT_BY_FIELD_TYPE[field.type] ?? getAgsUnit(field),
    isKey: false,
    customDescription: toAgsText(field.label).trim() || heading,
    codeLabels: field.picklistLabels,
  };
}

/** Values are written as stored, so the field's unit replaces the dictionary's. */
export function adaptStandardColumn(column: ColumnDefinition, field: FieldDef): ColumnDefinition {
  const fieldUnit = TYPES_WITH_FORMAT_AS_UNIT.includes(column.type) ? "" : getAgsUnit(field);
  return { ...column, unit: fieldUnit || column.unit, codeLabels: field.picklistLabels };
}

/** A UNIT row may not contain a comma. */
function getAgsUnit({ unit = "" }: FieldDef): string {
  return toAgsText(unit).replace(/,/g, "").trim();
}
