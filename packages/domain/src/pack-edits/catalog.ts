/** What an admin can add to a pack: ready-made parts, and new ones with keys never used before. */
import type {
  ActivityProfile,
  FieldDef,
  FieldType,
  PackDefinition,
  TableDef,
} from "@rockhead/api-client";

import { STANDARD_PROFILES } from "../pack-templates";
import { createKeyFromLabel, type TableScope } from "../packs";
import { findField, findProfile, findTable, getOrderedFields, getTableVariants } from "../tables";
import { DEPTH_DECIMALS } from "../units";

type PackScope = Pick<TableScope, "pack" | "publishedVersions">;

const DEPTH_SETTINGS = { type: "number", unit: "m", decimals: DEPTH_DECIMALS } as const;

/** The standard profiles that `pack` lacks, with its own version of each table that it has. */
export function listAvailableProfiles(pack: PackDefinition): ActivityProfile[] {
  return STANDARD_PROFILES.filter(({ code }) => !findProfile(pack, code)).map((profile) => ({
    ...profile,
    tables: profile.tables.map((table) => findTable(pack, profile.code, table.key) ?? table),
  }));
}

/** One table for each key in `pack`. */
export function listPackTables(pack: PackDefinition): TableDef[] {
  return removeDuplicateKeys(pack.profiles.flatMap(({ tables }) => tables));
}

/** One field for each key that the table has in any profile of `pack`. */
export function listTableFields(pack: PackDefinition, tableKey: string): FieldDef[] {
  return removeDuplicateKeys(getTableVariants(pack, tableKey).flatMap(getOrderedFields));
}

/** The tables of other profiles, published versions and the standard pack that `profile` lacks. */
export function listAvailableTables(scope: PackScope, profile: ActivityProfile): TableDef[] {
  return removeDuplicateKeys(listKnownTables(scope)).filter(
    (table) => !profile.tables.some(({ key }) => key === table.key),
  );
}

/** The fields that the table has in other profiles, published versions or the standard pack only. */
export function listAvailableFields(scope: TableScope): FieldDef[] {
  return listKnownFields(scope).filter(({ key }) => !findField(scope.table, key));
}

/** A table with a required top and an optional base. */
export function createTable(label: string, scope: PackScope): TableDef {
  const usedKeys = listKnownTables(scope).map(({ key }) => key);
  return {
    key: createKeyFromLabel(label, usedKeys),
    label,
    depthKeys: { top: "top", base: "base" },
    fields: [
      { ...DEPTH_SETTINGS, key: "top", label: "Top", required: true, order: 0 },
      { ...DEPTH_SETTINGS, key: "base", label: "Base", required: false, order: 1 },
    ],
  };
}

export function createField(label: string, type: FieldType, scope: TableScope): FieldDef {
  const usedKeys = listKnownFields(scope).map(({ key }) => key);
  const key = createKeyFromLabel(label, usedKeys);
  return { key, label, type, required: false, order: scope.table.fields.length };
}

/** In order of preference: the draft's, then the newest published, then the standard ones. */
function listKnownTables({ pack, publishedVersions }: PackScope): TableDef[] {
  const ownProfiles = [...publishedVersions, pack].reverse().flatMap(({ profiles }) => profiles);
  return [...ownProfiles, ...STANDARD_PROFILES].flatMap(({ tables }) => tables);
}

function listKnownFields(scope: TableScope): FieldDef[] {
  const variants = listKnownTables(scope).filter(({ key }) => key === scope.table.key);
  return removeDuplicateKeys(variants.flatMap(({ fields }) => fields));
}

function removeDuplicateKeys<Item extends { readonly key: string }>(
  items: readonly Item[],
): Item[] {
  return items.filter((item, index) => items.findIndex(({ key }) => key === item.key) === index);
}
