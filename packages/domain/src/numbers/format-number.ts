import { roundNumber, SIGNIFICANT_DECIMALS } from "./precision";

/** Pads or rounds `value` to `decimals`. Without `decimals`, it writes as few as needed. */
export function formatNumber(value: number, decimals?: number): string {
  if (decimals === undefined) return String(roundNumber(value));
  return roundNumber(value, decimals).toFixed(Math.min(decimals, SIGNIFICANT_DECIMALS));
}

/** "2,000" */
export function formatInteger(value: number): string {
  return value.toLocaleString("en-GB");
}

/** "1 field", "2,000 fields" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}
