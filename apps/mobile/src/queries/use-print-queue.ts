import { useToast } from "@rockhead/ui/toast";
import { useStore } from "zustand";

import { useSettings } from "../services/app-context";
import { useSessionServices } from "../services/session-services";

/** Call the result after a sample's first save. It never rejects, because the save has succeeded. */
export function useAutoPrint(): (sampleId: string) => Promise<void> {
  const { printQueue } = useSessionServices();
  const { isAutoPrintOn } = useSettings();
  const showToast = useToast();

  return async (sampleId) => {
    if (!isAutoPrintOn) return;
    try {
      await printQueue.enqueueLabels(sampleId);
    } catch {
      showToast({
        message: "The sample is saved, but its label wasn’t queued. Open the sample to print it.",
        isLong: true,
      });
    }
  };
}

export function usePrintJobCount(): number {
  return useStore(useSessionServices().printQueue.state, (state) => state.jobCount);
}
