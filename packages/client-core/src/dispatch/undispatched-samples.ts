import { applyDispatch, type LocatedSample, type NewDispatch } from "@rockhead/domain/dispatch";

import type { LocalStore } from "../storage";
import {
  IS_UNDISPATCHED_SAMPLE,
  queryLocatedSamples,
  SAMPLE_ORDER,
  type SqlFragment,
} from "./sample-sql";
import { buildWordConditions } from "./search-conditions";

export interface SampleFilter {
  readonly projectId: string;
  /** Each word must be part of the location ID, or start the ref or the type, ignoring case. */
  readonly searchText?: string;
  /** Every sample of the project is considered when omitted. */
  readonly sampleIds?: readonly string[];
}

/** Keeps the query for a pasted text within SQLite's limit on expression depth. */
const MAX_WORD_COUNT = 10;

/** By location, then in depth order. Every match is returned when `limit` is omitted. */
export function listUndispatchedSamples(
  { database }: LocalStore,
  filter: SampleFilter,
  limit = -1,
): Promise<LocatedSample[]> {
  const { sql, parameters } = buildQuery(filter);
  return queryLocatedSamples(database, `${sql} LIMIT ?`, [...parameters, limit]);
}

export async function listUndispatchedSampleIds(
  { database }: LocalStore,
  filter: SampleFilter,
): Promise<string[]> {
  const { sql, parameters } = buildQuery(filter);
  const rows = await database.queryRows<{ id: string }>(`SELECT records.id ${sql}`, parameters);
  return rows.map(({ id }) => id);
}

/** Dispatches the undispatched samples that match `filter` in one write, and returns their count. */
export async function saveDispatch(
  store: LocalStore,
  filter: SampleFilter,
  dispatch: NewDispatch,
): Promise<number> {
  const samples = (await listUndispatchedSamples(store, filter)).map(({ record }) => record);
  await store.saveChanges(
    applyDispatch(samples, dispatch).map((after, index) => ({
      rowType: "record",
      before: samples[index] ?? null,
      after,
    })),
  );
  return samples.length;
}

/** CROSS JOIN fixes the outer table, so the cost follows the page or `sampleIds`, not the project. */
function buildQuery({ projectId, searchText = "", sampleIds }: SampleFilter): SqlFragment {
  const words = searchText.split(/\s+/).filter(Boolean).slice(0, MAX_WORD_COUNT);
  const conditions: SqlFragment[] = [
    { sql: "locations.project_id = ? AND NOT locations.deleted", parameters: [projectId] },
    { sql: IS_UNDISPATCHED_SAMPLE, parameters: [] },
    ...words.flatMap((word) => buildWordConditions(projectId, word)),
  ];
  if (sampleIds) {
    conditions.push({
      sql: "records.id IN (SELECT value FROM json_each(?))",
      parameters: [JSON.stringify(sampleIds)],
    });
  }
  const tables = sampleIds ? "records CROSS JOIN locations" : "locations CROSS JOIN records";
  return {
    sql: `FROM ${tables} ON records.location_id = locations.id
      WHERE ${conditions.map(({ sql }) => `(${sql})`).join(" AND ")} ${SAMPLE_ORDER}`,
    parameters: conditions.flatMap(({ parameters }) => parameters),
  };
}
