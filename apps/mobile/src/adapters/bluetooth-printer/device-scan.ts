import { PrinterError, type DiscoveredDevice } from "@rockhead/client-core/printing";
import BleManager, { BleScanMode, type Peripheral } from "react-native-ble-manager";

import { rejectOnTimeout, waitForTimeoutOrAbort } from "./timeouts";
import { ADVERTISED_SERVICE_UUID } from "./zebra-protocol";

const SCAN_START_TIMEOUT_MS = 5_000;
const SCAN_DURATION_MS = 10_000;

export async function scanForDevices(
  onUpdate: (devices: readonly DiscoveredDevice[]) => void,
  signal?: AbortSignal,
): Promise<void> {
  if (signal?.aborted) return;
  const devicesById = new Map<string, DiscoveredDevice>();
  const subscription = BleManager.onDiscoverPeripheral((peripheral) => {
    const device = convertToDevice(peripheral);
    if (!device || !hasNewInformation(device, devicesById.get(device.id))) return;
    devicesById.set(device.id, device);
    const devices = [...devicesById.values()];
    onUpdate([
      ...devices.filter(({ isLikelyPrinter }) => isLikelyPrinter),
      ...devices.filter(({ isLikelyPrinter }) => !isLikelyPrinter),
    ]);
  });
  try {
    const scanStart = BleManager.scan({ scanMode: BleScanMode.LowLatency });
    await rejectOnTimeout(scanStart, SCAN_START_TIMEOUT_MS);
    await waitForTimeoutOrAbort(SCAN_DURATION_MS, signal);
    await BleManager.stopScan();
  } catch (cause) {
    throw new PrinterError("bluetoothOff", { cause });
  } finally {
    subscription.remove();
  }
}

/** Null for an anonymous device, which the user could not recognise. */
function convertToDevice({ id, name, advertising }: Peripheral): DiscoveredDevice | null {
  const isLikelyPrinter = (advertising.serviceUUIDs ?? []).some(
    (uuid) => uuid.toLowerCase() === ADVERTISED_SERVICE_UUID,
  );
  const displayName = advertising.localName || name;
  return displayName ? { id, name: displayName, isLikelyPrinter } : null;
}

/** A device advertises many times a second, and only some of its packets list its services. */
function hasNewInformation(device: DiscoveredDevice, knownDevice?: DiscoveredDevice): boolean {
  return !knownDevice || (device.isLikelyPrinter && !knownDevice.isLikelyPrinter);
}
