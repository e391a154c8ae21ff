import type { LogRecord, PackDefinition, TableDef } from "@rockhead/api-client";

import { sortByDepth } from "../records";
import { findTable } from "../tables";
import type { DepthUnit } from "../units";

export interface LogSource {
  /** The records of one location, of any table. */
  readonly records: readonly LogRecord[];
  readonly pack: PackDefinition;
  /** A record whose version is absent is read with `pack`. */
  readonly packsByVersion?: ReadonlyMap<number, PackDefinition>;
  readonly depthUnit: DepthUnit;
}

export function getRecordPack(source: LogSource, record: LogRecord): PackDefinition {
  return source.packsByVersion?.get(record.packVersion) ?? source.pack;
}

export function findRecordTable(source: LogSource, record: LogRecord): TableDef | undefined {
  return findTable(getRecordPack(source, record), record.activityCode, record.tableKey);
}

/** The undeleted `records` of the table `tableKey`, in depth order. */
export function selectTableRecords(records: readonly LogRecord[], tableKey: string): LogRecord[] {
  return sortByDepth(records.filter((record) => record.tableKey === tableKey && !record.deleted));
}
