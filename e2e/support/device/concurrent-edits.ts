import type { Account } from "@rockhead/dev/node/api/accounts";

import { getSharedServer } from "../server";
import { syncInOrder } from "./device-edits";
import { createSyncedDevice, type TestDevice } from "./test-device";

type AccountEdit = readonly [Account, (device: TestDevice) => Promise<unknown>];

/** Makes each edit, in order, on its own device before any of them syncs. The last one is the latest. */
export async function syncConcurrentEdits(...edits: readonly AccountEdit[]): Promise<void> {
  const devices: TestDevice[] = [];
  for (const [account, applyEdit] of edits) {
    const device = await createSyncedDevice(getSharedServer().url, account);
    devices.push(device);
    await applyEdit(device);
  }
  // A clock that has advanced since the save dates the edit earlier, by more than any request's latency.
  devices.forEach((device, index) => {
    device.clockOffsetMs = (devices.length - 1 - index) * 60_000;
  });
  await syncInOrder(...devices);
  await Promise.all(devices.map((device) => device.dispose()));
}
