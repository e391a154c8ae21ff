import { saveNewRows } from "@rockhead/dev/fixtures/memory-store";
import { buildRecord } from "@rockhead/dev/fixtures/synced-rows";
import { waitUntil } from "@rockhead/dev/node/system/wait-until";

import { createSyncedDevice, respondWith, type TestDevice } from "../support/device";
import { expectConvergence, setUpScenarios } from "./sync-scenario";

const createScenario = setUpScenarios();

async function createAutomaticScenario() {
  const scenario = await createScenario();
  const { organization, engineer, location } = scenario;
  const device = await createSyncedDevice(organization.server.url, engineer, {
    hasAutomaticSync: true,
  });
  return { ...scenario, device, record: buildRecord(location) };
}

function waitUntilSynced({ store }: TestDevice, recordId: string) {
  return waitUntil(
    "the record is synced",
    async () => (await store.records.findRecord(recordId))?.syncState === "synced",
  );
}

test("a save reaches the server after one 503, with no user action", async () => {
  const scenario = await createAutomaticScenario();
  const { device, record } = scenario;
  device.network.interceptOnce("/sync/push", respondWith(503, "Service Unavailable"));

  await saveNewRows(device.store, [record]);
  await waitUntilSynced(device, record.id);

  expect(device.network.requestLog.filter((entry) => entry === "POST /sync/push")).toHaveLength(2);
  await expectConvergence(scenario, [device]);
});

test("an office tablet shows each of a rig's new records without a tap", async () => {
  const scenario = await createAutomaticScenario();
  const { device, rig, location } = scenario;

  // The syncs at launch could fetch the first record, but only a notification fetches the last.
  for (const record of Array.from({ length: 3 }, () => buildRecord(location))) {
    await saveNewRows(rig.store, [record]);
    await rig.completeSync();
    await waitUntilSynced(device, record.id);
  }

  await expectConvergence(scenario, [device]);
});
