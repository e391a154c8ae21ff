import type { LocationOutline } from "@rockhead/client-core/locations";
import {
  calculateBearing,
  calculateDistanceM,
  type Coordinates,
  type GeographicPosition,
  getGeographicPosition,
  getGridPosition,
  type GpsFix,
} from "@rockhead/domain/coordinates";
import { formatCount } from "@rockhead/domain/numbers";

import { joinDetails } from "../../presentation/details";
import { formatDistance } from "../../presentation/distances";

const COMPASS_POINTS = ["N", "NE", "E", "SE", "S", "SW", "W", "NW"];

/** "18 locations · 1 not on the map" */
export function describeCoverage(locationCount: number, pinCount: number): string {
  return joinDetails(
    formatCount(locationCount, "location"),
    pinCount < locationCount && `${locationCount - pinCount} not on the map`,
  );
}

/** "120 m NE" or "No position". Undefined when the distance is unknown. */
export function describeRelativePosition(
  coordinates: Coordinates,
  fix: GpsFix | null,
): string | undefined {
  const position = getGeographicPosition(coordinates);
  if (!position && !getGridPosition(coordinates)) return "No position";
  if (!position || !fix) return undefined;
  const distanceM = calculateDistanceM(fix, position);
  // Within the fix's own error, a direction means nothing.
  if (distanceM <= fix.accuracyM) return `Within ${formatDistance(Math.ceil(fix.accuracyM))}`;
  const pointIndex = Math.round((calculateBearing(fix, position) / 360) * COMPASS_POINTS.length);
  return `${formatDistance(distanceM)} ${COMPASS_POINTS[pointIndex % COMPASS_POINTS.length]}`;
}

/** Locations at an unknown distance come last, in their given order. */
export function sortByDistance(
  locations: readonly LocationOutline[],
  origin: GeographicPosition,
): LocationOutline[] {
  return locations
    .map((location) => {
      const position = getGeographicPosition(location);
      return {
        location,
        distanceM: position ? calculateDistanceM(origin, position) : Number.MAX_VALUE,
      };
    })
    .sort((left, right) => left.distanceM - right.distanceM)
    .map(({ location }) => location);
}
