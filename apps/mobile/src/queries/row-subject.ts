import type { RowType, TableDef } from "@rockhead/api-client";
import type {
  LocalStore,
  StoredLocation,
  StoredPhoto,
  StoredRecord,
} from "@rockhead/client-core/storage";
import { findTable } from "@rockhead/domain/tables";
import type { UseQueryResult } from "@tanstack/react-query";

import { readProjectScope, readRecordPack, type ProjectScope } from "./scopes";
import { useLocalQuery } from "./use-local-query";

/**
 * The row that a conflict, rejection or history is about, with its parents. Unlike in a scope, the
 * row may be deleted and a parent may not have arrived.
 */
export interface RowSubject extends ProjectScope {
  /** The same object as the innermost of `photo`, `record` and `location`. */
  readonly row: StoredLocation | StoredRecord | StoredPhoto;
  readonly location: StoredLocation | null;
  readonly record: StoredRecord | null;
  readonly photo: StoredPhoto | null;
  /** The table of `record`, in the record's own pack version. */
  readonly table: TableDef | undefined;
}

export function useRowSubject(rowType: RowType, rowId: string): UseQueryResult<RowSubject | null> {
  return useLocalQuery(["rowSubject", rowType, rowId], (store) =>
    readRowSubject(store, rowType, rowId),
  );
}

/** Null if the row is not on this device or its project is hidden. */
export async function readRowSubject(
  store: LocalStore,
  rowType: RowType,
  rowId: string,
): Promise<RowSubject | null> {
  const photo = rowType === "photo" ? await store.photos.findPhoto(rowId) : null;
  const ownerId = photo?.parentId ?? rowId;
  const record = await store.records.findRecord(ownerId);
  const location = await store.locations.findLocation(record?.locationId ?? ownerId);
  const row = photo ?? record ?? location;
  const scope = row && (await readProjectScope(store, row.projectId));
  if (!row || !scope) return null;

  const table = record ? await readRecordTable(store, record, scope) : undefined;
  return { ...scope, row, location, record, photo, table };
}

async function readRecordTable(
  store: LocalStore,
  record: StoredRecord,
  scope: ProjectScope,
): Promise<TableDef | undefined> {
  const recordPack = await readRecordPack(store, record, scope);
  return findTable(recordPack, record.activityCode, record.tableKey);
}
