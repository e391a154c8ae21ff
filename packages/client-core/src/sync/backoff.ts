const INITIAL_DELAY_MS = 2000;
const MAX_DELAY_MS = 5 * 60_000;
/** Spreads out the devices that lost the same server at the same moment. */
const JITTER_RATIO = 0.25;

export interface BackoffTimer {
  /** Replaces any scheduled call. Each delay is twice the previous one, up to five minutes. */
  scheduleRetry(): void;
  /** Cancels any scheduled call and returns to the shortest delay. */
  reset(): void;
}

export function createBackoffTimer(callback: () => void): BackoffTimer {
  let delayMs = INITIAL_DELAY_MS;
  let timer: ReturnType<typeof setTimeout> | undefined;

  return {
    scheduleRetry() {
      clearTimeout(timer);
      timer = setTimeout(callback, delayMs * (1 - Math.random() * JITTER_RATIO));
      delayMs = Math.min(delayMs * 2, MAX_DELAY_MS);
    },
    reset() {
      clearTimeout(timer);
      delayMs = INITIAL_DELAY_MS;
    },
  };
}
