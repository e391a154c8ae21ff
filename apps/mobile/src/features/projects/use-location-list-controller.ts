import type { LocationSummary } from "@rockhead/client-core/storage";
import { useState } from "react";

import type { ProjectScope } from "../../queries/scopes";
import { useLocalQuery } from "../../queries/use-local-query";
import { useWindowedQuery, type WindowedQuery } from "../../queries/use-windowed-query";
import {
  buildFilterMenus,
  type LocationFilterMenu,
  type LocationFilters,
} from "./location-filters";

export interface LocationListController {
  readonly summaries: WindowedQuery<LocationSummary>;
  readonly filters: LocationFilters;
  readonly filterMenus: readonly LocationFilterMenu[];
  readonly updateFilters: (changes: LocationFilters) => void;
  readonly clearFilters: () => void;
  /** `filters.searchText` is undefined while the search field is closed. */
  readonly toggleSearch: () => void;
}

export function useLocationListController({ project, pack }: ProjectScope): LocationListController {
  const [filters, setFilters] = useState<LocationFilters>({});
  const countsQuery = useLocalQuery(["locationCounts", project.id], (store) =>
    store.locations.listLocationCounts(project.id),
  );
  const summaries = useWindowedQuery<LocationSummary>({
    key: ["locationSummaries", project.id, filters],
    getRowId: ({ location }) => location.id,
    readRows: (store, range) =>
      store.locations.listLocationSummaries(project.id, { ...filters, ...range }),
  });

  function replaceFilters(nextFilters: LocationFilters): void {
    setFilters(nextFilters);
    summaries.resetWindow();
  }

  return {
    summaries,
    filters,
    filterMenus: buildFilterMenus(countsQuery.data ?? [], pack),
    updateFilters: (changes) => replaceFilters({ ...filters, ...changes }),
    clearFilters: () => replaceFilters({}),
    toggleSearch: () =>
      replaceFilters({ ...filters, searchText: filters.searchText === undefined ? "" : undefined }),
  };
}
