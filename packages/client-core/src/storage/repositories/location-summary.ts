import { TABLE_KEYS } from "@rockhead/domain/tables";

import type { SqlExecutor } from "../../database";
import { queryStoredRows } from "../row-tables";
import type { StoredLocation, StoredRecord } from "../row-types";
import { DEPTH_ORDER } from "./record-repository";

interface LocationTotals {
  /** The greatest depth of any record, or zero. */
  readonly loggedDepth: number;
  readonly sampleCount: number;
  /** Counts the location itself, its records and their photos. */
  readonly pendingCount: number;
  /** The number of other locations that have the same `locId`. */
  readonly duplicateCount: number;
}

export interface LocationSummary extends LocationTotals {
  readonly location: StoredLocation;
  /** In depth order. */
  readonly strata: readonly StoredRecord[];
}

const SELECT_TOTALS = `
  SELECT page.id,
    (SELECT coalesce(max(coalesce(base, top)), 0) FROM records
     WHERE location_id = page.id AND NOT deleted) AS loggedDepth,
    (SELECT count(*) FROM records
     WHERE location_id = page.id AND table_key = ? AND NOT deleted) AS sampleCount,
    (SELECT count(*) FROM (
       SELECT row_id FROM unacknowledged_mutations WHERE location_id = page.id
       UNION SELECT id FROM photos_to_upload WHERE parent_id IN (
         SELECT page.id
         UNION ALL SELECT id FROM records WHERE location_id = page.id AND NOT deleted)
    )) AS pendingCount,
    (SELECT count(*) FROM locations
     WHERE project_id = page.project_id AND sort_key = page.sort_key AND id <> page.id
       AND normalized_loc_id = page.normalized_loc_id AND NOT deleted) AS duplicateCount
  FROM locations AS page WHERE page.id IN (SELECT value FROM json_each(?))`;

export async function summarizeLocations(
  executor: SqlExecutor,
  locations: readonly StoredLocation[],
): Promise<LocationSummary[]> {
  const locationIds = JSON.stringify(locations.map(({ id }) => id));
  const totalsRows = await executor.queryRows<LocationTotals & { id: string }>(SELECT_TOTALS, [
    TABLE_KEYS.samples,
    locationIds,
  ]);
  const strata = await queryStoredRows(
    executor,
    "record",
    `WHERE location_id IN (SELECT value FROM json_each(?)) AND table_key = ? AND NOT deleted
     ORDER BY ${DEPTH_ORDER}`,
    [locationIds, TABLE_KEYS.strata],
  );

  const summariesById = new Map(
    totalsRows.map(({ id, ...totals }) => [id, { ...totals, strata: [] as StoredRecord[] }]),
  );
  for (const stratum of strata) summariesById.get(stratum.locationId)?.strata.push(stratum);
  return locations.flatMap((location) => {
    const summary = summariesById.get(location.id);
    return summary ? [{ ...summary, location }] : [];
  });
}
