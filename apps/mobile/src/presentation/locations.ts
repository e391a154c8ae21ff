import type { Location, LocationStatus, PackDefinition } from "@rockhead/api-client";
import { findProfile } from "@rockhead/domain/tables";
import { type DepthUnit, formatDepth, formatDepthValue } from "@rockhead/domain/units";
import type { BadgeProps } from "@rockhead/ui/badge";

import { joinDetails } from "./details";

export const LOCATION_STATUS_BADGES: Record<LocationStatus, BadgeProps> = {
  planned: { label: "Planned", tone: "neutral" },
  active: { label: "Active", tone: "info" },
  complete: { label: "Complete", tone: "success" },
};

/** Falls back to the code of a profile that a later pack version removed. */
export function getActivityName(pack: PackDefinition, activityCode: string): string {
  return findProfile(pack, activityCode)?.name ?? activityCode;
}

/** "6.50 of 10.00 m", or "6.50 m" without a planned depth. */
export function describeDepthProgress(
  loggedDepth: number,
  plannedDepth: number | null,
  depthUnit: DepthUnit,
): string {
  if (plannedDepth === null) return formatDepth(loggedDepth, depthUnit);
  return `${formatDepthValue(loggedDepth, depthUnit)} of ${formatDepth(plannedDepth, depthUnit)}`;
}

/** "CP+RC · Rotary coring". A `type` that only repeats `activityCode` is left out. */
export function describeLocationKind(
  { type, activityCode }: Location,
  pack: PackDefinition,
): string {
  return joinDetails(type !== activityCode && type, getActivityName(pack, activityCode));
}
