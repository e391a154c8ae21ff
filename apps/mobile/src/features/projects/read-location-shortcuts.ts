import type { LocationStatus } from "@rockhead/api-client";
import type { LocalStore, LocationSummary } from "@rockhead/client-core/storage";

const MAX_SHORTCUT_COUNT = 5;
const STATUS_ORDER: readonly LocationStatus[] = ["active", "planned", "complete"];

/** The locations that a crew is most likely to open next. */
export async function readLocationShortcuts(
  store: LocalStore,
  projectId: string,
): Promise<LocationSummary[]> {
  const summaries: LocationSummary[] = [];
  for (const status of STATUS_ORDER) {
    const limit = MAX_SHORTCUT_COUNT - summaries.length;
    if (limit === 0) break;
    summaries.push(...(await store.locations.listLocationSummaries(projectId, { status, limit })));
  }
  return summaries;
}
