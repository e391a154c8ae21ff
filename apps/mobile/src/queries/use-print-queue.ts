import type { PrintQueue } from "@rockhead/client-core/printing";
import { useToast } from "@rockhead/ui/toast";
import { useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { useStore } from "zustand";

import { useSettings } from "../services/app-context";
import { useSessionServices } from "../services/session-services";
import { refreshQueries } from "./query-client";

const KEY_PREFIX = "printQueue";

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

/** Reads the print queue, and again after each change to it while the screen is focused. */
export function usePrintQueueQuery<Data>(
  key: readonly unknown[],
  readData: (printQueue: PrintQueue) => Promise<Data>,
): UseQueryResult<Data> {
  const { printQueue } = useSessionServices();
  const queryClient = useQueryClient();

  useEffect(
    () => printQueue.state.subscribe(() => void refreshQueries(queryClient, KEY_PREFIX)),
    [printQueue, queryClient],
  );

  return useQuery({
    queryKey: [KEY_PREFIX, ...key],
    queryFn: () => readData(printQueue),
    enabled: useIsFocused(),
  });
}
