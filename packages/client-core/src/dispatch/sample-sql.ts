import type { LogRecord } from "@rockhead/api-client";
import type { LocatedSample } from "@rockhead/domain/dispatch";
import { FIELD_KEYS, TABLE_KEYS } from "@rockhead/domain/tables";

import type { Database, SqlValue } from "../database";

export const IS_SAMPLE = `records.table_key = '${TABLE_KEYS.samples}'`;
export const DISPATCH_REF = selectValue(FIELD_KEYS.samples.dispatchRef);
export const IS_UNDISPATCHED_SAMPLE = `${IS_SAMPLE} AND NOT records.deleted AND ${DISPATCH_REF} IS NULL`;
export const SAMPLE_ORDER =
  "ORDER BY locations.sort_key, locations.id, records.top NULLS LAST, records.rowid";

export interface SqlFragment {
  readonly sql: string;
  readonly parameters: readonly SqlValue[];
}

/** `fieldKey` must be a constant, because it becomes part of the SQL. */
export function selectValue(fieldKey: string): string {
  return `(records.data ->> '$.values.${fieldKey}')`;
}

/** `clauses` is the SQL from `FROM` on, and joins `records` with `locations`. */
export async function queryLocatedSamples(
  database: Database,
  clauses: string,
  parameters: readonly SqlValue[],
): Promise<LocatedSample[]> {
  const rows = await database.queryRows<{ locId: string; data: string }>(
    `SELECT locations.loc_id AS locId, records.data ${clauses}`,
    parameters,
  );
  return rows.map(({ locId, data }) => ({ locId, record: JSON.parse(data) as LogRecord }));
}
