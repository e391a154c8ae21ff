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

/** The location type whose code or name is `text`, in any case. "CP/RC" gives "CP+RC". */
export function findLocationType(pack: PackDefinition, text: string): string | undefined {
  const wholeCode = findTypeCode(pack, text);
  if (wholeCode !== undefined) return wholeCode;
  const partCodes = text.split(/[+/]/).map((part) => findTypeCode(pack, part));
  return partCodes.every((code) => code !== undefined) ? partCodes.join("+") : undefined;
}

function findTypeCode(pack: PackDefinition, text: string): string | undefined {
  const codes = [...(pack.locationTypes ?? []), ...pack.profiles.map(({ code }) => code)];
  const isMatch = (name?: string): boolean => name?.toUpperCase() === text.trim().toUpperCase();
  return (
    codes.find(isMatch) ??
    codes.find((code) => [findProfile(pack, code)?.name, findMethodName(pack, code)].some(isMatch))
  );
}

function findCodeName(pack: PackDefinition, code: string): string | undefined {
  return findProfile(pack, code)?.name ?? findMethodName(pack, code);
}

function findMethodName(pack: PackDefinition, code: string): string | undefined {
  const methodTable = findTable(pack, code, TABLE_KEYS.method);
  const methodField = methodTable && findField(methodTable, FIELD_KEYS.method.type);
  return methodField?.picklist?.includes(code) ? methodField.picklistLabels?.[code] : undefined;
}
