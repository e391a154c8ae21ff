import type { PrintJob } from "@rockhead/client-core/printing";

import { useCommand } from "../../queries/use-command";
import { useSessionServices } from "../../services/session-services";

/** Queues the label of a printed or removed job again. */
export function useRequeueJob(): (job: PrintJob) => void {
  const { printQueue } = useSessionServices();
  return useCommand(({ sample, containerNumber }: PrintJob) =>
    printQueue.enqueueLabels(sample.id, [containerNumber]),
  ).mutate;
}
