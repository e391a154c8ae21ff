import type { LocalStore, StoredLocation } from "@rockhead/client-core/storage";

const KEY_PREFIX = "location/";

export function getLocationDraftKey(locationId: string): string {
  return KEY_PREFIX + locationId;
}

/** The project's deleted locations, merged ones included, whose editor has an unsaved draft. */
export async function listDeletedLocationsWithDrafts(
  store: LocalStore,
  projectId: string,
): Promise<StoredLocation[]> {
  const locations: StoredLocation[] = [];
  for (const key of await store.drafts.listDraftKeys(KEY_PREFIX)) {
    const location = await store.locations.findLocation(key.slice(KEY_PREFIX.length));
    if (location?.deleted && location.projectId === projectId) locations.push(location);
  }
  return locations;
}
