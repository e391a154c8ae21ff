import type { Location, LogRecord } from "@rockhead/api-client";
import { assignBarcode, isLabelOutdated } from "@rockhead/domain/records";
import { TABLE_KEYS } from "@rockhead/domain/tables";

import type { LocalStore } from "../storage";

/**
 * Saves a location and, if `locId` changed, its samples' new barcodes in the same transaction.
 * Returns the samples whose printed labels are out of date after that change.
 */
export async function saveLocation(
  store: LocalStore,
  projectCode: string,
  before: Location | null,
  after: Location,
): Promise<LogRecord[]> {
  const isRenamed = before !== null && before.locId !== after.locId;
  const samples = isRenamed
    ? await store.records.listLocationRecords(after.id, TABLE_KEYS.samples)
    : [];
  const sampleChanges = samples.map((sample) => ({
    rowType: "record" as const,
    before: sample,
    after: assignBarcode(sample, projectCode, after.locId),
  }));
  await store.saveChanges([{ rowType: "location", before, after }, ...sampleChanges]);
  return sampleChanges.map((change) => change.after).filter(isLabelOutdated);
}
