import type { Location } from "@rockhead/api-client";

import { findMostFrequentPrefix, getNextId } from "../numbers";

const BOREHOLE_PREFIX = "BH";
const PREFIX_BY_ACTIVITY_CODE = new Map([
  ["TP", "TP"],
  ["IP", "IP"],
  ["WLS", "WS"],
]);

/** The form in which IDs are compared: case and outer spaces are ignored. */
export function normalizeLocId(locId: string): string {
  return locId.trim().toUpperCase();
}

/** An unused ID that continues the series which the project's `locations` use for `activityCode`. */
export function suggestNextLocId(
  locations: readonly Pick<Location, "locId" | "activityCode">[],
  activityCode: string,
): string {
  const allIds = locations.map((location) => location.locId);
  const activityIds = locations
    .filter((location) => location.activityCode === activityCode)
    .map((location) => location.locId);
  const defaultPrefix = PREFIX_BY_ACTIVITY_CODE.get(activityCode) ?? BOREHOLE_PREFIX;
  return getNextId(allIds, findMostFrequentPrefix(activityIds) ?? defaultPrefix);
}
