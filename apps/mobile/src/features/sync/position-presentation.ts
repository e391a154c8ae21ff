import type { Conflict, ConflictSide, Location } from "@rockhead/api-client";
import { calculateDistanceM, normalizeLongitude } from "@rockhead/domain/coordinates";
import type { DepthUnit } from "@rockhead/domain/units";

import { joinDetails } from "../../presentation/details";
import {
  type Coordinates,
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
  const [from, to] = [getSidePosition(winner), getSidePosition(loser)];
  if (
    from.easting !== null &&
    from.northing !== null &&
    to.easting !== null &&
    to.northing !== null
  ) {
    return { eastM: to.easting - from.easting, northM: to.northing - from.northing };
  }
  if (from.lat === null || from.lon === null || to.lat === null || to.lon === null) return null;
  const origin = { lat: from.lat, lon: from.lon };
  return {
    eastM:
      Math.sign(normalizeLongitude(to.lon - from.lon)) *
      calculateDistanceM(origin, { ...origin, lon: to.lon }),
    northM: Math.sign(to.lat - from.lat) * calculateDistanceM(origin, { ...origin, lat: to.lat }),
  };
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
