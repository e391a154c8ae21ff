import { findSurvivingLocation } from "@rockhead/client-core/locations";
import type { LocalStore, StoredRecord } from "@rockhead/client-core/storage";
import { findProfile, findTable } from "@rockhead/domain/tables";

import { type LocationScope, readProjectScope, readRecordPack } from "../../../queries/scopes";
import type { RecordFormRequest } from "../open-record-form";
import type { FormSource } from "../state/form-types";
import type { RecordDraft } from "./record-draft";

export interface FormScope extends LocationScope, Pick<FormSource, "table" | "storedRecord"> {
  /** The location, the record or the profile's table is gone, so the log does not lead to the form. */
  readonly isOrphaned: boolean;
}

/**
 * An existing record or a draft opens in the pack version that it was created with. A deleted
 * location or record opens only with a `draft`.
 */
export async function readFormScope(
  store: LocalStore,
  { locationId, tableKey, recordId }: RecordFormRequest,
  draft: RecordDraft | undefined,
): Promise<FormScope | null> {
  const record = recordId ? await store.records.findRecord(recordId) : null;
  if (recordId && !record) return null;
  const location = await store.locations.findLocation(record?.locationId ?? locationId);
  if (!location || (!draft && (location.deleted || record?.deleted))) return null;
  const projectScope = await readProjectScope(store, location.projectId);
  if (!projectScope) return null;

  const scope = { ...projectScope, location };
  return record
    ? readStoredRecordScope(store, scope, record)
    : readNewRecordScope(store, scope, tableKey, draft);
}

async function readStoredRecordScope(
  store: LocalStore,
  scope: LocationScope,
  storedRecord: StoredRecord,
): Promise<FormScope | null> {
  const pack = await readRecordPack(store, storedRecord, scope);
  const table = findTable(pack, storedRecord.activityCode, storedRecord.tableKey);
  const isOrphaned = storedRecord.deleted || scope.location.deleted;
  return table ? { ...scope, pack, table, storedRecord, isOrphaned } : null;
}

async function readNewRecordScope(
  store: LocalStore,
  scope: LocationScope,
  tableKey: string,
  draft: RecordDraft | undefined,
): Promise<FormScope | null> {
  const { project, location } = scope;
  const packVersion = draft?.packVersion ?? project.packVersion;
  const activityCode = draft?.activityCode ?? location.activityCode;
  const pack = draft ? await store.packs.findPack(project.packId, packVersion) : scope.pack;
  const table = pack && findTable(pack, activityCode, tableKey);
  if (!table) return null;

  const profileTables = findProfile(scope.pack, location.activityCode)?.tables ?? [];
  return {
    pack,
    table,
    project: { ...project, packVersion },
    location: { ...(await findSurvivingLocation(store, location)), activityCode },
    isOrphaned: location.deleted || !profileTables.some(({ key }) => key === tableKey),
  };
}
