import { saveNewRows } from "@rockhead/dev/fixtures/memory-store";
import { buildRecord } from "@rockhead/dev/fixtures/synced-rows";

import { editLocation, editRecordValues, syncInOrder, type TestDevice } from "../support/device";
import { expectConvergence, setUpScenarios } from "./sync-scenario";

const HOUR_MS = 3_600_000;
const YEAR_MS = 365 * 24 * HOUR_MS;
const ARRIVAL_ORDERS = [
  ["rig", "office"],
  ["office", "rig"],
] as const;

const createScenario = setUpScenarios();

async function editAnHourAgo(device: TestDevice, recordId: string, description: string) {
  device.clockOffsetMs -= HOUR_MS;
  await editRecordValues(device, recordId, { description });
  device.clockOffsetMs += HOUR_MS;
}

describe.each(ARRIVAL_ORDERS)("when the %s syncs before the %s", (first, second) => {
  test("the later edit of a field wins and both sync logs keep the loser", async () => {
    const scenario = await createScenario();
    const { rig, office, stratum, driller } = scenario;
    await editAnHourAgo(rig, stratum.id, "Earlier");
    await editRecordValues(office, stratum.id, { description: "Later" });

    await syncInOrder(scenario[first], scenario[second], scenario[first]);

    const loser = { fields: { "values.description": "Earlier" }, userId: driller.user.id };
    for (const { store } of [rig, office]) {
      expect((await store.records.findRecord(stratum.id))?.values.description).toBe("Later");
      expect(await store.syncLogs.listSyncLogs(1)).toMatchObject([{ conflicts: [{ loser }] }]);
    }
  });

  test("a clock one year ahead does not make an earlier edit win", async () => {
    const scenario = await createScenario();
    const { rig, office, stratum } = scenario;
    rig.clockOffsetMs = YEAR_MS;
    await editAnHourAgo(rig, stratum.id, "Earlier");
    await editRecordValues(office, stratum.id, { description: "Later" });

    await syncInOrder(scenario[first], scenario[second], scenario[first]);

    expect((await rig.store.records.findRecord(stratum.id))?.values.description).toBe("Later");
  });

  test("an edit beats a later delete", async () => {
    const scenario = await createScenario();
    const { rig, office, stratum } = scenario;
    await editAnHourAgo(rig, stratum.id, "Edited");
    await office.store.deleteRow("record", stratum.id);

    await syncInOrder(scenario[first], scenario[second], scenario[first]);

    expect(await office.store.records.findRecord(stratum.id)).toMatchObject({
      deleted: false,
      values: { description: "Edited" },
    });
    await expectConvergence(scenario, [rig, office]);
  });

  test("a location deleted while another device logs in it is kept", async () => {
    const scenario = await createScenario();
    const { rig, office, location } = scenario;
    const newStratum = buildRecord(location);
    await saveNewRows(rig.store, [newStratum]);
    await office.store.deleteRow("location", location.id);

    await syncInOrder(scenario[first], scenario[second], scenario[first]);

    expect(await office.store.locations.findLocation(location.id)).toMatchObject({
      deleted: false,
    });
    expect(await office.store.records.listLocationRecords(location.id)).toMatchObject([
      { id: newStratum.id },
    ]);
    await expectConvergence(scenario, [rig, office]);
  });
});

test("a restored losing value becomes current on every device", async () => {
  const { rig, office, stratum } = await createScenario();
  await editAnHourAgo(rig, stratum.id, "Earlier");
  await editRecordValues(office, stratum.id, { description: "Later" });
  await syncInOrder(office, rig);
  const [conflict] = await rig.store.conflicts.listRowConflicts(stratum.id);

  await rig.store.conflicts.restoreLosingValue(conflict!.id);
  await syncInOrder(rig, office);

  expect((await office.store.records.findRecord(stratum.id))?.values.description).toBe("Earlier");
});

describe("two positions of one location", () => {
  async function createPositionConflict() {
    const scenario = await createScenario();
    const { rig, office, location } = scenario;
    await editLocation(rig, location.id, { lat: 51.1, lon: -1.1, positionSource: "gps" });
    await editLocation(office, location.id, { lat: 51.2, lon: -1.2, positionSource: "manual" });
    await syncInOrder(rig, office, rig);
    return scenario;
  }

  test("mark it as a conflict on both devices", async () => {
    const { rig, office, location, project } = await createPositionConflict();

    for (const { store } of [rig, office]) {
      expect(await store.locations.findLocation(location.id)).toMatchObject({
        lat: 51.1,
        syncState: "conflict",
      });
      expect(await store.projects.findProject(project.id)).toMatchObject({ conflictCount: 1 });
    }
  });

  test.each([
    ["winner", 51.1],
    ["loser", 51.2],
  ] as const)("are settled everywhere by an offline choice of the %s", async (side, lat) => {
    const { rig, office, location } = await createPositionConflict();
    const [conflict] = await rig.store.conflicts.listOpenConflicts();

    await rig.store.conflicts.choosePosition(conflict!.id, side);
    expect(await rig.store.conflicts.listOpenConflicts()).toEqual([]);
    await syncInOrder(rig, office);

    expect(await office.store.locations.findLocation(location.id)).toMatchObject({
      lat,
      syncState: "synced",
    });
  });
});
