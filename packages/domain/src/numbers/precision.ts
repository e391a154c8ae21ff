/** Comparisons and rounding work at this many decimals, which hides binary floating-point error. */
export const SIGNIFICANT_DECIMALS = 6;
const SCALE = 10 ** SIGNIFICANT_DECIMALS;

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
