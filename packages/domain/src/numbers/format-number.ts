import { roundNumber, SIGNIFICANT_DECIMALS } from "./precision";

/** Pads or rounds `value` to `decimals`. Without `decimals`, it writes as few as needed. */
export function formatNumber(value: number, decimals?: number): string {
  if (decimals === undefined) return String(roundNumber(value));
  return roundNumber(value, decimals).toFixed(Math.min(decimals, SIGNIFICANT_DECIMALS));
}
