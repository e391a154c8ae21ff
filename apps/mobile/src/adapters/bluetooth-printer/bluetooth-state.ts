import { PrinterError, type PrinterErrorCode } from "@rockhead/client-core/printing";
import BleManager, { BleState } from "react-native-ble-manager";

import { requireBluetoothPermissions } from "./android-permissions";
import { waitForEvent } from "./timeouts";

/** iOS reports `unknown` for as long as its permission prompt is open. */
const STABLE_STATE_TIMEOUT_MS = 60_000;
const TRANSIENT_STATES = [BleState.Unknown, BleState.Resetting, BleState.TurningOn];

const ERROR_CODES_BY_STATE: Partial<Record<BleState, PrinterErrorCode>> = {
  [BleState.Unknown]: "permissionDenied",
  [BleState.Unauthorized]: "permissionDenied",
  [BleState.Unsupported]: "bluetoothUnavailable",
};

/** May prompt. Calls must not overlap: on iOS a second `start` replaces the central manager. */
export async function requireBluetooth(): Promise<void> {
  await requireBluetoothPermissions();
  if (!(await BleManager.isStarted())) await startManager();
  const state = await waitForStableState();
  if (state !== BleState.On) throw new PrinterError(ERROR_CODES_BY_STATE[state] ?? "bluetoothOff");
}

/** On Android, `start` rejects if the device has no Bluetooth adapter. */
async function startManager(): Promise<void> {
  try {
    await BleManager.start({ showAlert: false });
  } catch (cause) {
    throw new PrinterError("bluetoothUnavailable", { cause });
  }
}

async function waitForStableState(): Promise<BleState> {
  const stableState = await waitForEvent<BleState>({
    subscribe: (onValue) =>
      BleManager.onDidUpdateState(({ state }) => {
        if (!TRANSIENT_STATES.includes(state)) onValue(state);
      }),
    // `checkState` emits the current state as an event.
    trigger: () => BleManager.checkState(),
    timeoutMs: STABLE_STATE_TIMEOUT_MS,
  });
  return stableState ?? BleState.Unknown;
}
