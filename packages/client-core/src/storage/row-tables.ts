import type { Location, RowType } from "@rockhead/api-client";
import { normalizeLocId } from "@rockhead/domain/locations";

import type { SqlExecutor, SqlValue } from "../database";
import type { StoredLocation, StoredPhoto, StoredRecord, SyncedRow } from "./row-types";
import { createSortKey } from "./sort-key";

interface StoredRowByType {
  location: StoredLocation;
  record: StoredRecord;
  photo: StoredPhoto;
}

export const ROW_TYPES = ["location", "record", "photo"] as const;

/** Names both the SQLite table and the array of a push or pull body. */
export const TABLE_NAMES = { location: "locations", record: "records", photo: "photos" } as const;

const PHOTO_FILE_COLUMNS = `, local_uri AS localUri, byte_size AS byteSize,
  coalesce(upload_state, iif(data ->> 'remoteId' IS NULL, 'pending', 'uploaded')) AS uploadState`;

/** Reads rows with their device-only fields. `clauses` is the SQL that follows `FROM table`. */
export async function queryStoredRows<Type extends RowType>(
  executor: SqlExecutor,
  rowType: Type,
  clauses: string,
  parameters: readonly SqlValue[] = [],
): Promise<StoredRowByType[Type][]> {
  const table = TABLE_NAMES[rowType];
  const rows = await executor.queryRows<{ data: string }>(
    `SELECT data, CASE
       WHEN EXISTS (SELECT 1 FROM conflicts WHERE row_id = ${table}.id AND is_open) THEN 'conflict'
       WHEN EXISTS (SELECT 1 FROM unacknowledged_mutations WHERE row_id = ${table}.id) THEN 'local'
       ELSE 'synced' END AS syncState
       ${rowType === "photo" ? PHOTO_FILE_COLUMNS : ""}
     FROM ${table} ${clauses}`,
    parameters,
  );
  return rows.map(({ data, ...deviceFields }) => Object.assign(JSON.parse(data), deviceFields));
}

/** Reads rows in their wire form, deleted ones included. */
export async function readSyncedRows(
  executor: SqlExecutor,
  rowType: RowType,
  rowIds: readonly string[],
): Promise<SyncedRow[]> {
  if (rowIds.length === 0) return [];
  const rows = await executor.queryRows<{ data: string }>(
    `SELECT data FROM ${TABLE_NAMES[rowType]} WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(rowIds)],
  );
  return rows.map(({ data }) => JSON.parse(data) as SyncedRow);
}

/** Inserts or replaces `rows` with one statement. Device-only columns keep their values. */
export async function upsertSyncedRows(
  executor: SqlExecutor,
  rowType: RowType,
  rows: readonly SyncedRow[],
): Promise<void> {
  if (rows.length === 0) return;
  if (rowType === "location") return upsertLocations(executor, rows as readonly Location[]);
  // SQLite's grammar needs a WHERE clause between a SELECT and ON CONFLICT.
  await executor.runStatement(
    `INSERT INTO ${TABLE_NAMES[rowType]} (data) SELECT value FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET data = excluded.data`,
    [JSON.stringify(rows)],
  );
}

function upsertLocations(executor: SqlExecutor, locations: readonly Location[]): Promise<void> {
  const entries = locations.map((location) => ({
    location,
    normalizedLocId: normalizeLocId(location.locId),
    sortKey: createSortKey(location.locId),
  }));
  return executor.runStatement(
    `INSERT INTO locations (data, normalized_loc_id, sort_key)
     SELECT value -> 'location', value ->> 'normalizedLocId', value ->> 'sortKey'
     FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET data = excluded.data,
       normalized_loc_id = excluded.normalized_loc_id, sort_key = excluded.sort_key`,
    [JSON.stringify(entries)],
  );
}
