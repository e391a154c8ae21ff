import type { Unsubscribe } from "@rockhead/client-core/platform";
import { PrinterError, type PrinterConnectionState } from "@rockhead/client-core/printing";
import BleManager, { BleState } from "react-native-ble-manager";
import { createStore } from "zustand/vanilla";

import { closeConnection, openConnection, type PrinterConnection } from "./printer-connection";

/** Holds at most one connection. Calls must not overlap. */
interface ConnectionManager {
  /** Connects if necessary. Any failure closes the connection, so the next call starts a new one. */
  runConnected<Result>(
    printerId: string,
    operation: (connection: PrinterConnection) => Promise<Result>,
  ): Promise<Result>;
  disconnectPrinter(): Promise<void>;
  subscribe(listener: (state: PrinterConnectionState) => void): Unsubscribe;
}

export function createConnectionManager(): ConnectionManager {
  const stateStore = createStore<PrinterConnectionState>(() => "disconnected");
  let connection: PrinterConnection | null = null;

  function clearConnection(): void {
    connection = null;
    stateStore.setState("disconnected");
  }

  async function connectPrinter(printerId: string): Promise<PrinterConnection> {
    if (connection?.printerId === printerId) return connection;
    await disconnectPrinter();
    stateStore.setState("connecting");
    connection = await openConnection(printerId);
    stateStore.setState("connected");
    return connection;
  }

  async function disconnectPrinter(printerId = connection?.printerId): Promise<void> {
    clearConnection();
    if (printerId !== undefined) await closeConnection(printerId);
  }

  BleManager.onDisconnectPeripheral(({ peripheral }) => {
    if (peripheral === connection?.printerId) clearConnection();
  });
  BleManager.onDidUpdateState(({ state }) => {
    if (state !== BleState.On) clearConnection();
  });

  return {
    async runConnected(printerId, operation) {
      try {
        return await operation(await connectPrinter(printerId));
      } catch (cause) {
        await disconnectPrinter(printerId);
        throw cause instanceof PrinterError ? cause : new PrinterError("outOfRange", { cause });
      }
    },
    disconnectPrinter,
    subscribe: stateStore.subscribe,
  };
}
