import type { FieldDef, TableDef } from "@rockhead/api-client";

import { findField, getTableVariants } from "../tables";
import { FIELD_TYPE_LABELS } from "./field-type-labels";
import type { TableScope } from "./pack-problem";

/** A field key keeps one type and one unit across a table's profiles and published versions. */
export function checkFieldConsistency(field: FieldDef, scope: TableScope): string | null {
  const { pack, table } = scope;
  const publishedFields = listPublishedFields(field.key, scope);
  const isPublished = publishedFields.length > 0;
  const otherFields = isPublished
    ? publishedFields
    : findFields(getTableVariants(pack, table.key), field.key);
  const conflict = otherFields.find((other) => describeType(other) !== describeType(field));
  if (!conflict) return null;
  return isPublished
    ? `This field was published as ${describeType(conflict)}. Change it back, and add a new field for the new type or unit.`
    : `Another profile has this field as ${describeType(conflict)}. Use one type and unit in every profile.`;
}

/** The field as each profile of each published version defines it, oldest first. */
export function listPublishedFields(
  fieldKey: string,
  { publishedVersions, table }: TableScope,
): FieldDef[] {
  const tables = publishedVersions.flatMap((version) => getTableVariants(version, table.key));
  return findFields(tables, fieldKey);
}

function findFields(tables: readonly TableDef[], fieldKey: string): FieldDef[] {
  return tables.flatMap((table) => findField(table, fieldKey) ?? []);
}

function describeType({ type, unit }: FieldDef): string {
  return `“${FIELD_TYPE_LABELS[type]}” ${unit ? `in ${unit}` : "with no unit"}`;
}
