import type { Location } from "@rockhead/api-client";
import { mergeLocationDetails } from "@rockhead/domain/locations";
import { assignBarcode } from "@rockhead/domain/records";

import type { LocalStore, RowChange } from "../storage";

export interface LocationMerge {
  readonly remainingLocation: Location;
  readonly changes: readonly RowChange[];
}

/**
 * Moves the records and photos of two locations under one of them, and deletes the other. Where both
 * have a value for a field, that of `preferred` is kept.
 */
export async function mergeLocations(
  store: LocalStore,
  projectCode: string,
  preferred: Location,
  other: Location,
): Promise<LocationMerge> {
  // Chosen by id, so that two devices that merge the same pair offline delete the same row.
  const [target, source] = preferred.id < other.id ? [preferred, other] : [other, preferred];
  // Saving the values of `other` first puts them in the history of the remaining location.
  const intermediate = { ...target, ...mergeLocationDetails(other, preferred) };
  const merged = { ...target, ...mergeLocationDetails(preferred, other) };

  const changes: RowChange[] = [
    { rowType: "location", before: target, after: intermediate },
    { rowType: "location", before: intermediate, after: merged },
    ...(await planChildMoves(store, projectCode, source, merged)),
    // Last, because the server restores a deleted location that still has a live child.
    { rowType: "location", before: source, after: { ...source, deleted: true } },
  ];
  await store.saveChanges(changes);
  return { remainingLocation: merged, changes };
}

/** Reverts only what the merge changed, so later edits of other fields are kept. */
export function undoMerge(store: LocalStore, { changes }: LocationMerge): Promise<void> {
  const inverseChanges = changes.map(
    ({ rowType, before, after }) => ({ rowType, before: after, after: before }) as RowChange,
  );
  return store.saveChanges(inverseChanges.reverse());
}

async function planChildMoves(
  store: LocalStore,
  projectCode: string,
  source: Location,
  target: Location,
): Promise<RowChange[]> {
  // The target's own barcodes change too if the two IDs differ in case.
  const records = [
    ...(await store.records.listLocationRecords(target.id)),
    ...(await store.records.listLocationRecords(source.id)),
  ];
  const photos = await store.photos.listParentPhotos(source.id);
  return [
    ...records.map((before): RowChange => {
      const after = assignBarcode({ ...before, locationId: target.id }, projectCode, target.locId);
      return { rowType: "record", before, after };
    }),
    ...photos.map((before): RowChange => ({
      rowType: "photo",
      before,
      after: { ...before, parentId: target.id },
    })),
  ];
}
