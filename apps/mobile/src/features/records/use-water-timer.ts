import type { LogRecord } from "@rockhead/api-client";
import { findNextWaterReading, type ScheduledReading } from "@rockhead/domain/water";
import { useToast } from "@rockhead/ui/toast";
import { useNavigation } from "expo-router";
import { useEffect, useState } from "react";

import { useServices } from "../../services/app-context";

const TICK_INTERVAL_MS = 1000;

/**
 * Counts down to the next water reading and announces it when it is due, on whichever screen is in
 * front. Nothing is stored but `records`, so the countdown survives a restart.
 */
export function useWaterTimer(records: readonly LogRecord[]): ScheduledReading | null {
  const { clock, haptics } = useServices();
  const showToast = useToast();
  const navigation = useNavigation();
  const [reading, setReading] = useState<ScheduledReading | null>(null);
  const dueMinutes = reading?.remainingSeconds === 0 ? reading.elapsedMinutes : null;

  useEffect(() => {
    let timer = setTimeout(function updateReading() {
      setReading(findNextWaterReading(records, clock.getCurrentTime()));
      timer = setTimeout(updateReading, TICK_INTERVAL_MS);
    }, 0);
    return () => clearTimeout(timer);
  }, [records, clock]);

  useEffect(() => {
    if (dueMinutes === null) return;
    haptics.signalSuccess();
    if (navigation.isFocused()) return;
    showToast({ message: `The ${dueMinutes} minute water reading is due`, isLong: true });
  }, [dueMinutes, haptics, navigation, showToast]);

  return reading;
}
