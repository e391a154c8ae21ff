import { filterReviews, type LocationReview, type ReviewFilters } from "@rockhead/domain/review";
import type { UseQueryResult } from "@tanstack/react-query";
import Constants from "expo-constants";
import { router, useIsFocused } from "expo-router";
import { useEffect, useState } from "react";

import { useHasDetailPane, useSelectedId } from "../../components/list-detail";
import { useLocalQuery } from "../../queries/use-local-query";
import { type ProjectReview, readProjectReview } from "./read-reviews";
import { buildFilterMenus, type ReviewFilterMenu } from "./review-presentation";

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
  const isFocused = useIsFocused();
  const query = useLocalQuery(["projectReview", projectId], (store) =>
    readProjectReview(store, projectId, Constants.expoConfig?.version),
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
  const matches = filterReviews(reviews, filters);
  const [selectedLocationId, selectLocation] = useSelectedId(
    matches.map(({ location }) => location.id),
  );

  return {
    matches,
    filters,
    filterMenus: buildFilterMenus(reviews, project, filters),
    updateFilters: (changes) => setFilters({ ...filters, ...changes }),
    clearFilters: () => setFilters({}),
    selectedLocationId,
    openLocation(locationId) {
      if (hasDetailPane) selectLocation(locationId);
      else router.push(`/locations/${locationId}/review`);
    },
  };
}
