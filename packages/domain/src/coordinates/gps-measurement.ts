import { averageFixes, type GpsAverage, type GpsFix, selectValidFixes } from "./gps-average";

export const GPS_AVERAGING_DURATION_MS = 10_000;

/** A receiver that has been off needs time to find satellites. */
const FIRST_FIX_TIMEOUT_MS = 45_000;

export type GpsMeasurement =
  | { readonly phase: "searching" | "timedOut" }
  | {
      readonly phase: "averaging" | "complete";
      readonly average: GpsAverage;
      readonly elapsedMs: number;
    };

/** The state at `nowMs` of a measurement begun at `startTimeMs`. Averaging starts at its first valid fix. */
export function evaluateGpsMeasurement(
  fixes: readonly GpsFix[],
  startTimeMs: number,
  nowMs: number,
): GpsMeasurement {
  const [firstFix] = selectValidFixes(fixes, startTimeMs);
  const average = averageFixes(fixes, startTimeMs);
  if (!firstFix || !average) {
    return { phase: nowMs - startTimeMs < FIRST_FIX_TIMEOUT_MS ? "searching" : "timedOut" };
  }
  // The bound ends the measurement even if the receiver's clock is ahead of the device's.
  const averagingStartMs = Math.min(firstFix.timestampMs, startTimeMs + FIRST_FIX_TIMEOUT_MS);
  const elapsedMs = Math.max(0, nowMs - averagingStartMs);
  const phase = elapsedMs < GPS_AVERAGING_DURATION_MS ? "averaging" : "complete";
  return { phase, average, elapsedMs };
}
