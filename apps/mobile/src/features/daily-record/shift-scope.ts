import type { ConfigPack, LogRecord } from "@rockhead/api-client";
import type { LocalStore } from "@rockhead/client-core/storage";
import { listShifts } from "@rockhead/domain/shifts";

import { type LocationScope, readLocationScope } from "../../queries/scopes";

export interface ShiftScope extends LocationScope {
  readonly records: readonly LogRecord[];
  /** Newest first. */
  readonly shifts: readonly LogRecord[];
  readonly packVersions: readonly ConfigPack[];
}

export async function readShiftScope(
  store: LocalStore,
  locationId: string,
): Promise<ShiftScope | null> {
  const scope = await readLocationScope(store, locationId);
  if (!scope) return null;
  const records = await store.records.listLocationRecords(locationId);
  const packVersions = await store.packs.listPackVersions(scope.project.packId);
  return { ...scope, records, shifts: listShifts(records), packVersions };
}
