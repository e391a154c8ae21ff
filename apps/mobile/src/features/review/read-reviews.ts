import type { ConfigPack, Location, LogRecord } from "@rockhead/api-client";
import type { LocalStore, StoredLocation } from "@rockhead/client-core/storage";
import { groupBy } from "@rockhead/domain/collections";
import {
  type LocationReview,
  outlineRecordsReview,
  type ReviewIssue,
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
  readonly review: LocationReview<ReviewIssue>;
  readonly records: readonly LogRecord[];
  readonly positionConflictId: string | undefined;
}

/**
 * Checks only the locations that have changed since they were last checked on this device. Another
 * `appVersion` may have other built-in checks, so its results are not reused.
 */
export async function readProjectReview(
  store: LocalStore,
  projectId: string,
  appVersion: string | undefined,
): Promise<ProjectReview | null> {
  const projectScope = await readProjectScope(store, projectId);
  if (!projectScope) return null;
  // The unit affects only messages, which an outline omits.
  const scope = await readReviewScope(store, projectScope, "m");
  const locations = await store.locations.listLocations(projectId);
  const uncheckedCount = await checkStaleLocations(store, scope, locations, appVersion);
  const reviews = await reviewCheckedLocations(store, projectId, locations);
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

/** Resolves to the number of `locations` whose outline is still missing or out of date. */
async function checkStaleLocations(
  store: LocalStore,
  scope: ReviewScope,
  locations: readonly Location[],
  appVersion: string | undefined,
): Promise<number> {
  const { project, pack, packsByVersion } = scope;
  const getInputKey = ({ plannedDepth }: Location): string =>
    [appVersion, pack.id, pack.version, packsByVersion.size, plannedDepth].join("/");
  const outlines = await store.review.getOutlines(project.id);
  const staleLocations = locations.filter(
    (location) => outlines.get(location.id)?.inputKey !== getInputKey(location),
  );
  const isFirstRead = staleLocations.length === locations.length;
  const batch = staleLocations.slice(0, MAX_CHECKS_PER_READ[isFirstRead ? "first" : "later"]);
  await store.review.updateOutlines(batch, (location, records) => ({
    inputKey: getInputKey(location),
    outline: outlineRecordsReview(reviewRecords({ ...scope, location, records })),
  }));
  return staleLocations.length - batch.length;
}

async function reviewCheckedLocations(
  store: LocalStore,
  projectId: string,
  locations: readonly StoredLocation[],
): Promise<LocationReview[]> {
  const outlines = await store.review.getOutlines(projectId);
  const editedIds = new Set(await store.review.listLocationIdsWithUnreviewedEdits(projectId));
  const duplicateSamplesByLocationId = groupBy(
    await store.review.listDuplicateSamples(projectId),
    ({ locationId }) => locationId,
  );
  const duplicateLocations = new Set(findDuplicateLocIds(locations).flat());
  return locations.flatMap((location) => {
    const outline = outlines.get(location.id)?.outline;
    if (!outline) return [];
    return reviewLocation({
      location,
      recordsReview: outline,
      duplicateSamples: duplicateSamplesByLocationId.get(location.id) ?? [],
      hasDuplicateLocId: duplicateLocations.has(location),
      hasPositionConflict: location.syncState === "conflict",
      hasUnreviewedEdit: editedIds.has(location.id),
    });
  });
}
