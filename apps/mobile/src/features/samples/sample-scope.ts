import type { LocalStore } from "@rockhead/client-core/storage";
import { normalizeBarcode } from "@rockhead/domain/barcodes";
import { assignBarcode } from "@rockhead/domain/records";
import { TABLE_KEYS } from "@rockhead/domain/tables";

import { readRecordScope, type RecordScope } from "../../queries/scopes";

export interface SampleScope extends RecordScope {
  /** Another sample of the project whose current barcode is the same. */
  readonly duplicateSampleId: string | null;
}

/** `record` has the barcode that a new label would get, even if the stored one predates a rename. */
export async function readSampleScope(
  store: LocalStore,
  recordId: string,
): Promise<SampleScope | null> {
  const scope = await readRecordScope(store, recordId);
  if (scope?.record.tableKey !== TABLE_KEYS.samples) return null;
  const record = {
    ...scope.record,
    ...assignBarcode(scope.record, scope.project.code, scope.location.locId),
  };
  const { projectId, barcode } = record;
  if (barcode === null) return { ...scope, record, duplicateSampleId: null };

  const matches = await store.records.listRecordsByBarcode(projectId, barcode);
  const duplicate = matches.find(
    (match) => match.id !== recordId && isCurrentBarcode(match, barcode),
  );
  return { ...scope, record, duplicateSampleId: duplicate?.id ?? null };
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

export function isCurrentBarcode(sample: RecordScope["record"], barcode: string): boolean {
  return normalizeBarcode(sample.barcode) === normalizeBarcode(barcode);
}
