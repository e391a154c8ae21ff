import { createStore, type StoreApi } from "zustand/vanilla";

import type { KeyValueStore } from "../platform";
import type { LabelPrinter, PrinterConnectionState, PrinterDevice } from "./label-printer";

const STORAGE_KEY = "pairedPrinter";

export interface PrinterPairingState {
  readonly pairedPrinter: PrinterDevice | null;
  /** `disconnected` is normal for a paired printer: it connects when there is a label to print. */
  readonly connectionState: PrinterConnectionState;
}

/** The device's printer, remembered across launches and shared by everyone who signs in. */
export interface PrinterPairing {
  readonly state: StoreApi<PrinterPairingState>;
  /** Call once at launch. Neither connects nor prompts. */
  restorePairing(): Promise<void>;
  pairPrinter(device: PrinterDevice): Promise<void>;
  forgetPrinter(): Promise<void>;
}

export function createPrinterPairing(
  printer: LabelPrinter,
  settingsStore: KeyValueStore,
): PrinterPairing {
  const state = createStore<PrinterPairingState>(() => ({
    pairedPrinter: null,
    connectionState: "disconnected",
  }));
  printer.subscribeToConnection((connectionState) => state.setState({ connectionState }));

  return {
    state,
    async restorePairing() {
      const storedJson = await settingsStore.getItem(STORAGE_KEY);
      if (storedJson === null) return;
      const pairedPrinter = JSON.parse(storedJson) as PrinterDevice;
      printer.restorePairing(pairedPrinter.id);
      state.setState({ pairedPrinter });
    },
    async pairPrinter({ id, name }) {
      await printer.pair(id);
      await settingsStore.setItem(STORAGE_KEY, JSON.stringify({ id, name }));
      state.setState({ pairedPrinter: { id, name } });
    },
    async forgetPrinter() {
      await settingsStore.removeItem(STORAGE_KEY);
      state.setState({ pairedPrinter: null });
      await printer.forget();
    },
  };
}
