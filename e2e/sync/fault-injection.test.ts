import { saveNewRows } from "@rockhead/dev/fixtures/memory-store";
import { buildPhoto, buildRecord } from "@rockhead/dev/fixtures/synced-rows";

import {
  dropRequest,
  dropResponse,
  editRecordValues,
  syncInOrder,
  type TestDevice,
} from "../support/device";
import { expectConvergence, type Scenario, setUpScenarios } from "./sync-scenario";

interface Fault {
  countCalls(device: TestDevice): number;
  /** Arranges the failure of the call that follows `successCount` more calls. */
  injectFault(device: TestDevice, successCount: number): void;
  readonly restartsApp?: boolean;
}

const countRequests = ({ network }: TestDevice) => network.requestLog.length;
const countSqlCalls = ({ disk }: TestDevice) => disk.getCallCount();

const FAULTS: Record<string, Fault> = {
  "losing the Nth HTTP request": {
    countCalls: countRequests,
    injectFault: (device, successCount) =>
      device.network.interceptOnce(countRequests(device) + successCount, dropRequest),
  },
  "losing the Nth HTTP response": {
    countCalls: countRequests,
    injectFault: (device, successCount) =>
      device.network.interceptOnce(countRequests(device) + successCount, dropResponse),
  },
  "failing the Nth SQLite call": {
    countCalls: countSqlCalls,
    injectFault: ({ disk }, successCount) => disk.failCalls(successCount, 1),
  },
  "killing the app at the Nth SQLite call": {
    countCalls: countSqlCalls,
    injectFault: ({ disk }, successCount) => disk.failCalls(successCount, Infinity),
    restartsApp: true,
  },
};

const createScenario = setUpScenarios();

/** Leaves the rig with a token to refresh, rows to push, a conflict to raise and rows to pull. */
async function prepareSync({ rig, office, location }: Scenario) {
  const sharedRecord = buildRecord(location);
  await saveNewRows(rig.store, [sharedRecord]);
  await syncInOrder(rig, office);
  for (const device of [rig, office]) {
    const { role } = device.session.user;
    await editRecordValues(device, sharedRecord.id, { description: role, [role]: true });
    await saveNewRows(device.store, [buildPhoto(sharedRecord)]);
  }
  await office.completeSync();
  await rig.restartApp();
  return sharedRecord.id;
}

test.each(Object.entries(FAULTS))(
  "%s of a sync, then syncing again, converges for every N",
  async (_, fault) => {
    const scenario = await createScenario();
    const { rig, office } = scenario;
    await prepareSync(scenario);
    const initialCallCount = fault.countCalls(rig);
    await rig.completeSync();
    const callsPerSync = fault.countCalls(rig) - initialCallCount;
    expect(callsPerSync).toBeGreaterThanOrEqual(4);

    for (let successCount = 0; successCount < callsPerSync; successCount++) {
      const recordId = await prepareSync(scenario);
      fault.injectFault(rig, successCount);
      expect((await rig.session.sync.runSync()).errors).toHaveLength(1);

      if (fault.restartsApp) await rig.restartApp();
      await syncInOrder(rig, office);

      await expectConvergence(scenario, [rig, office]);
      expect(await rig.store.records.findRecord(recordId)).toMatchObject({
        values: { driller: true, engineer: true },
      });
      expect(await rig.store.conflicts.listRowConflicts(recordId)).toHaveLength(1);
    }
  },
);

test("failing the Nth SQLite call of a save stores neither the row nor its mutation", async () => {
  const scenario = await createScenario();
  const { rig, location } = scenario;
  const initialCallCount = countSqlCalls(rig);
  await saveNewRows(rig.store, [buildRecord(location)]);
  const callsPerSave = countSqlCalls(rig) - initialCallCount;
  await rig.completeSync();

  for (let successCount = 0; successCount < callsPerSave; successCount++) {
    rig.disk.failCalls(successCount, 1);

    await expect(saveNewRows(rig.store, [buildRecord(location)])).rejects.toThrow("disk is full");
    await expectConvergence(scenario, [rig]);
  }
});

describe("when a pull fills the disk", () => {
  async function fillDiskDuringPull() {
    const scenario = await createScenario();
    const { rig, office, location } = scenario;
    await saveNewRows(
      office.store,
      Array.from({ length: 100 }, () => buildRecord(location)),
    );
    await office.completeSync();
    // SQLite raises a limit below the file's size to that size.
    await rig.store.database.queryRows("PRAGMA max_page_count = 1");
    await rig.session.sync.runSync();
    return scenario;
  }

  test("the status and the log name the cause", async () => {
    const { rig } = await fillDiskDuringPull();

    expect(rig.session.sync.status.getState().lastError).toBe("storage_full");
    expect(await rig.store.syncLogs.listSyncLogs(1)).toMatchObject([{ errors: ["storage_full"] }]);
  });

  test("the next sync with free space converges", async () => {
    const scenario = await fillDiskDuringPull();

    await scenario.rig.store.database.queryRows("PRAGMA max_page_count = 100000");
    await scenario.rig.completeSync();

    await expectConvergence(scenario, [scenario.rig]);
  });
});
