import type { FieldDef, TableDef } from "@rockhead/api-client";
import { groupBy } from "@rockhead/domain/collections";
import { addDispatchFields } from "@rockhead/domain/dispatch";
import { findField, getOrderedFields } from "@rockhead/domain/tables";

import type { ProjectData } from "./project-data";

/**
 * One table per table key, with the fields of every profile and pack version; the newest definition
 * wins. A stored value that no pack defines gets a field too, so that no export leaves it out.
 */
export function mergeTables({
  packs,
  records,
}: Pick<ProjectData, "packs" | "records">): TableDef[] {
  const definitions = [...packs]
    .sort((left, right) => right.version - left.version)
    .flatMap((pack) => pack.profiles.flatMap((profile) => profile.tables));
  const definitionsByKey = groupBy(definitions, (table) => table.key);
  const recordsByTableKey = groupBy(records, (record) => record.tableKey);

  return [...new Set([...definitionsByKey.keys(), ...recordsByTableKey.keys()])].map((key) => {
    const tables = definitionsByKey.get(key) ?? [];
    const storedKeys = new Set<string>();
    for (const record of recordsByTableKey.get(key) ?? []) {
      for (const fieldKey of Object.keys(record.values)) storedKeys.add(fieldKey);
    }
    const builtInTable = addDispatchFields({ key, label: key, fields: [] });
    const storedFields = [...storedKeys].map(
      (fieldKey) => findField(builtInTable, fieldKey) ?? createTextField(fieldKey),
    );
    const fields = [...tables.flatMap(getOrderedFields), ...storedFields];
    return { key, label: key, ...tables[0], fields: mergeFields(fields) };
  });
}

function mergeFields(fields: readonly FieldDef[]): FieldDef[] {
  const fieldsByKey = new Map<string, FieldDef>();
  for (const field of fields) {
    const newerField = fieldsByKey.get(field.key) ?? field;
    const picklistLabels = { ...field.picklistLabels, ...newerField.picklistLabels };
    fieldsByKey.set(field.key, { ...newerField, picklistLabels });
  }
  return [...fieldsByKey.values()].map((field, order) => ({ ...field, order }));
}

function createTextField(key: string): FieldDef {
  return { key, label: key, type: "text", required: false, order: 0 };
}
