import type { LocalStore } from "@rockhead/client-core/storage";
import { TABLE_KEYS } from "@rockhead/domain/tables";

import { readRecordScope, type RecordScope } from "../../queries/scopes";

export interface SampleScope extends RecordScope {
  /** Another sample of the project whose current barcode is the same. */
  readonly duplicateSampleId: string | null;
}

export async function readSampleScope(
  store: LocalStore,
  recordId: string,
): Promise<SampleScope | null> {
  const scope = await readRecordScope(store, recordId);
  if (scope?.record.tableKey !== TABLE_KEYS.samples) return null;
  const { projectId, barcode } = scope.record;
  if (barcode === null) return { ...scope, duplicateSampleId: null };

  const matches = await store.records.listRecordsByBarcode(projectId, barcode);
  const duplicate = matches.find(
    (match) => match.id !== recordId && isCurrentBarcode(match, barcode),
  );
  return { ...scope, duplicateSampleId: duplicate?.id ?? null };
}

/** Searches the project `projectId`, and the device's other projects if it has no match. */
export async function findScannedSamples(
  store: LocalStore,
  projectId: string,
  barcode: string,
): Promise<RecordScope[]> {
  let matches = await store.records.listRecordsByBarcode(projectId, barcode);
  if (matches.length === 0) {
    const projects = await store.projects.listProjects();
    const searches = projects.map(({ id }) => store.records.listRecordsByBarcode(id, barcode));
    matches = (await Promise.all(searches)).flat();
  }
  const scopes = await Promise.all(matches.map(({ id }) => readRecordScope(store, id)));
  return scopes.filter((scope) => scope !== null);
}

/** Ignores case, as the barcode search does. */
export function isCurrentBarcode(sample: RecordScope["record"], barcode: string): boolean {
  return sample.barcode?.toUpperCase() === barcode.toUpperCase();
}
