import { startOfDay } from "date-fns/startOfDay";
import { useCallback, useSyncExternalStore } from "react";

import { useServices } from "./app-context";

const CHECK_INTERVAL_MS = 60_000;

/** The start of the current day, for wording such as "Today" on a screen that stays mounted overnight. */
export function useToday(): Date {
  const { clock, foregroundMonitor } = useServices();
  const subscribeToTime = useCallback(
    (listener: () => void) => {
      const timer = setInterval(listener, CHECK_INTERVAL_MS);
      const unsubscribe = foregroundMonitor.subscribe(listener);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [foregroundMonitor],
  );
  return new Date(
    useSyncExternalStore(subscribeToTime, () => startOfDay(clock.getCurrentTime()).getTime()),
  );
}
