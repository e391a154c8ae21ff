import type { LogRecord } from "@rockhead/api-client";
import { findNextWaterReading, type ScheduledReading } from "@rockhead/domain/water";
import { useToast } from "@rockhead/ui/toast";
import { useNavigation } from "expo-router";
import { useEffect, useId, useState } from "react";

import { useServices } from "../../../services/app-context";

const TICK_INTERVAL_MS = 1000;

/**
 * Counts down to the next water reading and announces it when it is due, on whichever screen is in
 * front. Nothing is stored but `records`, so the countdown survives a restart.
 */
export function useWaterTimer(records: readonly LogRecord[]): ScheduledReading | null {
  const { clock, haptics, wakeLock } = useServices();
  const wakeLockTag = useId();
  const showToast = useToast();
  const navigation = useNavigation();
  const [reading, setReading] = useState<ScheduledReading | null>(null);
  const isRunning = reading !== null;
  const dueMinutes = reading?.remainingSeconds === 0 ? reading.elapsedMinutes : null;

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function updateReading(): void {
      setReading(findNextWaterReading(records, clock.getCurrentTime()));
      timer = setTimeout(updateReading, TICK_INTERVAL_MS);
    }
    timer = setTimeout(updateReading, 0);
    return () => clearTimeout(timer);
  }, [records, clock]);

  useEffect(() => {
    if (dueMinutes === null) return;
    haptics.signalSuccess();
    if (navigation.isFocused()) return;
    showToast({ message: `The ${dueMinutes} minute water reading is due`, isLong: true });
  }, [dueMinutes, haptics, navigation, showToast]);

  // A locked phone suspends timers, so the announcement would never come.
  useEffect(() => {
    if (!isRunning) return;
    wakeLock.acquire(wakeLockTag);
    return () => wakeLock.release(wakeLockTag);
  }, [isRunning, wakeLock, wakeLockTag]);

  return reading;
}
