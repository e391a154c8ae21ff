import type { FieldDef, TableDef } from "@rockhead/api-client";

import type { RecordValues } from "./record-values";

export function findField(table: TableDef, fieldKey: string): FieldDef | undefined {
  return table.fields.find((field) => field.key === fieldKey);
}

/** The entries of `values` for which `table` has a field. */
export function selectTableValues(table: TableDef, values: RecordValues): RecordValues {
  return Object.fromEntries(Object.entries(values).filter(([key]) => findField(table, key)));
}

/** The fields in form order. */
export function getOrderedFields(table: TableDef): FieldDef[] {
  return [...table.fields].sort((left, right) => left.order - right.order);
}

export function isDepthField(table: TableDef, fieldKey: string): boolean {
  return fieldKey === table.depthKeys?.top || fieldKey === table.depthKeys?.base;
}

export function isCalculatedField(field: FieldDef): field is FieldDef & { formula: string } {
  return Boolean(field.formula?.trim());
}

/** The label of a picklist `code`, or the code itself if it has none. */
export function getPicklistLabel(field: FieldDef, code: string): string {
  const label = field.picklistLabels?.[code];
  return typeof label === "string" && label !== "" ? label : code;
}
