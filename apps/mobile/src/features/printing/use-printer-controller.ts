import {
  type PrinterPairingState,
  type PrintQueueState,
  printWithRetry,
} from "@rockhead/client-core/printing";
import { renderTestLabel } from "@rockhead/formats/zpl";
import { useToast } from "@rockhead/ui/toast";
import { useMutation } from "@tanstack/react-query";
import { useStore } from "zustand";

import { useCommand } from "../../queries/use-command";
import { usePrinterPairing, useServices, useSettings } from "../../services/app-context";
import { useSessionServices } from "../../services/session-services";

export interface PrinterController extends PrinterPairingState {
  readonly queue: PrintQueueState;
  readonly isPrintingTestLabel: boolean;
  readonly testLabelError: unknown;
  printTestLabel(): void;
  retryQueue(): void;
  forgetPrinter(): void;
}

export function usePrinterController(): PrinterController {
  const { labelPrinter } = useServices();
  const { labelSize } = useSettings();
  const { printQueue } = useSessionServices();
  const printerPairing = usePrinterPairing();
  const pairingState = useStore(printerPairing.state);
  const queue = useStore(printQueue.state);
  const showToast = useToast();

  const testLabel = useMutation({
    mutationFn: () => printWithRetry(labelPrinter, renderTestLabel(labelSize)),
    onSuccess: () => showToast({ message: "Test label sent to the printer" }),
  });
  const forget = useCommand(() => printerPairing.forgetPrinter());

  return {
    ...pairingState,
    queue,
    isPrintingTestLabel: testLabel.isPending,
    testLabelError: testLabel.error,
    printTestLabel: testLabel.mutate,
    retryQueue() {
      testLabel.reset();
      void printQueue.printJobs();
    },
    forgetPrinter() {
      testLabel.reset();
      forget.mutate();
    },
  };
}
