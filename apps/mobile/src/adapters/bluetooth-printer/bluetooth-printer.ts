import { createSerialExecutor } from "@rockhead/client-core/concurrency";
import { PrinterError, type LabelPrinter } from "@rockhead/client-core/printing";

import { requireLocationForScan } from "./android-permissions";
import { requireBluetooth } from "./bluetooth-state";
import { createConnectionManager } from "./connection-manager";
import { scanForDevices } from "./device-scan";
import { queryFault, writeText } from "./printer-connection";

/** Zebra printers over Bluetooth LE. Nothing prompts until the first `scan`, `pair` or `print`. */
export function createBluetoothPrinter(): LabelPrinter {
  const connectionManager = createConnectionManager();
  // Keeps the chunks of two labels from interleaving.
  const runSerially = createSerialExecutor();
  let pairedPrinterId: string | null = null;

  async function pairPrinter(printerId: string): Promise<void> {
    await requireBluetooth();
    await connectionManager.runConnected(printerId, async () => {
      pairedPrinterId = printerId;
    });
  }

  async function forgetPrinter(): Promise<void> {
    pairedPrinterId = null;
    await connectionManager.disconnectPrinter();
  }

  async function printLabel(zpl: string): Promise<void> {
    const printerId = pairedPrinterId;
    if (printerId === null) throw new PrinterError("notPaired");
    await requireBluetooth();
    // A faulted printer buffers what it receives, so sending now would print a duplicate on retry.
    const fault = await connectionManager.runConnected(printerId, queryFault);
    if (fault) throw new PrinterError(fault);
    await connectionManager.runConnected(printerId, (connection) => writeText(connection, zpl));
  }

  return {
    async scan(onUpdate, signal) {
      await requireLocationForScan();
      await runSerially(requireBluetooth);
      await scanForDevices(onUpdate, signal);
    },
    pair: (printerId) => runSerially(() => pairPrinter(printerId)),
    restorePairing(printerId) {
      pairedPrinterId = printerId;
    },
    forget: () => runSerially(forgetPrinter),
    print: (zpl) => runSerially(() => printLabel(zpl)),
    subscribeToConnection: connectionManager.subscribe,
  };
}
