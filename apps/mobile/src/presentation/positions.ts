import type { PositionSource } from "@rockhead/api-client";
import { type Coordinates, DEGREE_DECIMALS, formatLatLon } from "@rockhead/domain/coordinates";
import { formatNumber } from "@rockhead/domain/numbers";

export const POSITION_SOURCE_LABELS: Record<PositionSource, string> = {
  planned: "Planned",
  gps: "GPS",
  manual: "Typed in",
  survey: "Surveyed",
};

/** "E 451200.50, N 206300.00", or else "51.752000, -1.257700". */
export function formatCoordinates({ lat, lon, easting, northing }: Coordinates): string {
  if (easting !== null && northing !== null) {
    return `E ${formatGridCoordinate(easting)}, N ${formatGridCoordinate(northing)}`;
  }
  return lat === null || lon === null ? "No position" : formatLatLon(lat, lon);
}

export function formatDegrees(degrees: number): string {
  return `${formatNumber(degrees, DEGREE_DECIMALS)}°`;
}

/** A grid is in metres, whatever the units setting. */
export function formatGridCoordinate(metres: number): string {
  return formatNumber(metres, 2);
}
