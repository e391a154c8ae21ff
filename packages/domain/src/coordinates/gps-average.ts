import { calculateDistanceM, normalizeLongitude, type GeographicPosition } from "./positions";

const ACCURACY_WARNING_THRESHOLD_M = 10;

export interface GpsFix extends GeographicPosition {
  /** The horizontal error radius. Receivers mark an invalid fix with zero or less. */
  readonly accuracyM: number;
  /** Since the Unix epoch. */
  readonly timestampMs: number;
}

export interface GpsAverage extends GeographicPosition {
  readonly accuracyM: number;
  readonly fixCount: number;
}

/**
 * The inverse-variance mean of the valid `fixes` from `startTimeMs` on, or null if there are none.
 * Consecutive fixes share most of their error, so `accuracyM` does not shrink with `fixCount`: it is
 * the larger of their median accuracy and their scatter.
 */
export function averageFixes(fixes: readonly GpsFix[], startTimeMs: number): GpsAverage | null {
  const validFixes = selectValidFixes(fixes, startTimeMs);
  const [firstFix] = validFixes;
  if (!firstFix) return null;

  // Offsets, unlike longitudes, are continuous across the antimeridian.
  const longitudeOffset = calculateWeightedMean(validFixes, (fix) =>
    normalizeLongitude(fix.lon - firstFix.lon),
  );
  const mean = {
    lat: calculateWeightedMean(validFixes, (fix) => fix.lat),
    lon: normalizeLongitude(firstFix.lon + longitudeOffset),
  };
  const variance = calculateWeightedMean(validFixes, (fix) => calculateDistanceM(fix, mean) ** 2);
  const medianAccuracyM = calculateMedian(validFixes.map((fix) => fix.accuracyM));
  return {
    ...mean,
    accuracyM: Math.max(medianAccuracyM, Math.sqrt(variance)),
    fixCount: validFixes.length,
  };
}

/** A position with poor accuracy gets a warning, but can still be saved. */
export function isAccuracyPoor(accuracyM: number): boolean {
  return accuracyM > ACCURACY_WARNING_THRESHOLD_M;
}

export function selectValidFixes(fixes: readonly GpsFix[], startTimeMs: number): GpsFix[] {
  return fixes.filter((fix) => fix.timestampMs >= startTimeMs && isValidFix(fix));
}

export function isValidFix({ lat, lon, accuracyM }: GpsFix): boolean {
  return [lat, lon, accuracyM].every(Number.isFinite) && accuracyM > 0;
}

function calculateWeightedMean(
  fixes: readonly GpsFix[],
  getValue: (fix: GpsFix) => number,
): number {
  const totalWeight = fixes.reduce((sum, fix) => sum + 1 / fix.accuracyM ** 2, 0);
  return fixes.reduce((sum, fix) => sum + getValue(fix) / fix.accuracyM ** 2, 0) / totalWeight;
}

function calculateMedian(values: readonly number[]): number {
  const sortedValues = [...values].sort((left, right) => left - right);
  const middleIndex = (values.length - 1) / 2;
  const middleValues = sortedValues.slice(Math.floor(middleIndex), Math.ceil(middleIndex) + 1);
  return middleValues.reduce((sum, value) => sum + value, 0) / middleValues.length;
}
