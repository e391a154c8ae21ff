import {
  evaluateGpsMeasurement,
  type GpsAverage,
  type GpsFix,
  type GpsMeasurement,
} from "@rockhead/domain/coordinates";
import { useEffect, useEffectEvent, useState } from "react";

import { useServices } from "../../services/app-context";
import type { GpsProblem } from "./gps-presentation";

const UPDATE_INTERVAL_MS = 250;

export interface GpsMeasurementListeners {
  readonly onComplete: (average: GpsAverage) => void;
  readonly onProblem: (problem: GpsProblem) => void;
}

/** Runs one measurement from mount. The caller unmounts it when either listener is called. */
export function useGpsMeasurement({
  onComplete,
  onProblem,
}: GpsMeasurementListeners): GpsMeasurement {
  const { positionProvider, clock } = useServices();
  const [measurement, setMeasurement] = useState<GpsMeasurement>({ phase: "searching" });

  const reportFailure = useEffectEvent(() => onProblem("failed"));
  const reportMeasurement = useEffectEvent((nextMeasurement: GpsMeasurement) => {
    if (nextMeasurement.phase === "complete") onComplete(nextMeasurement.average);
    else if (nextMeasurement.phase === "timedOut") onProblem("noSignal");
    else setMeasurement(nextMeasurement);
  });

  useEffect(() => {
    const startTimeMs = clock.getCurrentTime().getTime();
    const fixes: GpsFix[] = [];
    const stopWatching = positionProvider.watchFixes(
      (fix) => fixes.push(fix),
      () => reportFailure(),
    );
    const timer = setInterval(() => {
      reportMeasurement(
        evaluateGpsMeasurement(fixes, startTimeMs, clock.getCurrentTime().getTime()),
      );
    }, UPDATE_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      stopWatching();
    };
  }, [positionProvider, clock]);

  return measurement;
}
