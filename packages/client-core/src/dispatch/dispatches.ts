/** A signed form does not change when a sample is deleted, so these queries include deleted rows. */
import type { SignatureValue } from "@rockhead/api-client";
import {
  type DispatchHeader,
  getHandoverWarning,
  HANDOVER_KEYS,
  type LocatedSample,
} from "@rockhead/domain/dispatch";
import { FIELD_KEYS, getSignatureValue } from "@rockhead/domain/tables";

import type { SqlValue } from "../database";
import type { LocalStore } from "../storage";
import {
  DISPATCH_REF,
  IS_SAMPLE,
  queryLocatedSamples,
  SAMPLE_ORDER,
  selectValue,
} from "./sample-sql";

export interface DispatchSummary extends DispatchHeader {
  readonly sampleCount: number;
}

export interface StoredDispatch extends DispatchHeader {
  readonly signature: SignatureValue | null;
  /** Null unless the form changed after `signature`. */
  readonly changeWarning: string | null;
  readonly samples: readonly LocatedSample[];
}

/** The newest `limit` dispatches, newest first. Only their own samples are read. */
export function listDispatches(
  store: LocalStore,
  projectId: string,
  limit: number,
): Promise<DispatchSummary[]> {
  const newestRefs = `SELECT DISTINCT ${DISPATCH_REF} FROM records
    WHERE project_id = ? AND ${IS_SAMPLE} AND ${DISPATCH_REF} IS NOT NULL
    ORDER BY ${selectValue(FIELD_KEYS.samples.dispatchedAt)} DESC, ${DISPATCH_REF} DESC LIMIT ?`;
  return querySummaries(store, `${DISPATCH_REF} IN (${newestRefs})`, [projectId, projectId, limit]);
}

export async function findDispatch(
  store: LocalStore,
  projectId: string,
  dispatchRef: string,
): Promise<StoredDispatch | null> {
  const [summary] = await querySummaries(store, `${DISPATCH_REF} = ?`, [projectId, dispatchRef]);
  if (!summary) return null;

  const querySamplesByRef = (fieldKey: string): Promise<LocatedSample[]> =>
    queryLocatedSamples(
      store.database,
      `FROM records CROSS JOIN locations ON records.location_id = locations.id
       WHERE records.project_id = ? AND ${IS_SAMPLE} AND ${selectValue(fieldKey)} = ?
       ${SAMPLE_ORDER}`,
      [projectId, dispatchRef],
    );
  const samples = await querySamplesByRef(FIELD_KEYS.samples.dispatchRef);
  // The signed sample may have left the dispatch.
  const signedSample =
    samples.find(({ record }) => record.values[HANDOVER_KEYS.ref] === dispatchRef) ??
    (await querySamplesByRef(HANDOVER_KEYS.ref))[0];
  const signature =
    getSignatureValue(signedSample?.record.values ?? {}, HANDOVER_KEYS.signature) ?? null;
  const changeWarning = getHandoverWarning(
    signature,
    samples.map(({ record }) => record),
  );
  return { ...summary, samples, signature, changeWarning };
}

function querySummaries(
  { database }: LocalStore,
  condition: string,
  parameters: readonly SqlValue[],
): Promise<DispatchSummary[]> {
  const { dispatchedAt, laboratory, carrier } = FIELD_KEYS.samples;
  return database.queryRows(
    `SELECT ${DISPATCH_REF} AS dispatchRef, count(*) AS sampleCount,
       coalesce(max(${selectValue(dispatchedAt)}), '') AS dispatchedAt,
       coalesce(max(${selectValue(laboratory)}), '') AS laboratory,
       coalesce(max(${selectValue(carrier)}), '') AS carrier
     FROM records WHERE project_id = ? AND ${IS_SAMPLE} AND ${DISPATCH_REF} IS NOT NULL
       AND ${condition}
     GROUP BY dispatchRef ORDER BY dispatchedAt DESC, dispatchRef DESC`,
    parameters,
  );
}
