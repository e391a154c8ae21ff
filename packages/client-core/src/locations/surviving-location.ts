import type { LocalStore, StoredLocation } from "../storage";

/** For a deleted `location`, the one that has its `locId` now, as after a merge. Otherwise itself. */
export async function findSurvivingLocation(
  store: LocalStore,
  location: StoredLocation,
): Promise<StoredLocation> {
  if (!location.deleted) return location;
  const [survivor] = await store.locations.listLocationsByLocId(location.projectId, location.locId);
  return survivor ?? location;
}
