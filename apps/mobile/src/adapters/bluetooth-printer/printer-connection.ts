import { PrinterError } from "@rockhead/client-core/printing";
import { Platform } from "react-native";
import BleManager from "react-native-ble-manager";

import { rejectOnTimeout, waitForEvent } from "./timeouts";
import {
  CANCEL_PARTIAL_LABEL_COMMAND,
  parseFault,
  QUERY_STATUS_COMMAND,
  REPLY_CHARACTERISTIC_UUID,
  REPLY_TERMINATOR,
  SELECT_ZPL_COMMAND,
  SERVICE_UUID,
  WRITE_CHARACTERISTIC_UUID,
  type PrinterFault,
} from "./zebra-protocol";

const OPERATION_TIMEOUT_MS = 10_000;
/** A printer that requires encryption opens the system's pairing dialog on first access. */
const BONDING_TIMEOUT_MS = 30_000;
const STATUS_REPLY_TIMEOUT_MS = 2_000;
const DISCONNECT_EVENT_TIMEOUT_MS = 1_000;

const REQUESTED_MTU = 512;
const ATT_HEADER_BYTES = 3;
const MIN_CHUNK_BYTES = 20;
/** The longest attribute value. Android 14 negotiates an MTU of 517 whatever is requested. */
const MAX_CHUNK_BYTES = 512;

export interface PrinterConnection {
  readonly printerId: string;
  readonly chunkBytes: number;
}

/** The caller must call `closeConnection` if this rejects: iOS would keep trying to connect. */
export async function openConnection(printerId: string): Promise<PrinterConnection> {
  await rejectOnTimeout(BleManager.connect(printerId), OPERATION_TIMEOUT_MS);
  const { services } = await rejectOnTimeout(
    BleManager.retrieveServices(printerId),
    OPERATION_TIMEOUT_MS,
  );
  if (!services?.some((service) => service.uuid === SERVICE_UUID)) {
    throw new PrinterError("unsupportedPrinter");
  }
  const chunkBytes = await rejectOnTimeout(negotiateChunkBytes(printerId), OPERATION_TIMEOUT_MS);
  await rejectOnTimeout(
    BleManager.startNotification(printerId, SERVICE_UUID, REPLY_CHARACTERISTIC_UUID),
    BONDING_TIMEOUT_MS,
  );
  const connection = { printerId, chunkBytes };
  await writeText(connection, SELECT_ZPL_COMMAND);
  await writeText(connection, CANCEL_PARTIAL_LABEL_COMMAND);
  return connection;
}

/** Waits for the disconnect event, because on iOS a late one would fail the next `connect`. */
export async function closeConnection(printerId: string): Promise<void> {
  await waitForEvent<void>({
    subscribe: (onValue) =>
      BleManager.onDisconnectPeripheral(({ peripheral }) => {
        if (peripheral === printerId) onValue();
      }),
    // `disconnect` rejects only for an unknown peripheral, which has no connection to close.
    trigger: () => BleManager.disconnect(printerId).catch(() => undefined),
    timeoutMs: DISCONNECT_EVENT_TIMEOUT_MS,
  });
}

/** Null also if the printer does not reply. */
export async function queryFault(connection: PrinterConnection): Promise<PrinterFault | null> {
  const replyBytes: number[] = [];
  await waitForEvent<void>({
    subscribe: (onValue) =>
      BleManager.onDidUpdateValueForCharacteristic(({ peripheral, value }) => {
        if (peripheral !== connection.printerId) return;
        replyBytes.push(...value);
        if (value.includes(REPLY_TERMINATOR)) onValue();
      }),
    trigger: () => writeText(connection, QUERY_STATUS_COMMAND),
    timeoutMs: STATUS_REPLY_TIMEOUT_MS,
  });
  return parseFault(new TextDecoder().decode(Uint8Array.from(replyBytes)));
}

/** Splits `text` here: the library's own splitting on Android ignores all but the last chunk's status. */
export async function writeText(
  { printerId, chunkBytes }: PrinterConnection,
  text: string,
): Promise<void> {
  const bytes = new TextEncoder().encode(text);
  for (let offset = 0; offset < bytes.length; offset += chunkBytes) {
    const chunk = Array.from(bytes.subarray(offset, offset + chunkBytes));
    await rejectOnTimeout(
      BleManager.write(printerId, SERVICE_UUID, WRITE_CHARACTERISTIC_UUID, chunk, chunkBytes),
      OPERATION_TIMEOUT_MS,
    );
  }
}

async function negotiateChunkBytes(printerId: string): Promise<number> {
  // iOS negotiates by itself. Its limit for writes without response is the MTU less the header.
  const payloadBytes =
    Platform.OS === "android"
      ? BleManager.requestMTU(printerId, REQUESTED_MTU).then((mtu) => mtu - ATT_HEADER_BYTES)
      : BleManager.getMaximumWriteValueLengthForWithoutResponse(printerId);
  return Math.min(await payloadBytes.catch(() => MIN_CHUNK_BYTES), MAX_CHUNK_BYTES);
}
