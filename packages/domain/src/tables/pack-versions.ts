import type { LogRecord, PackDefinition, TableDef } from "@rockhead/api-client";

import { findTable } from "./table-lookup";

export interface PackVersions {
  /** The version that the project is pinned to. */
  readonly pack: PackDefinition;
  /** A record whose version is absent is read with `pack`. */
  readonly packsByVersion?: ReadonlyMap<number, PackDefinition>;
}

export function getRecordPack(packs: PackVersions, record: LogRecord): PackDefinition {
  return packs.packsByVersion?.get(record.packVersion) ?? packs.pack;
}

/** The table as the record's own pack version and activity define it. */
export function findRecordTable(packs: PackVersions, record: LogRecord): TableDef | undefined {
  return findTable(getRecordPack(packs, record), record.activityCode, record.tableKey);
}
