import type { LocationSummary } from "@rockhead/client-core/storage";
import type { UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";

import type { ProjectScope } from "../../queries/scopes";
import { useLocalQuery } from "../../queries/use-local-query";
import {
  buildFilterMenus,
  type LocationFilterMenu,
  type LocationFilters,
} from "./location-filters";

const PAGE_SIZE = 24;

export interface LocationListController {
  readonly summariesQuery: UseQueryResult<LocationSummary[]>;
  readonly filters: LocationFilters;
  readonly filterMenus: readonly LocationFilterMenu[];
  readonly updateFilters: (changes: LocationFilters) => void;
  readonly clearFilters: () => void;
  /** `filters.searchText` is undefined while the search field is closed. */
  readonly toggleSearch: () => void;
  readonly loadNextPage: () => void;
}

export function useLocationListController({ project, pack }: ProjectScope): LocationListController {
  const [filters, setFilters] = useState<LocationFilters>({});
  const [limit, setLimit] = useState(PAGE_SIZE);
  const countsQuery = useLocalQuery(["locationCounts", project.id], (store) =>
    store.locations.listLocationCounts(project.id),
  );
  const summariesQuery = useLocalQuery(
    ["locationSummaries", project.id, filters, limit],
    (store) => store.locations.listLocationSummaries(project.id, { ...filters, limit }),
    { keepsPreviousData: true },
  );

  function replaceFilters(nextFilters: LocationFilters): void {
    setFilters(nextFilters);
    setLimit(PAGE_SIZE);
  }

  return {
    summariesQuery,
    filters,
    filterMenus: buildFilterMenus(countsQuery.data ?? [], pack),
    updateFilters: (changes) => replaceFilters({ ...filters, ...changes }),
    clearFilters: () => replaceFilters({}),
    toggleSearch: () =>
      replaceFilters({ ...filters, searchText: filters.searchText === undefined ? "" : undefined }),
    loadNextPage() {
      if (summariesQuery.data?.length === limit) setLimit(limit + PAGE_SIZE);
    },
  };
}
