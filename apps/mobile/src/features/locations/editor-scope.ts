import { listLocationOutlines, type LocationOutline } from "@rockhead/client-core/locations";
import type { LocalStore, StoredLocation } from "@rockhead/client-core/storage";

import { type ProjectScope, readLocationScope, readProjectScope } from "../../queries/scopes";

export interface EditorScope extends ProjectScope {
  /** Null for a new location. */
  readonly location: StoredLocation | null;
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
  const scope = await readLocationScope(store, locationId);
  if (!scope) return null;
  const { projectId, locId } = scope.location;
  const matches = await store.locations.listLocationsByLocId(projectId, locId);
  return {
    ...scope,
    duplicate: matches.find(({ id }) => id !== locationId),
    outlines: await listLocationOutlines(store, projectId),
  };
}
