import { formatNumber } from "../numbers";

/** About 0.1 m on the ground. */
export const DEGREE_DECIMALS = 6;

/** "53.794500, -1.547600" */
export function formatLatLon(lat: number, lon: number): string {
  return `${formatNumber(lat, DEGREE_DECIMALS)}, ${formatNumber(lon, DEGREE_DECIMALS)}`;
}
