import { filterReviews, type LocationReview, type ReviewFilters } from "@rockhead/domain/review";
import type { UseQueryResult } from "@tanstack/react-query";
import { router, useIsFocused } from "expo-router";
import { useEffect, useState } from "react";

import { type ProjectReview, readProjectReview, type ReviewCache } from "./read-reviews";
import { buildFilterMenus, type ReviewFilterMenu } from "./review-presentation";
import { useHasDetailPane } from "../../components/list-detail";
import { useLocalQuery } from "../../queries/use-local-query";
import { useSettings } from "../../services/app-context";

export interface ReviewController {
  readonly matches: readonly LocationReview[];
  readonly filters: ReviewFilters;
  readonly filterMenus: readonly ReviewFilterMenu[];
  readonly updateFilters: (changes: ReviewFilters) => void;
  readonly clearFilters: () => void;
  /** The location in the detail pane. Undefined on a phone. */
  readonly selectedLocationId: string | undefined;
  readonly openLocation: (locationId: string) => void;
}

/** Reads again until every location has been checked. */
export function useProjectReview(projectId: string): UseQueryResult<ProjectReview | null> {
  const { depthUnit } = useSettings();
  const isFocused = useIsFocused();
  const [cache] = useState<ReviewCache>(() => new Map());
  const query = useLocalQuery(["projectReview", projectId, depthUnit], (store) =>
    readProjectReview(store, projectId, depthUnit, cache),
  );
  const { data, dataUpdatedAt, refetch } = query;

  useEffect(() => {
    if (isFocused && data?.uncheckedCount) void refetch({ cancelRefetch: false });
  }, [isFocused, data, dataUpdatedAt, refetch]);
  return query;
}

export function useReviewController({ project, reviews }: ProjectReview): ReviewController {
  const hasDetailPane = useHasDetailPane();
  const [filters, setFilters] = useState<ReviewFilters>({});
  const [requestedId, setRequestedId] = useState<string>();
  const matches = filterReviews(reviews, filters);
  const selectedId = (matches.find(({ location }) => location.id === requestedId) ?? matches[0])
    ?.location.id;
  // Stored, so that a sync which reorders the list cannot change the location that is being marked.
  if (selectedId !== requestedId) setRequestedId(selectedId);

  return {
    matches,
    filters,
    filterMenus: buildFilterMenus(reviews, project, filters),
    updateFilters: (changes) => setFilters({ ...filters, ...changes }),
    clearFilters: () => setFilters({}),
    selectedLocationId: hasDetailPane ? selectedId : undefined,
    openLocation(locationId) {
      if (hasDetailPane) setRequestedId(locationId);
      else router.push(`/locations/${locationId}/review`);
    },
  };
}
