import type { ConfigPack, Location, LogRecord } from "@rockhead/api-client";
import type { LocalStore, StoredLocation } from "@rockhead/client-core/storage";
import {
  type LocationReview,
  type RecordsReview,
  reviewLocation,
  reviewRecords,
  sortByLatestRecord,
} from "@rockhead/domain/review";
import type { DepthUnit } from "@rockhead/domain/units";
import { findDuplicateLocIds } from "@rockhead/domain/validation";

import { type ProjectScope, readLocationScope, readProjectScope } from "../../queries/scopes";

/** These bound one read, so that a large project shows its first rows while the rest are checked. */
export const MAX_CHECKS_PER_READ = { first: 20, later: 200 };

interface ReviewScope extends ProjectScope {
  readonly projectCode: string;
  readonly packsByVersion: ReadonlyMap<number, ConfigPack>;
  readonly depthUnit: DepthUnit;
}

export interface ProjectReview extends ProjectScope {
  readonly reviews: readonly LocationReview[];
  /** The locations that need another read. */
  readonly uncheckedCount: number;
}

export interface ScopedReview extends ReviewScope {
  readonly review: LocationReview;
  readonly records: readonly LogRecord[];
  readonly positionConflictId: string | undefined;
}

/** By location id. An entry is valid while its location has the same `inputKey`. */
type ReviewCache = Map<
  string,
  { readonly inputKey: string; readonly recordsReview: RecordsReview }
>;

/** Lives as long as the store's record revisions do, so reopening Review checks nothing twice. */
const cachesByStore = new WeakMap<LocalStore, ReviewCache>();

/** Checks only the records of locations that have changed since the last read. */
export async function readProjectReview(
  store: LocalStore,
  projectId: string,
  depthUnit: DepthUnit,
): Promise<ProjectReview | null> {
  const projectScope = await readProjectScope(store, projectId);
  if (!projectScope) return null;
  const scope = await readReviewScope(store, projectScope, depthUnit);
  const locations = await store.locations.listLocations(projectId);
  const cache: ReviewCache = cachesByStore.get(store) ?? new Map();
  cachesByStore.set(store, cache);
  const uncheckedCount = await refreshCache(store, scope, locations, cache);
  const reviews = await reviewCachedLocations(store, projectId, locations, cache);
  return { ...projectScope, reviews: sortByLatestRecord(reviews), uncheckedCount };
}

export async function readLocationReview(
  store: LocalStore,
  locationId: string,
  depthUnit: DepthUnit,
): Promise<ScopedReview | null> {
  const locationScope = await readLocationScope(store, locationId);
  if (!locationScope) return null;
  const { project, location } = locationScope;
  const scope = await readReviewScope(store, locationScope, depthUnit);
  const editedIds = await store.review.listLocationIdsWithUnreviewedEdits(project.id);
  const conflicts = await store.conflicts.listRowConflicts(locationId);
  const records = await store.records.listLocationRecords(locationId);
  const review = reviewLocation({
    location,
    recordsReview: reviewRecords({ ...scope, location, records }),
    duplicateSamples: await store.records.listDuplicateBarcodeRecords(locationId),
    hasDuplicateLocId:
      (await store.locations.listLocationsByLocId(project.id, location.locId)).length > 1,
    hasPositionConflict: location.syncState === "conflict",
    hasUnreviewedEdit: editedIds.includes(locationId),
  });
  return {
    ...scope,
    review,
    records,
    positionConflictId: conflicts.find(({ isOpen }) => isOpen)?.id,
  };
}

async function readReviewScope(
  store: LocalStore,
  { project, pack }: ProjectScope,
  depthUnit: DepthUnit,
): Promise<ReviewScope> {
  const versions = await store.packs.listPackVersions(project.packId);
  return {
    project,
    pack,
    depthUnit,
    projectCode: project.code,
    packsByVersion: new Map(versions.map((version) => [version.version, version])),
  };
}

/** Resolves to the number of locations whose entry is still missing or out of date. */
async function refreshCache(
  store: LocalStore,
  scope: ReviewScope,
  locations: readonly Location[],
  cache: ReviewCache,
): Promise<number> {
  // Read before the records, so that a write in between leaves the entry out of date.
  const revisions = await store.review.getRecordRevisions();
  const getInputKey = ({ id, plannedDepth }: Location): string =>
    [revisions.get(id), plannedDepth, scope.pack.version, scope.depthUnit].join("/");
  const staleLocations = locations.filter(
    (location) => cache.get(location.id)?.inputKey !== getInputKey(location),
  );
  const isFirstRead = !locations.some(({ id }) => cache.has(id));
  const batch = staleLocations.slice(0, MAX_CHECKS_PER_READ[isFirstRead ? "first" : "later"]);

  for (const location of batch) {
    const records = await store.records.listLocationRecords(location.id);
    const recordsReview = reviewRecords({ ...scope, location, records });
    cache.set(location.id, { inputKey: getInputKey(location), recordsReview });
  }
  return staleLocations.length - batch.length;
}

async function reviewCachedLocations(
  store: LocalStore,
  projectId: string,
  locations: readonly StoredLocation[],
  cache: ReviewCache,
): Promise<LocationReview[]> {
  const editedIds = new Set(await store.review.listLocationIdsWithUnreviewedEdits(projectId));
  const duplicateSamples = await store.review.listDuplicateSamples(projectId);
  const duplicateLocations = new Set(findDuplicateLocIds(locations).flat());

  return locations.flatMap((location) => {
    const entry = cache.get(location.id);
    if (!entry) return [];
    return reviewLocation({
      location,
      recordsReview: entry.recordsReview,
      duplicateSamples: duplicateSamples.filter(({ locationId }) => locationId === location.id),
      hasDuplicateLocId: duplicateLocations.has(location),
      hasPositionConflict: location.syncState === "conflict",
      hasUnreviewedEdit: editedIds.has(location.id),
    });
  });
}
