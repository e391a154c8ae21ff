import { applyDispatch, type LocatedSample, type NewDispatch } from "@rockhead/domain/dispatch";
import { FIELD_KEYS } from "@rockhead/domain/tables";

import type { SqlValue } from "../database";
import type { LocalStore } from "../storage";
import {
  DISPATCH_REF,
  IS_SAMPLE,
  queryLocatedSamples,
  SAMPLE_ORDER,
  selectValue,
} from "./sample-sql";

export interface SampleFilter {
  readonly projectId: string;
  /** Each word must be part of the location ID, barcode or sample type, ignoring ASCII case. */
  readonly searchText?: string;
  /** Every sample of the project is considered when omitted. */
  readonly sampleIds?: readonly string[];
}

const SEARCHABLE_TEXT = `lower(printf('%s %s %s',
  locations.loc_id, records.barcode, ${selectValue(FIELD_KEYS.samples.type)}))`;

/** By location, then in depth order. Every match is returned when `limit` is omitted. */
export function listUndispatchedSamples(
  { database }: LocalStore,
  filter: SampleFilter,
  limit = -1,
): Promise<LocatedSample[]> {
  const { clauses, parameters } = buildQuery(filter);
  return queryLocatedSamples(database, `${clauses} LIMIT ?`, [...parameters, limit]);
}

export async function listUndispatchedSampleIds(
  { database }: LocalStore,
  filter: SampleFilter,
): Promise<string[]> {
  const { clauses, parameters } = buildQuery(filter);
  const rows = await database.queryRows<{ id: string }>(`SELECT records.id ${clauses}`, parameters);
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
function buildQuery({ projectId, searchText = "", sampleIds }: SampleFilter): {
  clauses: string;
  parameters: SqlValue[];
} {
  const conditions = [
    "locations.project_id = ? AND NOT locations.deleted",
    `${IS_SAMPLE} AND NOT records.deleted AND ${DISPATCH_REF} IS NULL`,
  ];
  const parameters = [projectId];
  const words = searchText.split(/\s+/).filter(Boolean);
  if (words.length > 0) {
    conditions.push(
      `NOT EXISTS (SELECT 1 FROM json_each(?) WHERE instr(${SEARCHABLE_TEXT}, lower(value)) = 0)`,
    );
    parameters.push(JSON.stringify(words));
  }
  if (sampleIds) {
    conditions.push("records.id IN (SELECT value FROM json_each(?))");
    parameters.push(JSON.stringify(sampleIds));
  }
  const tables = sampleIds ? "records CROSS JOIN locations" : "locations CROSS JOIN records";
  return {
    clauses: `FROM ${tables} ON records.location_id = locations.id
      WHERE ${conditions.join(" AND ")} ${SAMPLE_ORDER}`,
    parameters,
  };
}
