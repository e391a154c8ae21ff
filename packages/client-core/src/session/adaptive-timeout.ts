const INITIAL_TIMEOUT_MS = 120_000;
/** Longer than the longest retry delay, so that consecutive retries keep raising the timeout. */
const RESET_DELAY_MS = 30 * 60_000;

export interface TimeoutPolicy {
  getTimeoutMs(): number;
  /** Reports how long a request ran before it completed or timed out. */
  recordDuration(durationMs: number): void;
}

/**
 * Allows twice the duration of the slowest recent transfer. `fetch` reports no upload progress, so
 * a slow transfer looks like a stalled one, and under a fixed timeout it would never complete.
 */
export function createAdaptiveTimeout(): TimeoutPolicy {
  let raisedTimeoutMs = INITIAL_TIMEOUT_MS;
  let resetTime = 0;
  const getTimeoutMs = (): number =>
    Date.now() < resetTime ? raisedTimeoutMs : INITIAL_TIMEOUT_MS;

  return {
    getTimeoutMs,
    recordDuration(durationMs) {
      if (2 * durationMs <= INITIAL_TIMEOUT_MS) return;
      raisedTimeoutMs = Math.max(getTimeoutMs(), 2 * durationMs);
      resetTime = Date.now() + RESET_DELAY_MS;
    },
  };
}
