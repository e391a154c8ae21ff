import type { FieldValue, SptIncrement, SptValue } from "@rockhead/api-client";

export const SPT_INCREMENT_MM = 75;
export const SPT_SEATING_INCREMENT_COUNT = 2;
export const SPT_INCREMENT_COUNT = 6;

export function isSptValue(value: FieldValue | null | undefined): value is SptValue {
  return typeof value === "object" && value !== null && "increments" in value;
}

/**
 * Builds the six increments from `blowCounts` in driving order. An increment without a blow count
 * was not driven; one without an entry in `penetrationsMm` was driven for its full length.
 */
export function createSptValue(
  blowCounts: readonly (number | null)[],
  penetrationsMm: readonly (number | null)[] = [],
): SptValue {
  const createIncrement = (index: number): SptIncrement => {
    const blows = blowCounts[index] ?? null;
    const penetrationMm = blows === null ? null : (penetrationsMm[index] ?? SPT_INCREMENT_MM);
    return { blows, penetrationMm };
  };
  return {
    increments: Array.from({ length: SPT_INCREMENT_COUNT }, (_, index) => createIncrement(index)),
  };
}
