import type { Clock } from "@rockhead/client-core/platform";

export interface FakeClock extends Clock {
  advanceTime(milliseconds: number): void;
}

/** Runs at real speed, ahead of real time by the sum of its advances. */
export function createFakeClock(): FakeClock {
  let offsetMs = 0;
  return {
    getCurrentTime: () => new Date(Date.now() + offsetMs),
    advanceTime(milliseconds) {
      offsetMs += milliseconds;
    },
  };
}
