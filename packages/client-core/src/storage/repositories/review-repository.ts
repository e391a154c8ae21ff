import { queryStoredRows } from "../row-tables";
import type { StoredRecord } from "../row-types";
import type { StoreContext } from "../store-context";
import { HAS_DUPLICATE_BARCODE } from "./record-repository";

/** The project-wide facts that Review needs, without loading the project's records. */
export interface ReviewRepository {
  /**
   * By location id, a number that rises with each write of one of its records. Counting starts at
   * the first call on this connection, and a location without a write has no entry.
   */
  getRecordRevisions(): Promise<Map<string, number>>;
  /** The project's samples whose `barcode` another one also has. */
  listDuplicateSamples(projectId: string): Promise<StoredRecord[]>;
  /** The locations whose latest unsent mutation, of any of their rows, is not a review mark. */
  listLocationIdsWithUnreviewedEdits(projectId: string): Promise<string[]>;
}

/** Temporary, so that writes cost nothing extra until Review has been opened. */
const TRACK_RECORD_REVISIONS = `
CREATE TEMP TABLE IF NOT EXISTS record_revisions (
  location_id TEXT PRIMARY KEY,
  revision INTEGER NOT NULL
) WITHOUT ROWID;
CREATE TEMP TRIGGER IF NOT EXISTS count_record_insert AFTER INSERT ON main.records BEGIN
  INSERT INTO record_revisions VALUES (new.location_id, 1)
  ON CONFLICT DO UPDATE SET revision = revision + 1;
END;
CREATE TEMP TRIGGER IF NOT EXISTS count_record_update AFTER UPDATE ON main.records BEGIN
  INSERT INTO record_revisions VALUES (old.location_id, 1), (new.location_id, 1)
  ON CONFLICT DO UPDATE SET revision = revision + 1;
END;`;

export function createReviewRepository({ database }: StoreContext): ReviewRepository {
  return {
    getRecordRevisions: () =>
      database.runTransaction(async (transaction) => {
        await transaction.runScript(TRACK_RECORD_REVISIONS);
        const rows = await transaction.queryRows<{ locationId: string; revision: number }>(
          "SELECT location_id AS locationId, revision FROM record_revisions",
        );
        return new Map(rows.map(({ locationId, revision }) => [locationId, revision]));
      }),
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
