import type { ActivityProfile, PackDefinition, TableDef } from "@rockhead/api-client";

export function findProfile(
  pack: PackDefinition,
  activityCode: string,
): ActivityProfile | undefined {
  return pack.profiles.find((profile) => profile.code === activityCode);
}

/** The table as the profile `activityCode` defines it, or else as the first profile that has it does. */
export function findTable(
  pack: PackDefinition,
  activityCode: string,
  tableKey: string,
): TableDef | undefined {
  const isRequestedTable = (table: TableDef): boolean => table.key === tableKey;
  return (
    findProfile(pack, activityCode)?.tables.find(isRequestedTable) ??
    pack.profiles.flatMap((profile) => profile.tables).find(isRequestedTable)
  );
}

/** The table as each profile that has it defines it. */
export function getTableVariants(pack: PackDefinition, tableKey: string): TableDef[] {
  return pack.profiles.flatMap((profile) =>
    profile.tables.filter((table) => table.key === tableKey),
  );
}
