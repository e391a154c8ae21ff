import type { LogRecord } from "@rockhead/api-client";
import type { LocalStore } from "@rockhead/client-core/storage";

/** Every undeleted record, also one whose location is deleted or missing. By location, then depth. */
export async function listProjectRecords(
  store: LocalStore,
  projectId: string,
): Promise<LogRecord[]> {
  const rows = await store.database.queryRows<{ data: string }>(
    `SELECT data FROM records WHERE project_id = ? AND NOT deleted
     ORDER BY location_id, top NULLS LAST, created_at, rowid`,
    [projectId],
  );
  return rows.map(({ data }) => JSON.parse(data));
}
