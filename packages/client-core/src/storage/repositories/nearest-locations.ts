import type { Location } from "@rockhead/api-client";

import type { SqlExecutor } from "../../database";
import { queryStoredRows } from "../row-tables";
import type { StoredLocation } from "../row-types";

const METRES_PER_DEGREE = 111_195;

/** Orders by squared planar distance, which is exact enough on one site. Unknown distances are last. */
export function queryNearestLocations(
  executor: SqlExecutor,
  { id, projectId, easting, northing, lat, lon }: Location,
  tableKey: string,
  limit: number,
): Promise<StoredLocation[]> {
  const metresPerLongitudeDegree = METRES_PER_DEGREE * Math.cos(((lat ?? 0) * Math.PI) / 180);
  const gridParameters = [easting, easting, northing, northing];
  const geographicParameters = [
    lat,
    lat,
    METRES_PER_DEGREE ** 2,
    lon,
    lon,
    metresPerLongitudeDegree ** 2,
  ];
  return queryStoredRows(
    executor,
    "location",
    `WHERE project_id = ? AND id <> ? AND NOT deleted
       AND EXISTS (SELECT 1 FROM records
                   WHERE location_id = locations.id AND table_key = ? AND NOT records.deleted)
     ORDER BY coalesce(${squareOffset("easting")} + ${squareOffset("northing")},
                       ${squareOffset("lat")} * ? + ${squareOffset("lon")} * ?) NULLS LAST, sort_key
     LIMIT ?`,
    [projectId, id, tableKey, ...gridParameters, ...geographicParameters, limit],
  );
}

function squareOffset(column: "easting" | "northing" | "lat" | "lon"): string {
  return `(${column} - ?) * (${column} - ?)`;
}
