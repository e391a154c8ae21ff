import type { Location, LogRecord } from "@rockhead/api-client";
import { groupBy } from "@rockhead/domain/collections";
import type { RecordsOutline } from "@rockhead/domain/review";

import type { Transaction } from "../../database";
import { queryStoredRows } from "../row-tables";
import type { StoredRecord } from "../row-types";
import type { StoreContext } from "../store-context";
import { HAS_DUPLICATE_BARCODE } from "./record-repository";

/** Bounds the time for which a save waits, and the time between two turns of the event loop. */
const LOCATIONS_PER_TRANSACTION = 10;

interface StoredOutline {
  /** Identifies everything but the records that `outline` was calculated from. */
  readonly inputKey: string;
  readonly outline: RecordsOutline;
}

/** `records` are the undeleted records of `location`, in no particular order. */
type CalculateOutline = (location: Location, records: readonly LogRecord[]) => StoredOutline;

/** The project-wide facts that Review needs, without loading the project's records. */
export interface ReviewRepository {
  /** By location id. A location has no entry if one of its records was written after the last update. */
  getOutlines(projectId: string): Promise<Map<string, StoredOutline>>;
  /** Notifies no listener. */
  updateOutlines(locations: readonly Location[], calculateOutline: CalculateOutline): Promise<void>;
  /** The project's samples whose `barcode` another one also has. */
  listDuplicateSamples(projectId: string): Promise<StoredRecord[]>;
  /** The locations whose latest unsent mutation, of any of their rows, is not a review mark. */
  listLocationIdsWithUnreviewedEdits(projectId: string): Promise<string[]>;
}

export function createReviewRepository({ database }: StoreContext): ReviewRepository {
  return {
    async getOutlines(projectId) {
      const rows = await database.queryRows<{ locationId: string; inputKey: string; data: string }>(
        `SELECT location_id AS locationId, input_key AS inputKey, data FROM review_outlines
         WHERE location_id IN (SELECT id FROM locations WHERE project_id = ? AND NOT deleted)`,
        [projectId],
      );
      return new Map(
        rows.map(({ locationId, inputKey, data }) => [
          locationId,
          { inputKey, outline: JSON.parse(data) },
        ]),
      );
    },
    async updateOutlines(locations, calculateOutline) {
      for (let offset = 0; offset < locations.length; offset += LOCATIONS_PER_TRANSACTION) {
        const chunk = locations.slice(offset, offset + LOCATIONS_PER_TRANSACTION);
        await database.waitUntilIdle();
        await database.runTransaction((transaction) =>
          writeOutlines(transaction, chunk, calculateOutline),
        );
      }
    },
    // The unary plus stops the query planner from scanning the project's index.
    listDuplicateSamples: (projectId) =>
      queryStoredRows(
        database,
        "record",
        `WHERE barcode IN (SELECT barcode FROM records WHERE barcode IS NOT NULL
                           GROUP BY barcode HAVING count(*) > 1)
           AND +project_id = ? AND NOT deleted AND ${HAS_DUPLICATE_BARCODE}`,
        [projectId],
      ),
    async listLocationIdsWithUnreviewedEdits(projectId) {
      const rows = await database.queryRows<{ locationId: string }>(
        `SELECT location_id AS locationId FROM outbox
         WHERE sequence IN (SELECT max(sequence) FROM unacknowledged_mutations
                            WHERE project_id = ? GROUP BY location_id)
           AND payload ->> '$.after.reviewedAt' IS payload ->> '$.before.reviewedAt'`,
        [projectId],
      );
      return rows.map(({ locationId }) => locationId);
    },
  };
}

/** Within one transaction, no record can change between the read and the write. */
async function writeOutlines(
  transaction: Transaction,
  locations: readonly Location[],
  calculateOutline: CalculateOutline,
): Promise<void> {
  const rows = await transaction.queryRows<{ data: string }>(
    "SELECT data FROM records WHERE location_id IN (SELECT value FROM json_each(?)) AND NOT deleted",
    [JSON.stringify(locations.map(({ id }) => id))],
  );
  const recordsByLocationId = groupBy(
    rows.map(({ data }) => JSON.parse(data) as LogRecord),
    ({ locationId }) => locationId,
  );
  const entries = locations.map((location) => ({
    locationId: location.id,
    ...calculateOutline(location, recordsByLocationId.get(location.id) ?? []),
  }));
  await transaction.runStatement(
    `INSERT OR REPLACE INTO review_outlines (location_id, input_key, data)
     SELECT value ->> 'locationId', value ->> 'inputKey', value -> 'outline' FROM json_each(?)`,
    [JSON.stringify(entries)],
  );
}
