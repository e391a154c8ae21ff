import type { Location } from "@rockhead/api-client";
import { getPosition } from "@rockhead/domain/locations";
import { formatNumber } from "@rockhead/domain/numbers";

import { describeDifference } from "./describe-difference";

export interface LocationDifference {
  readonly message: string;
  /** The stored values that the file would replace. */
  readonly storedFields: Partial<Location>;
}

const FIELD_LABELS = [
  ["type", "Type"],
  ["activityCode", "Activity"],
  ["groundLevel", "Ground level"],
  ["plannedDepth", "Planned depth"],
  ["finalDepth", "Final depth"],
] as const;
const AXES = ["easting", "northing", "lat", "lon"] as const;

/**
 * The values of `stored` that `proposed` replaces. Filling a blank is not a difference, and nor is
 * a measured position and level for a location that was only planned.
 */
export function listLocationDifferences(
  stored: Location,
  proposed: Location,
): LocationDifference[] {
  const isReplaced = (key: keyof Location): boolean =>
    stored[key] !== null && stored[key] !== "" && stored[key] !== proposed[key];
  const isPlanSuperseded =
    stored.status === "planned" &&
    stored.positionSource === "planned" &&
    proposed.positionSource !== "planned";

  const differences: LocationDifference[] = FIELD_LABELS.filter(
    ([key]) => isReplaced(key) && !(isPlanSuperseded && key === "groundLevel"),
  ).map(([key, label]) => ({
    message: describeDifference(label, stored[key] ?? undefined, proposed[key] ?? undefined),
    storedFields: { [key]: stored[key] },
  }));
  if (isPlanSuperseded || !AXES.some(isReplaced)) return differences;
  const message = describeDifference("Position", formatPosition(stored), formatPosition(proposed));
  return [{ message, storedFields: getPosition(stored) }, ...differences];
}

function formatPosition({ easting, northing, lat, lon }: Location): string {
  return ((easting ?? northing) === null ? [lat, lon] : [easting, northing])
    .map((coordinate) => (coordinate === null ? "-" : formatNumber(coordinate)))
    .join(", ");
}
