import type { PackDefinition, TableDef } from "@rockhead/api-client";

import { findProfile, findTable } from "../tables";

/**
 * A location's tabs: the tables of its profile, then every other table in `recordTableKeys`.
 * A table that `pack` no longer has is taken from the first of `earlierPacks` that has it.
 */
export function getLocationTables(
  pack: PackDefinition,
  activityCode: string,
  recordTableKeys: readonly string[],
  earlierPacks: readonly PackDefinition[] = [],
): TableDef[] {
  const profileTables = findProfile(pack, activityCode)?.tables ?? [];
  const otherTables = [...new Set(recordTableKeys)]
    .filter((tableKey) => !profileTables.some((table) => table.key === tableKey))
    .sort()
    .flatMap((tableKey) =>
      [pack, ...earlierPacks]
        .flatMap((version) => findTable(version, activityCode, tableKey) ?? [])
        .slice(0, 1),
    );
  return [...profileTables, ...otherTables];
}
