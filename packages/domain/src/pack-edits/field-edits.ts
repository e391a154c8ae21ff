import type { FieldDef, FieldType, TableDef } from "@rockhead/api-client";

import { DEFAULT_KINDS_BY_FIELD_TYPE, isCalculableType } from "../packs";
import { findField, getOrderedFields } from "../tables";
import { applyChanges, swapItems } from "./immutable-updates";

/** Appends `field` to the form, unless `table` already has its key. */
export function addField(table: TableDef, field: FieldDef): TableDef {
  if (findField(table, field.key)) return table;
  return setOrderedFields(table, [...getOrderedFields(table), field]);
}

export function updateField(
  table: TableDef,
  fieldKey: string,
  changes: Partial<FieldDef>,
): TableDef {
  const fields = table.fields.map((field) =>
    field.key === fieldKey ? applyChanges(field, changes) : field,
  );
  return { ...table, fields };
}

export function removeField(table: TableDef, fieldKey: string): TableDef {
  const fields = getOrderedFields(table).filter(({ key }) => key !== fieldKey);
  return setOrderedFields(table, fields);
}

/** Keeps the order if `table` lacks either key. */
export function swapFields(table: TableDef, firstKey: string, secondKey: string): TableDef {
  const fields = getOrderedFields(table);
  const keys = fields.map(({ key }) => key);
  return setOrderedFields(
    table,
    swapItems(fields, keys.indexOf(firstKey), keys.indexOf(secondKey)),
  );
}

/** The changes that give `field` a new `type` and clear the settings which that type lacks. */
export function buildTypeChanges(field: FieldDef, type: FieldType): Partial<FieldDef> {
  const isDefaultValid =
    field.default && DEFAULT_KINDS_BY_FIELD_TYPE[type].includes(field.default.kind);
  return {
    type,
    unit: canHaveUnit(type) ? field.unit : undefined,
    decimals: canHaveDecimals(type) ? field.decimals : undefined,
    picklist: type === "picklist" ? field.picklist : undefined,
    picklistLabels: type === "picklist" ? field.picklistLabels : undefined,
    default: isDefaultValid ? field.default : undefined,
    formula: isCalculableType(type) ? field.formula : undefined,
  };
}

/** The changes that return `field` to the type and unit of `publishedField`. */
export function buildTypeRestoration(field: FieldDef, publishedField: FieldDef): Partial<FieldDef> {
  const { type, unit } = publishedField;
  // A change of type cleared settings, such as the picklist, that only `publishedField` still has.
  return field.type === type ? { unit } : buildTypeChanges(publishedField, type);
}

export function canHaveUnit(type: FieldType): boolean {
  return type === "int" || canHaveDecimals(type);
}

export function canHaveDecimals(type: FieldType): boolean {
  return type === "number" || type === "reading";
}

function setOrderedFields(table: TableDef, fields: readonly FieldDef[]): TableDef {
  return { ...table, fields: fields.map((field, order) => ({ ...field, order })) };
}
