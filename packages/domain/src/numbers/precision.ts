/** Comparisons and rounding work at this many decimals, which hides binary floating-point error. */
export const SIGNIFICANT_DECIMALS = 6;
const SCALE = 10 ** SIGNIFICANT_DECIMALS;
/** Larger numbers are not exact at `SIGNIFICANT_DECIMALS`. */
export const MAX_MAGNITUDE = 1_000_000_000;

/** Negative if `left` is smaller, zero if equal, positive if larger. */
export function compareNumbers(left: number, right: number): number {
  return Math.round(left * SCALE) - Math.round(right * SCALE);
}

/** Rounds halves away from zero. */
export function roundNumber(value: number, decimals: number = SIGNIFICANT_DECIMALS): number {
  const step = 10 ** (SIGNIFICANT_DECIMALS - Math.min(decimals, SIGNIFICANT_DECIMALS));
  const magnitude = (Math.round(Math.round(Math.abs(value) * SCALE) / step) * step) / SCALE;
  return value < 0 && magnitude > 0 ? -magnitude : magnitude;
}

/** The largest of 1, 2 or 5 times a power of ten that is at most `value`. */
export function floorToRoundNumber(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return magnitude * ([5, 2].find((multiple) => multiple * magnitude <= value) ?? 1);
}
