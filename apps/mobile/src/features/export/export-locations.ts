import type { Location } from "@rockhead/api-client";
import type { LocalStore } from "@rockhead/client-core/storage";

/**
 * The locations of `locationIds`, or else all. The server clears a review mark when it receives a
 * later edit, so a mark that an unsent edit has outdated is cleared here.
 */
export async function listExportLocations(
  store: LocalStore,
  projectId: string,
  locationIds: readonly string[] | null,
): Promise<Location[]> {
  const chosenIds = locationIds && new Set(locationIds);
  const editedIds = new Set(await store.review.listLocationIdsWithUnreviewedEdits(projectId));
  return (await store.locations.listLocations(projectId))
    .filter(({ id }) => chosenIds?.has(id) ?? true)
    .map((location) =>
      editedIds.has(location.id) ? { ...location, reviewedAt: null, reviewedBy: null } : location,
    );
}
