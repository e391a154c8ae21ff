import type { LinkedRecordTemplate, PackDefinition, TableDef } from "@rockhead/api-client";
import isEqual from "fast-deep-equal";

import { getTableVariants } from "../tables";
import { editProfile } from "./profile-edits";
import { addStandardRules, removeOrphans } from "./table-dependents";

export type TableEdit = (table: TableDef) => TableDef;

interface TableTarget {
  readonly tableKey: string;
  /** Undefined selects every profile that has the table. */
  readonly profileCode?: string;
}

export function addTable(
  pack: PackDefinition,
  profileCode: string,
  table: TableDef,
  generateId: () => string,
): PackDefinition {
  const extendedPack = editProfile(pack, profileCode, (profile) => ({
    ...profile,
    tables: [...profile.tables, table],
  }));
  return addStandardRules(removeOrphans(extendedPack), pack, generateId);
}

export function editTables(
  pack: PackDefinition,
  { tableKey, profileCode }: TableTarget,
  edit: TableEdit,
): PackDefinition {
  const profiles = pack.profiles.map((profile) => {
    if (profileCode !== undefined && profile.code !== profileCode) return profile;
    const tables = profile.tables.map((table) => (table.key === tableKey ? edit(table) : table));
    return { ...profile, tables };
  });
  return { ...pack, profiles };
}

export function removeTable(
  pack: PackDefinition,
  profileCode: string,
  tableKey: string,
): PackDefinition {
  return removeOrphans(
    editProfile(pack, profileCode, (profile) => ({
      ...profile,
      tables: profile.tables.filter(({ key }) => key !== tableKey),
    })),
  );
}

/** Whether every profile that has the table defines it in the same way. */
export function isTableUniform(pack: PackDefinition, tableKey: string): boolean {
  const [firstVariant, ...otherVariants] = getTableVariants(pack, tableKey);
  return otherVariants.every((variant) => isEqual(variant, firstVariant));
}

/** An offer of a record in `target` at the depths that it shares with `source`. */
export function createLinkedRecordTemplate(
  source: TableDef,
  target: TableDef,
): LinkedRecordTemplate {
  const depthEntries = (["top", "base"] as const)
    .map((edge) => [target.depthKeys?.[edge], source.depthKeys?.[edge]])
    .filter(([targetKey, sourceKey]) => targetKey && sourceKey);
  return { tableKey: target.key, values: Object.fromEntries(depthEntries) };
}
