import type { PackDefinition } from "@rockhead/api-client";

import { FIELD_KEYS, findField, findProfile, findTable, TABLE_KEYS } from "../tables";

/**
 * The name of the profile or Method option whose code is `locationType`. A combined type such as
 * "CP+RC" joins the names of its parts, and is undefined unless each part has one.
 */
export function findLocationTypeName(
  pack: PackDefinition,
  locationType: string,
): string | undefined {
  const wholeName = findCodeName(pack, locationType);
  if (wholeName !== undefined) return wholeName;
  const partNames = locationType.split("+").map((code) => findCodeName(pack, code.trim()));
  return partNames.every((name) => name !== undefined) ? partNames.join(" + ") : undefined;
}

function findCodeName(pack: PackDefinition, code: string): string | undefined {
  const profile = findProfile(pack, code);
  if (profile) return profile.name;
  const methodTable = findTable(pack, code, TABLE_KEYS.method);
  const methodField = methodTable && findField(methodTable, FIELD_KEYS.method.type);
  return methodField?.picklist?.includes(code) ? methodField.picklistLabels?.[code] : undefined;
}
