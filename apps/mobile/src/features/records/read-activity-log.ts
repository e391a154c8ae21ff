import type { ConfigPack, TableDef } from "@rockhead/api-client";
import type { LocalStore, StoredRecord } from "@rockhead/client-core/storage";
import { countBy } from "@rockhead/domain/collections";
import { getLocationTables } from "@rockhead/domain/records";
import type { LogSource } from "@rockhead/domain/strip-log";
import type { DepthUnit } from "@rockhead/domain/units";

import { type LocationScope, readLocationScope } from "../../queries/scopes";

/** Everything that the Activity log shows. Reading it costs the same in a project of any size. */
export interface ActivityLog extends LocationScope {
  /** In depth order. */
  readonly records: readonly StoredRecord[];
  readonly tables: readonly TableDef[];
  /** Newest first. */
  readonly packVersions: readonly ConfigPack[];
  readonly photoCountsByParentId: Readonly<Record<string, number>>;
  readonly duplicateBarcodeRecordIds: readonly string[];
  readonly loggedDepth: number;
  readonly pendingCount: number;
  readonly hasDuplicateLocId: boolean;
  readonly positionConflictId: string | null;
}

export async function readActivityLog(
  store: LocalStore,
  locationId: string,
): Promise<ActivityLog | null> {
  const scope = await readLocationScope(store, locationId);
  const summary = await store.locations.findLocationSummary(locationId);
  if (!scope || !summary) return null;

  const records = await store.records.listLocationRecords(locationId);
  const duplicateRecords = await store.records.listDuplicateBarcodeRecords(locationId);
  const packVersions = (await store.packs.listPackVersions(scope.project.packId)).reverse();
  const conflicts = await store.conflicts.listRowConflicts(locationId);
  const tableKeys = records.map((record) => record.tableKey);
  return {
    ...scope,
    records,
    tables: getLocationTables(scope.pack, scope.location.activityCode, tableKeys, packVersions),
    packVersions,
    photoCountsByParentId: await countPhotos(store, locationId),
    duplicateBarcodeRecordIds: duplicateRecords.map((record) => record.id),
    loggedDepth: summary.loggedDepth,
    pendingCount: summary.pendingCount,
    hasDuplicateLocId: summary.duplicateCount > 0,
    positionConflictId: conflicts.find((conflict) => conflict.isOpen)?.id ?? null,
  };
}

export function toLogSource(
  { records, pack, packVersions }: ActivityLog,
  depthUnit: DepthUnit,
): LogSource {
  const packsByVersion = new Map(packVersions.map((version) => [version.version, version]));
  return { records, pack, packsByVersion, depthUnit };
}

async function countPhotos(store: LocalStore, locationId: string): Promise<Record<string, number>> {
  const photos = await store.photos.listLocationPhotos(locationId);
  return Object.fromEntries(countBy(photos, ({ parentId }) => parentId));
}
