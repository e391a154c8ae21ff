import type { Location } from "@rockhead/api-client";

import { getPosition, hasCoordinates } from "./location-position";

/** The user-entered fields of `preferred`, with its blank ones taken from `fallback`. */
export function mergeLocationDetails(preferred: Location, fallback: Location): Partial<Location> {
  return {
    ...getPosition(hasCoordinates(preferred) ? preferred : fallback),
    locId: preferred.locId,
    type: preferred.type || fallback.type,
    activityCode: preferred.activityCode,
    status: preferred.status === "planned" ? fallback.status : preferred.status,
    groundLevel: preferred.groundLevel ?? fallback.groundLevel,
    plannedDepth: preferred.plannedDepth ?? fallback.plannedDepth,
    finalDepth: preferred.finalDepth ?? fallback.finalDepth,
  };
}
