import type { Location, Project } from "@rockhead/api-client";
import { formatInteger } from "@rockhead/domain/numbers";
import { toDateValue } from "@rockhead/domain/records";
import type { Option } from "@rockhead/ui/option-sheet";

import type { Stat } from "../../components/stat-grid";
import { LOCATION_STATUS_BADGES } from "../../presentation/locations";
import type { FileExtension } from "../../services/share-file";

const MAX_NAMED_LOCATION_COUNT = 3;

export const FORMAT_OPTIONS: readonly Option<FileExtension>[] = [
  { value: "ags", label: "AGS4 data", description: "For the client’s database" },
  {
    value: "zip",
    label: "Spreadsheets and photos",
    description: "A ZIP with one CSV for each table",
  },
  { value: "pdf", label: "PDF logs", description: "A4 log sheets, drawn to scale" },
];

export const EXPORT_LABELS: Readonly<Record<FileExtension, string>> = {
  ags: "Export AGS4",
  zip: "Export ZIP",
  pdf: "Export PDF",
};

/** "Only BH2", or "Only BH1, BH2, TP1 and 4 more". */
export function describeChosenLocations(locations: readonly Pick<Location, "locId">[]): string {
  const locIds = locations.map(({ locId }) => locId);
  if (locIds.length === 0) return "Choose the locations below";
  const namedText = `Only ${locIds.slice(0, MAX_NAMED_LOCATION_COUNT).join(", ")}`;
  const unnamedCount = locIds.length - MAX_NAMED_LOCATION_COUNT;
  return unnamedCount > 0 ? `${namedText} and ${unnamedCount} more` : namedText;
}

/** The number of `locations`, then the number in each status. */
export function listStatusCounts(locations: readonly Pick<Location, "status">[]): Stat[] {
  return [
    { label: "Locations", text: formatInteger(locations.length) },
    ...Object.entries(LOCATION_STATUS_BADGES).map(([status, { label }]) => ({
      label,
      text: formatInteger(locations.filter((location) => location.status === status).length),
    })),
  ];
}

/** "P01 BH1 2026-03-02" for one location, and "P01 2026-03-02" for several. */
export function getExportTitle(
  { code }: Project,
  locations: readonly Pick<Location, "locId">[],
  now: Date,
): string {
  const locId = locations.length === 1 ? locations[0]?.locId : undefined;
  return [code, locId, toDateValue("date", now)].filter(Boolean).join(" ");
}
