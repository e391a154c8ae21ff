import type { Unsubscribe } from "@rockhead/client-core/platform";
import {
  PrinterError,
  type DiscoveredDevice,
  type LabelPrinter,
  type PrinterConnectionState,
  type PrinterErrorCode,
} from "@rockhead/client-core/printing";
import { createStore } from "zustand/vanilla";

export const FAKE_PRINTER_DEVICE: DiscoveredDevice = {
  id: "fake-printer",
  name: "Zebra ZQ521",
  isLikelyPrinter: true,
};

export const FAKE_UNSUPPORTED_DEVICE: DiscoveredDevice = {
  id: "fake-speaker",
  name: "Cabin speaker",
  isLikelyPrinter: false,
};

export interface FakePrinter extends LabelPrinter {
  /** The ZPL of each printed label, oldest first. The array is replaced on each print. */
  getLabels(): readonly string[];
  subscribeToLabels(listener: (labels: readonly string[]) => void): Unsubscribe;
  /** Fails the next `failureCount` calls that `code` applies to, or all of them by default. */
  injectFailure(code: PrinterErrorCode, failureCount?: number): void;
  clearFailure(): void;
}

const SCAN_ERROR_CODES = ["permissionDenied", "bluetoothOff", "bluetoothUnavailable"] as const;
const CONNECTION_ERROR_CODES = [...SCAN_ERROR_CODES, "outOfRange", "unsupportedPrinter"] as const;

export function createFakePrinter(): FakePrinter {
  const labels = createStore<readonly string[]>(() => []);
  const connection = createStore<PrinterConnectionState>(() => "disconnected");
  let isPaired = false;
  let failure: { code: PrinterErrorCode; remainingCount: number } | null = null;

  function throwInjectedFailure(applicableCodes?: readonly PrinterErrorCode[]): void {
    if (!failure || failure.remainingCount <= 0) return;
    if (applicableCodes && !applicableCodes.includes(failure.code)) return;
    failure.remainingCount -= 1;
    throw new PrinterError(failure.code);
  }

  function connectPrinter(): void {
    try {
      throwInjectedFailure(CONNECTION_ERROR_CODES);
    } catch (error) {
      connection.setState("disconnected");
      throw error;
    }
    connection.setState("connected");
  }

  return {
    async scan(onUpdate) {
      throwInjectedFailure(SCAN_ERROR_CODES);
      onUpdate([FAKE_PRINTER_DEVICE, FAKE_UNSUPPORTED_DEVICE]);
    },
    async pair(printerId) {
      if (printerId !== FAKE_PRINTER_DEVICE.id) throw new PrinterError("unsupportedPrinter");
      connectPrinter();
      isPaired = true;
    },
    restorePairing() {
      isPaired = true;
    },
    async forget() {
      isPaired = false;
      connection.setState("disconnected");
    },
    async print(zpl) {
      if (!isPaired) throw new PrinterError("notPaired");
      connectPrinter();
      throwInjectedFailure();
      labels.setState([...labels.getState(), zpl], true);
    },
    subscribeToConnection: connection.subscribe,
    getLabels: labels.getState,
    subscribeToLabels: labels.subscribe,
    injectFailure(code, failureCount = Infinity) {
      failure = { code, remainingCount: failureCount };
    },
    clearFailure() {
      failure = null;
    },
  };
}
