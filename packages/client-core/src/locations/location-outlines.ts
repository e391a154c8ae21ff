import type { Location } from "@rockhead/api-client";

import type { LocalStore } from "../storage";

/** The fields that name a location and put it on a map. */
export type LocationOutline = Pick<
  Location,
  "id" | "locId" | "activityCode" | "status" | "lat" | "lon" | "easting" | "northing"
>;

/** Every undeleted location of a project in natural order, read from an index alone. */
export function listLocationOutlines(
  { database }: LocalStore,
  projectId: string,
): Promise<LocationOutline[]> {
  return database.queryRows(
    `SELECT id, loc_id AS locId, activity_code AS activityCode, status, lat, lon, easting, northing
     FROM locations WHERE project_id = ? AND NOT deleted ORDER BY sort_key, id`,
    [projectId],
  );
}
