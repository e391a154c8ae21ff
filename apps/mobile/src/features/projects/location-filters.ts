import type { PackDefinition } from "@rockhead/api-client";
import type { LocationCount, LocationQuery } from "@rockhead/client-core/storage";
import { formatCount } from "@rockhead/domain/numbers";
import type { Option } from "@rockhead/ui/option-sheet";

import type { FilterMenu } from "../../components/filter-chips";
import { getActivityName, LOCATION_STATUS_BADGES } from "../../presentation/locations";

type FilterKey = "status" | "type" | "activityCode";

export type LocationFilters = Pick<LocationQuery, FilterKey | "searchText">;

export type LocationFilterMenu = FilterMenu<FilterKey>;

/** Offers only the values that some location has, in alphabetical order. */
export function buildFilterMenus(
  counts: readonly LocationCount[],
  pack: PackDefinition,
): LocationFilterMenu[] {
  return [
    {
      key: "status",
      label: "Status",
      options: listOptions(counts, "status", (status) => LOCATION_STATUS_BADGES[status].label),
    },
    { key: "type", label: "Type", options: listOptions(counts, "type", (type) => type) },
    {
      key: "activityCode",
      label: "Activity",
      options: listOptions(counts, "activityCode", (code) => getActivityName(pack, code)),
    },
  ];
}

function listOptions<Key extends FilterKey>(
  counts: readonly LocationCount[],
  key: Key,
  getLabel: (value: LocationCount[Key]) => string,
): Option[] {
  const totals = new Map<LocationCount[Key], number>();
  for (const count of counts) {
    if (count[key] !== "")
      totals.set(count[key], (totals.get(count[key]) ?? 0) + count.locationCount);
  }
  const options = [...totals].map(([value, total]) => ({
    value,
    label: getLabel(value),
    description: formatCount(total, "location"),
  }));
  return options.sort((left, right) => left.label.localeCompare(right.label));
}
