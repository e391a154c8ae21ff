import { saveNewRows } from "@rockhead/dev/fixtures/memory-store";
import { buildLocation, buildRecord } from "@rockhead/dev/fixtures/synced-rows";

import {
  createSyncedDevice,
  editLocation,
  editRecordValues,
  runDuringRequest,
  syncInOrder,
  type TestDevice,
} from "../support/device";
import { expectConvergence, setUpScenarios } from "./sync-scenario";

const createScenario = setUpScenarios();

async function recordSyncRequests(device: TestDevice) {
  const requestCount = device.network.requestLog.length;
  await device.completeSync();
  return device.network.requestLog.slice(requestCount);
}

test("a sync with no changes is one request", async () => {
  const { rig } = await createScenario();

  expect(await recordSyncRequests(rig)).toEqual(["GET /projects"]);
});

test("a day's 200 records take three requests and are not downloaded again", async () => {
  const { rig, location } = await createScenario();
  await saveNewRows(
    rig.store,
    Array.from({ length: 200 }, () => buildRecord(location)),
  );

  expect(await recordSyncRequests(rig)).toEqual([
    "GET /projects",
    "POST /sync/push",
    "GET /sync/pull",
  ]);
  expect(await rig.store.syncLogs.listSyncLogs(1)).toMatchObject([{ pushed: 200, pulled: 0 }]);
});

test("records that fill several batches and pages all arrive", async () => {
  const scenario = await createScenario();
  const { rig, office, location } = scenario;
  await saveNewRows(
    rig.store,
    Array.from({ length: 2100 }, () => buildRecord(location)),
  );

  await syncInOrder(rig, office);

  expect(await office.store.syncLogs.listSyncLogs(1)).toMatchObject([{ pulled: 2100 }]);
  await expectConvergence(scenario, [rig, office]);
});

test("the status passes through each phase and reports the push's size", async () => {
  const { rig, location } = await createScenario();
  await saveNewRows(rig.store, [buildRecord(location), buildRecord(location)]);
  const listener = jest.fn();
  rig.session.sync.status.subscribe(listener);

  await rig.completeSync();

  expect(listener.mock.calls.map(([status]) => status)).toMatchObject([
    { phase: "projects" },
    { phase: "packs" },
    { phase: "push", progress: { completedCount: 0, totalCount: 2 } },
    { phase: "pull" },
    { phase: "idle", lastError: null },
  ]);
});

test("requests made during a sync share one further sync", async () => {
  const { rig } = await createScenario();
  const followUps: Promise<void>[] = [];
  const requestCount = rig.network.requestLog.length;
  rig.network.interceptOnce(
    "/projects",
    runDuringRequest(async () => followUps.push(rig.completeSync(), rig.completeSync())),
  );

  await rig.completeSync();
  await Promise.all(followUps);

  expect(rig.network.requestLog.slice(requestCount)).toEqual(["GET /projects", "GET /projects"]);
});

test("an edit made during a push reaches the other device", async () => {
  const { rig, office, stratum } = await createScenario();
  await editRecordValues(rig, stratum.id, { description: "First" });
  rig.network.interceptOnce(
    "/sync/push",
    runDuringRequest(() => editRecordValues(rig, stratum.id, { description: "Second" })),
  );

  await syncInOrder(rig, office);

  expect(await office.store.records.findRecord(stratum.id)).toMatchObject({
    values: { description: "Second" },
  });
});

test("an edit made during a pull merges with the pulled edit", async () => {
  const { rig, office, stratum } = await createScenario();
  await editRecordValues(office, stratum.id, { geology: "Alluvium" });
  rig.network.interceptOnce(
    "/sync/pull",
    runDuringRequest(() => editRecordValues(rig, stratum.id, { description: "Soft CLAY" })),
  );

  await syncInOrder(office, rig, rig);

  expect(await rig.store.records.findRecord(stratum.id)).toMatchObject({
    values: { geology: "Alluvium", description: "Soft CLAY" },
  });
});

test("a form that was open during a pull does not undo the pulled value", async () => {
  const { rig, office, stratum } = await createScenario();
  await editRecordValues(office, stratum.id, { geology: "Alluvium" });
  await syncInOrder(office, rig);

  const after = { ...stratum, values: { ...stratum.values, description: "Soft CLAY" } };
  await rig.store.saveChanges([{ rowType: "record", before: stratum, after }]);
  await syncInOrder(rig, office);

  expect(await office.store.records.findRecord(stratum.id)).toMatchObject({
    values: { geology: "Alluvium", description: "Soft CLAY" },
  });
  expect(await office.store.conflicts.listRowConflicts(stratum.id)).toEqual([]);
});

test("a full-precision GPS position returns identical and raises no false conflict", async () => {
  const { rig, office, project } = await createScenario();
  const locations = Array.from({ length: 100 }, (_, index) =>
    buildLocation(project.id, { lat: 51 + Math.sin(index + 1), lon: Math.cos(index + 1) / 7 }),
  );
  await saveNewRows(rig.store, locations);
  await syncInOrder(rig, office);

  for (const { id, lat, lon } of locations) {
    expect(await office.store.locations.findLocation(id)).toMatchObject({ lat, lon });
    await editLocation(rig, id, { gpsAccuracyM: 3 });
  }
  await rig.completeSync();

  expect(await rig.store.conflicts.listOpenConflicts()).toEqual([]);
});

test("two devices that both create BH2 and sample S3 keep both", async () => {
  const { rig, office, project } = await createScenario();
  const barcode = "P01-BH2-S3";
  for (const { store } of [rig, office]) {
    const location = buildLocation(project.id, { locId: "BH2" });
    await saveNewRows(store, [location, buildRecord(location, { tableKey: "samples", barcode })]);
  }

  await syncInOrder(rig, office, rig);

  for (const { store } of [rig, office]) {
    expect(await store.locations.listLocationsByLocId(project.id, "BH2")).toHaveLength(2);
    expect(await store.records.listRecordsByBarcode(project.id, barcode)).toHaveLength(2);
  }
});

test("an admin receives an unassigned project's rows only after opening it", async () => {
  const { organization, project, location } = await createScenario();
  const { store, session } = await createSyncedDevice(organization.server.url, organization.admin);
  expect(await store.projects.findProject(project.id)).toMatchObject({
    isDownloaded: false,
    locationCount: 0,
  });

  await session.sync.downloadProject(project.id);

  expect(await store.locations.listLocations(project.id)).toMatchObject([{ id: location.id }]);
});
