import type { GpsAverage } from "@rockhead/domain/coordinates";
import { useState } from "react";
import { Keyboard } from "react-native";

import { useServices } from "../../services/app-context";
import type { GpsProblem } from "./gps-presentation";
import { createGpsEdits, wouldGpsReplaceSurvey } from "./position-form";
import type { LocationEditorController } from "./use-location-editor-controller";

type GpsStep = "idle" | "confirming" | "requestingPermission" | "measuring";

interface GpsController {
  readonly step: GpsStep;
  /** Why the last attempt gave no position. */
  readonly problem: GpsProblem | null;
  /** Asks first if a surveyed position would be replaced. */
  readonly requestMeasurement: () => void;
  readonly startMeasurement: () => Promise<void>;
  readonly cancelMeasurement: () => void;
  readonly applyAverage: (average: GpsAverage) => void;
  readonly reportProblem: (problem: GpsProblem) => void;
}

export function useGpsController({
  scope,
  fields,
  applyEdits,
}: LocationEditorController): GpsController {
  const { positionProvider, haptics } = useServices();
  const [step, setStep] = useState<GpsStep>("idle");
  const [problem, setProblem] = useState<GpsProblem | null>(null);

  function reportProblem(nextProblem: GpsProblem): void {
    setStep("idle");
    setProblem(nextProblem);
    haptics.signalFailure();
  }

  async function startMeasurement(): Promise<void> {
    setProblem(null);
    setStep("requestingPermission");
    const permission = await positionProvider.requestPermission().catch(() => "failed" as const);
    if (permission === "granted") setStep("measuring");
    else reportProblem(permission);
  }

  return {
    step,
    problem,
    startMeasurement,
    reportProblem,
    cancelMeasurement: () => setStep("idle"),
    requestMeasurement() {
      Keyboard.dismiss();
      if (wouldGpsReplaceSurvey(fields, scope.project)) setStep("confirming");
      else void startMeasurement();
    },
    applyAverage(average) {
      const edits = createGpsEdits(average, fields, scope.project);
      if (!edits) return reportProblem("outsideGrid");
      setStep("idle");
      applyEdits(edits);
      haptics.signalSuccess();
    },
  };
}
