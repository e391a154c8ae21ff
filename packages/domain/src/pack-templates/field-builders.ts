import type { FieldDef, FieldDefault, FieldType, TableDef } from "@rockhead/api-client";

import { REMARKS_FIELD_KEY } from "../tables";
import { DEPTH_DECIMALS } from "../units";

export type FieldTemplate = Omit<FieldDef, "order">;
type FieldOptions = Partial<Omit<FieldTemplate, "key" | "label" | "type">>;
type TableTemplate = Omit<TableDef, "fields" | "depthKeys"> & {
  readonly fields: readonly FieldTemplate[];
};

export const CARRY_FORWARD: FieldDefault = { kind: "carryForward" };
export const NOW: FieldDefault = { kind: "now" };

/** Numbers the fields in array order, and takes those keyed `top` and `base` as the depths. */
export function defineTable(template: TableTemplate): TableDef {
  const fields = template.fields.map((field, order) => ({ ...field, order }));
  const fieldKeys = fields.map((field) => field.key);
  if (!fieldKeys.includes("top")) return { ...template, fields };
  const depthKeys = fieldKeys.includes("base") ? { top: "top", base: "base" } : { top: "top" };
  return { ...template, fields, depthKeys };
}

export function defineField(
  type: FieldType,
  key: string,
  label: string,
  options: FieldOptions = {},
): FieldTemplate {
  return { key, label, type, required: false, ...options };
}

export function defineLength(
  key: string,
  label: string,
  options: FieldOptions = {},
): FieldTemplate {
  return defineField("number", key, label, { unit: "m", decimals: DEPTH_DECIMALS, ...options });
}

export function definePicklist(
  key: string,
  label: string,
  picklistLabels: Readonly<Record<string, string>>,
  options: FieldOptions = {},
): FieldTemplate {
  const picklist = Object.keys(picklistLabels);
  return defineField("picklist", key, label, { picklist, picklistLabels, ...options });
}

/** The required depth of a point record. */
export function defineDepth(label: string, agsHeading: string): FieldTemplate {
  return defineLength("top", label, { required: true, agsHeading });
}

/** The required top and base of an interval that starts where the previous one ended. */
export function defineInterval(topHeading: string, baseHeading: string): FieldTemplate[] {
  return [
    { ...defineDepth("Top", topHeading), default: { kind: "previousBase" } },
    defineLength("base", "Base", { required: true, agsHeading: baseHeading }),
  ];
}

/** A depth to water, which may also read "Dry". */
export function defineWaterDepth(key: string, agsHeading: string): FieldTemplate {
  return { ...defineLength(key, "Water depth", { agsHeading }), type: "reading" };
}

export function defineRemarks(agsHeading: string): FieldTemplate {
  return defineField("text", REMARKS_FIELD_KEY, "Remarks", { agsHeading });
}
