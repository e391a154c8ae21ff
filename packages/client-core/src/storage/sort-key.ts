import { normalizeLocId } from "@rockhead/domain/locations";

const PADDED_DIGIT_COUNT = 12;

/** A key whose binary order is the natural order of location IDs: BH2 before BH10. */
export function createSortKey(locId: string): string {
  return normalizeLocId(locId).replace(/\d+/g, (digits) =>
    digits.padStart(PADDED_DIGIT_COUNT, "0"),
  );
}
