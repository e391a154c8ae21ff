import type { Database } from "../../database";
import { SYNCED_ROWS_MIGRATION } from "./0001-synced-rows";
import { SYNC_STATE_MIGRATION } from "./0002-sync-state";
import { PRINT_QUEUE_MIGRATION } from "./0003-print-queue";
import { REVIEW_OUTLINES_MIGRATION } from "./0004-review-outlines";
import { DISPATCH_INDEXES_MIGRATION } from "./0005-dispatch-indexes";

/** Append only: a file's `user_version` is the number of entries that it has run. */
const MIGRATIONS = [
  SYNCED_ROWS_MIGRATION,
  SYNC_STATE_MIGRATION,
  PRINT_QUEUE_MIGRATION,
  REVIEW_OUTLINES_MIGRATION,
  DISPATCH_INDEXES_MIGRATION,
];

/** A newer release of the app wrote the database file. */
export class UnsupportedSchemaError extends Error {
  override readonly name = "UnsupportedSchemaError";
}

export function runMigrations(database: Database): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const [row] = await transaction.queryRows<{ user_version: number }>("PRAGMA user_version");
    const fileVersion = row?.user_version ?? 0;
    if (fileVersion === MIGRATIONS.length) return;
    if (fileVersion > MIGRATIONS.length) {
      throw new UnsupportedSchemaError(
        `The database has schema version ${fileVersion}; this release supports up to ${MIGRATIONS.length}`,
      );
    }
    for (const migration of MIGRATIONS.slice(fileVersion)) await transaction.runScript(migration);
    await transaction.runScript(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
