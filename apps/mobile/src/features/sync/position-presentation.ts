import type { Conflict, ConflictSide } from "@rockhead/api-client";
import {
  calculateBearing,
  calculateDistanceM,
  getGeographicPosition,
  getGridPosition,
  RADIANS_PER_DEGREE,
} from "@rockhead/domain/coordinates";
import { BLANK_POSITION, type LocationPosition } from "@rockhead/domain/locations";
import { formatNumber } from "@rockhead/domain/numbers";

import { joinDetails } from "../../presentation/details";
import { formatAccuracy, formatDistance } from "../../presentation/distances";
import { POSITION_SOURCE_LABELS } from "../../presentation/positions";

export const SIDE_NAMES = ["winner", "loser"] as const;
export const SIDE_LETTERS = { winner: "A", loser: "B" } as const;

/** Below this, a separation is given to 0.1 m so that it can be compared with the accuracies. */
const MAX_PRECISE_SEPARATION_M = 100;

interface Offset {
  readonly eastM: number;
  readonly northM: number;
}

export function getSidePosition({ fields }: ConflictSide): LocationPosition {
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
export function describeSeparation(conflict: Conflict): string | null {
  const offset = measureOffset(conflict);
  if (!offset) return null;
  const metres = Math.hypot(offset.eastM, offset.northM);
  const isPrecise = metres < MAX_PRECISE_SEPARATION_M;
  return isPrecise ? `${formatNumber(metres, 1)} m apart` : `${formatDistance(metres)} apart`;
}

/** "GPS · ±3.0 m" */
export function describeSource({ positionSource, gpsAccuracyM }: LocationPosition): string {
  return joinDetails(
    positionSource ? POSITION_SOURCE_LABELS[positionSource] : "Source not recorded",
    gpsAccuracyM !== null && formatAccuracy(gpsAccuracyM),
  );
}
