import type { Location, PackDefinition } from "@rockhead/api-client";
import { calculateSeparationM } from "@rockhead/domain/coordinates";
import { type DepthUnit, formatDepth } from "@rockhead/domain/units";

import { joinDetails } from "../../presentation/details";
import { formatAccuracy, formatDistance } from "../../presentation/distances";
import { describeLocationKind, LOCATION_STATUS_BADGES } from "../../presentation/locations";
import { formatCoordinates, POSITION_SOURCE_LABELS } from "../../presentation/positions";
import { NUMBER_FIELDS } from "./number-fields";

/** Two acceptable GPS positions of one hole can differ by this much. */
const MAX_SAME_HOLE_SEPARATION_M = 20;
const LENGTH_KEYS = ["plannedDepth", "finalDepth", "groundLevel"] as const;

/** The fields that a merge chooses between, one group a line. */
export function summarizeDetails(
  location: Location,
  pack: PackDefinition,
  depthUnit: DepthUnit,
): string {
  const lengthLines = LENGTH_KEYS.flatMap((key) => {
    const length = location[key];
    return length === null ? [] : `${NUMBER_FIELDS[key].label} ${formatDepth(length, depthUnit)}`;
  });
  return [
    joinDetails(
      describeLocationKind(location, pack),
      LOCATION_STATUS_BADGES[location.status].label,
    ),
    describePosition(location),
    ...lengthLines,
  ].join("\n");
}

export function describeLargeSeparation(left: Location, right: Location): string | undefined {
  const separationM = calculateSeparationM(left, right) ?? 0;
  if (separationM <= MAX_SAME_HOLE_SEPARATION_M) return undefined;
  return `They are ${formatDistance(separationM)} apart, so they may be different holes.`;
}

function describePosition(location: Location): string {
  const { positionSource, gpsAccuracyM } = location;
  return joinDetails(
    formatCoordinates(location),
    positionSource && POSITION_SOURCE_LABELS[positionSource],
    gpsAccuracyM !== null && formatAccuracy(gpsAccuracyM),
  );
}
