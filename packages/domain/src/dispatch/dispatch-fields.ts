import type { FieldDef, FieldType, TableDef } from "@rockhead/api-client";

import { FIELD_KEYS, findField, getOrderedFields, TABLE_KEYS } from "../tables";

const { samples } = FIELD_KEYS;

/** What a dispatch stores on each of its samples. */
export const DISPATCH_FIELDS: readonly FieldDef[] = [
  createField("text", samples.dispatchRef, "Dispatch form"),
  createField("datetime", samples.dispatchedAt, "Dispatched"),
  createField("text", samples.laboratory, "Laboratory"),
  createField("text", samples.requestedTests, "Tests requested"),
  createField("text", samples.carrier, "Carrier"),
];

/** What a dispatch stores on only one sample. No pack has these fields, so no form can clear them. */
export const HANDOVER_KEYS = { signature: "handoverSignature", ref: "handoverRef" } as const;

const HANDOVER_FIELDS = [
  createField("signature", HANDOVER_KEYS.signature, "Handover signature"),
  createField("text", HANDOVER_KEYS.ref, "Signed dispatch form"),
];

/** Appends the fields of a dispatch that a Samples `table` lacks, for showing or exporting values. */
export function addDispatchFields(table: TableDef): TableDef {
  if (table.key !== TABLE_KEYS.samples) return table;
  const missingFields = [...DISPATCH_FIELDS, ...HANDOVER_FIELDS].filter(
    ({ key }) => !findField(table, key),
  );
  const fields = [...getOrderedFields(table), ...missingFields];
  return { ...table, fields: fields.map((field, order) => ({ ...field, order })) };
}

function createField(type: FieldType, key: string, label: string): FieldDef {
  return { key, label, type, required: false, order: 0 };
}
