import type { Conflict, ConflictSide, Location } from "@rockhead/api-client";
import {
  calculateBearing,
  calculateDistanceM,
  type Coordinates,
  getGeographicPosition,
  getGridPosition,
  RADIANS_PER_DEGREE,
} from "@rockhead/domain/coordinates";
import type { DepthUnit } from "@rockhead/domain/units";

import { joinDetails } from "../../presentation/details";
import {
  formatAccuracy,
  formatDistance,
  POSITION_SOURCE_LABELS,
} from "../../presentation/positions";

export const SIDE_NAMES = ["winner", "loser"] as const;
export const SIDE_LETTERS = { winner: "A", loser: "B" } as const;

type Position = Coordinates & Pick<Location, "gpsAccuracyM" | "positionSource">;

interface Offset {
  readonly eastM: number;
  readonly northM: number;
}

const BLANK_POSITION: Position = {
  lat: null,
  lon: null,
  easting: null,
  northing: null,
  gpsAccuracyM: null,
  positionSource: null,
};

export function getSidePosition({ fields }: ConflictSide): Position {
  return { ...BLANK_POSITION, ...fields };
}

/** From the winner to the loser. Null if the two share no coordinate system. */
export function measureOffset({ winner, loser }: Conflict): Offset | null {
  const positions = [winner, loser].map(getSidePosition);
  const [fromGrid, toGrid] = positions.map(getGridPosition);
  if (fromGrid && toGrid) {
    return {
      eastM: toGrid.easting - fromGrid.easting,
      northM: toGrid.northing - fromGrid.northing,
    };
  }
  const [from, to] = positions.map(getGeographicPosition);
  if (!from || !to) return null;
  const distanceM = calculateDistanceM(from, to);
  const bearing = calculateBearing(from, to) * RADIANS_PER_DEGREE;
  return { eastM: distanceM * Math.sin(bearing), northM: distanceM * Math.cos(bearing) };
}

/** "6.2 m apart" */
export function describeSeparation(conflict: Conflict, depthUnit: DepthUnit): string | null {
  const offset = measureOffset(conflict);
  return offset && `${formatDistance(Math.hypot(offset.eastM, offset.northM), depthUnit)} apart`;
}

/** "GPS · ±3.0 m" */
export function describeSource(
  { positionSource, gpsAccuracyM }: Position,
  depthUnit: DepthUnit,
): string {
  return joinDetails(
    positionSource ? POSITION_SOURCE_LABELS[positionSource] : "Source not recorded",
    gpsAccuracyM !== null && formatAccuracy(gpsAccuracyM, depthUnit),
  );
}
