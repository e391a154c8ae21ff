import { formatNumber } from "@rockhead/domain/numbers";

const METRES_PER_KILOMETRE = 1000;

/** "45 m", "1.2 km" or "68 km". Like coordinates, horizontal distances are always metric. */
export function formatDistance(metres: number): string {
  if (Math.round(metres) < METRES_PER_KILOMETRE) return `${Math.round(metres)} m`;
  const kilometres = metres / METRES_PER_KILOMETRE;
  return `${kilometres.toLocaleString("en-GB", { maximumFractionDigits: kilometres < 10 ? 1 : 0 })} km`;
}

/** "±3.5 m" */
export function formatAccuracy(accuracyM: number): string {
  return `±${formatNumber(accuracyM, accuracyM < 1 ? 2 : 1)} m`;
}
