import type { Location, LogRecord } from "@rockhead/api-client";
import { convertToGeographic } from "@rockhead/domain/coordinates";
import { createLocation } from "@rockhead/domain/locations";
import { subWeeks } from "date-fns/subWeeks";
import { v5 as createNameBasedUuid } from "uuid";

import { buildRecords, type SeedContext } from "./build-records";
import { buildLocationEntries } from "./entries/location-entries";
import { scheduleEntries } from "./entries/shifts";
import { getHoleDepth } from "./entries/strata";
import type { LocationSpec } from "./project-spec";
import { varyNumber } from "./variation";

interface SeedRows {
  readonly locations: Location[];
  readonly records: LogRecord[];
}

const PLANNING_WEEKS_AGO = 3;
const TYPICAL_GPS_ACCURACY_M = 3.2;

/** The rows of one seed project. The same `context` always gives the same rows. */
export function buildProjectRows(context: SeedContext): SeedRows {
  const rows: SeedRows = { locations: [], records: [] };
  for (const [index, locationSpec] of context.spec.locations.entries()) {
    const entries = scheduleEntries(
      locationSpec,
      buildLocationEntries(locationSpec, index, context.pack),
      context.now,
    );
    const updatedAt = entries.at(-1)?.createdAt ?? subWeeks(context.now, PLANNING_WEEKS_AGO);
    const location = buildLocation(context, locationSpec, updatedAt.toISOString());
    rows.locations.push(location);
    rows.records.push(...buildRecords(context, location, entries));
  }
  return rows;
}

function buildLocation(
  { spec, projectId, userIds }: SeedContext,
  locationSpec: LocationSpec,
  updatedAt: string,
): Location {
  const { locId, activityCode, status, plannedDepth, isReviewed } = locationSpec;
  return createLocation({
    id: createNameBasedUuid(locId, projectId),
    projectId,
    locId,
    type: activityCode,
    activityCode,
    status,
    plannedDepth,
    finalDepth: status === "complete" ? getHoleDepth(locationSpec) : null,
    updatedAt,
    updatedBy: isReviewed || status === "planned" ? userIds.admin : userIds.engineer,
    ...buildPosition(locationSpec, spec.epsgCode),
    ...(isReviewed && { reviewedAt: updatedAt, reviewedBy: userIds.admin }),
  });
}

function buildPosition(
  { locId, status, position }: LocationSpec,
  epsgCode: number,
): Partial<Location> {
  if (!position) return {};
  const [easting, northing, groundLevel] = position;
  const isPlanned = status === "planned";
  return {
    easting,
    northing,
    ...convertToGeographic({ easting, northing }, epsgCode),
    groundLevel: isPlanned ? null : groundLevel,
    positionSource: isPlanned ? "planned" : "gps",
    gpsAccuracyM: isPlanned ? null : varyNumber(TYPICAL_GPS_ACCURACY_M, `${locId}/accuracy`, 1),
  };
}
