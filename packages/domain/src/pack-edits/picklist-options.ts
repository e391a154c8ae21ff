import type { FieldDef } from "@rockhead/api-client";

import { getPicklistLabel } from "../tables";

export interface PicklistOption {
  /** The stored and exported value. */
  readonly code: string;
  readonly label: string;
}

export function listPicklistOptions(field: FieldDef): PicklistOption[] {
  return (field.picklist ?? []).map((code) => ({ code, label: getPicklistLabel(field, code) }));
}

/** The inverse of `listPicklistOptions`. A label that equals its code is not stored. */
export function buildPicklistChanges(options: readonly PicklistOption[]): Partial<FieldDef> {
  const labelEntries = options
    .filter(({ code, label }) => label !== code)
    .map(({ code, label }) => [code, label]);
  return {
    picklist: options.map(({ code }) => code),
    picklistLabels: labelEntries.length > 0 ? Object.fromEntries(labelEntries) : undefined,
  };
}
