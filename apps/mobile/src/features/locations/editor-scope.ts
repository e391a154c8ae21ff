import {
  findSurvivingLocation,
  listLocationOutlines,
  type LocationOutline,
} from "@rockhead/client-core/locations";
import type { LocalStore, StoredLocation } from "@rockhead/client-core/storage";

import { type ProjectScope, readProjectScope } from "../../queries/scopes";

export interface EditorScope extends ProjectScope {
  /** Null for a new location. It can be deleted. */
  readonly location: StoredLocation | null;
  /** The requested location is deleted, and `location` is the remaining one with its ID. */
  readonly isMerged?: boolean;
  /** Another location with the same ID, which arrived by sync. */
  readonly duplicate?: StoredLocation;
  readonly outlines: readonly LocationOutline[];
}

export async function readNewLocationScope(
  store: LocalStore,
  projectId: string,
): Promise<EditorScope | null> {
  const scope = await readProjectScope(store, projectId);
  if (!scope) return null;
  return { ...scope, location: null, outlines: await listLocationOutlines(store, projectId) };
}

export async function readStoredLocationScope(
  store: LocalStore,
  locationId: string,
): Promise<EditorScope | null> {
  const requestedLocation = await store.locations.findLocation(locationId);
  if (!requestedLocation) return null;
  const { projectId, locId } = requestedLocation;
  const scope = await readProjectScope(store, projectId);
  if (!scope) return null;
  const location = await findSurvivingLocation(store, requestedLocation);
  const matches = await store.locations.listLocationsByLocId(projectId, locId);
  return {
    ...scope,
    location,
    isMerged: location.id !== locationId,
    duplicate: matches.find(({ id }) => id !== location.id),
    outlines: await listLocationOutlines(store, projectId),
  };
}
