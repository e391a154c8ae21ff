import type { Location, LocationStatus } from "@rockhead/api-client";
import { normalizeLocId } from "@rockhead/domain/locations";

import type { SqlExecutor, SqlValue } from "../../database";
import { queryStoredRows } from "../row-tables";
import type { StoredLocation } from "../row-types";
import { createSortKey } from "../sort-key";
import type { StoreContext } from "../store-context";
import { type LocationSummary, summarizeLocations } from "./location-summary";
import { queryNearestLocations } from "./nearest-locations";

export interface LocationQuery {
  /** Matches any part of `locId`, ignoring case. */
  readonly searchText?: string;
  readonly status?: LocationStatus | null;
  readonly type?: string | null;
  readonly activityCode?: string | null;
  /** Every match is returned when omitted. */
  readonly limit?: number;
}

/** The number of locations that have one combination of the filterable fields. */
export interface LocationCount {
  readonly status: LocationStatus;
  readonly type: string;
  readonly activityCode: string;
  readonly locationCount: number;
}

/** Lists are in natural order of `locId` and leave out deleted locations. */
export interface LocationRepository {
  /** Also finds a deleted location. */
  findLocation(locationId: string): Promise<StoredLocation | null>;
  findLocationSummary(locationId: string): Promise<LocationSummary | null>;
  listLocations(projectId: string, query?: LocationQuery): Promise<StoredLocation[]>;
  listLocationSummaries(projectId: string, query?: LocationQuery): Promise<LocationSummary[]>;
  /** Ignores case and outer spaces. Two devices can each have created the same `locId`. */
  listLocationsByLocId(projectId: string, locId: string): Promise<StoredLocation[]>;
  /** The other locations that have records in `tableKey`, nearest first. Reads every position in the project. */
  listNearestLocations(
    origin: Location,
    tableKey: string,
    limit: number,
  ): Promise<StoredLocation[]>;
  listLocationCounts(projectId: string): Promise<LocationCount[]>;
}

export function createLocationRepository({ database }: StoreContext): LocationRepository {
  return {
    findLocation: async (locationId) =>
      (await queryStoredRows(database, "location", "WHERE id = ?", [locationId]))[0] ?? null,
    async findLocationSummary(locationId) {
      const locations = await queryStoredRows(database, "location", "WHERE id = ?", [locationId]);
      return (await summarizeLocations(database, locations))[0] ?? null;
    },
    listLocations: (projectId, query) => queryLocations(database, projectId, query),
    listLocationSummaries: async (projectId, query) =>
      summarizeLocations(database, await queryLocations(database, projectId, query)),
    listLocationsByLocId: (projectId, locId) =>
      queryStoredRows(
        database,
        "location",
        "WHERE project_id = ? AND sort_key = ? AND normalized_loc_id = ? AND NOT deleted ORDER BY id",
        [projectId, createSortKey(locId), normalizeLocId(locId)],
      ),
    listNearestLocations: (origin, tableKey, limit) =>
      queryNearestLocations(database, origin, tableKey, limit),
    listLocationCounts: (projectId) =>
      database.queryRows(
        `SELECT status, type, activity_code AS activityCode, location_count AS locationCount
         FROM location_counts WHERE project_id = ? AND location_count > 0`,
        [projectId],
      ),
  };
}

function queryLocations(
  executor: SqlExecutor,
  projectId: string,
  query: LocationQuery = {},
): Promise<StoredLocation[]> {
  const parametersByCondition = {
    "status = ?": query.status,
    "type = ?": query.type,
    "activity_code = ?": query.activityCode,
    "instr(normalized_loc_id, ?) > 0": normalizeLocId(query.searchText ?? ""),
  };
  const conditions = ["project_id = ?", "NOT deleted"];
  const parameters: SqlValue[] = [projectId];
  for (const [condition, parameter] of Object.entries(parametersByCondition)) {
    if (!parameter) continue;
    conditions.push(condition);
    parameters.push(parameter);
  }
  return queryStoredRows(
    executor,
    "location",
    `WHERE ${conditions.join(" AND ")} ORDER BY sort_key, id LIMIT ?`,
    [...parameters, query.limit ?? -1],
  );
}
