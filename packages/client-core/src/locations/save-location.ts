import type { Location, LogRecord } from "@rockhead/api-client";
import { assignBarcode, isLabelOutdated } from "@rockhead/domain/records";
import { TABLE_KEYS } from "@rockhead/domain/tables";

import type { LocalStore, RowChange } from "../storage";

/**
 * Saves a location and, if `locId` changed, its samples' new barcodes and its photos' new captions in
 * the same transaction. Returns the samples whose printed labels are out of date after that change.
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
  const photoChanges = isRenamed ? await planCaptionChanges(store, before.locId, after) : [];
  await store.saveChanges([
    { rowType: "location", before, after },
    ...sampleChanges,
    ...photoChanges,
  ]);
  return sampleChanges.map((change) => change.after).filter(isLabelOutdated);
}

/** Replaces `previousLocId` where it is the first word of a caption, as it is by default. */
async function planCaptionChanges(
  store: LocalStore,
  previousLocId: string,
  { id, locId }: Location,
): Promise<RowChange[]> {
  const photos = await store.photos.listLocationPhotos(id);
  return photos
    .filter(({ caption }) => `${caption} `.startsWith(`${previousLocId} `))
    .map((before) => ({
      rowType: "photo",
      before,
      after: { ...before, caption: locId + before.caption.slice(previousLocId.length) },
    }));
}
