import { saveNewRows } from "@rockhead/dev/fixtures/memory-store";
import { buildLocation, buildRecord } from "@rockhead/dev/fixtures/synced-rows";
import { waitUntil } from "@rockhead/dev/node/system/wait-until";
import { Client } from "pg";

import {
  disposeDevices,
  editLocation,
  editRecordValues,
  listProjectRecords,
  syncInOrder,
} from "../support/device";
import { type IsolatedServer, startIsolatedServer } from "../support/server/isolated-server";
import {
  assignNewProject,
  createCrew,
  createScenario,
  type Crew,
  expectConvergence,
  fetchHistory,
} from "./sync-scenario";

let server: IsolatedServer;
let crew: Crew;

beforeAll(async () => {
  server = await startIsolatedServer();
  crew = await createCrew(server);
});

afterEach(disposeDevices);

afterAll(() => server.dispose());

/** Kills the server once `startPush` has a transaction open that waits to write its rows. */
async function killServerDuringWrite<Result>(startPush: () => Promise<Result>) {
  const client = new Client(server.config.databaseUrl);
  await client.connect();
  try {
    await client.query("BEGIN; LOCK TABLE project_rows IN SHARE MODE");
    const result = startPush();
    await waitUntil("the push waits for the lock", async () => {
      const { rows } = await client.query(
        "SELECT FROM pg_locks WHERE relation = 'project_rows'::regclass AND NOT granted",
      );
      return rows.length > 0;
    });
    await server.killProcess();
    return await result;
  } finally {
    await client.end();
  }
}

test("a push during which the server is killed is stored once by the next sync", async () => {
  const scenario = await createScenario(crew);
  const { rig, office, organization, project, location } = scenario;
  await saveNewRows(
    rig.store,
    Array.from({ length: 50 }, () => buildRecord(location)),
  );

  const result = await killServerDuringWrite(rig.session.sync.runSync);
  await server.restartProcess();
  await syncInOrder(rig, office);

  expect(result).toEqual({ errors: ["connection"] });
  expect(await fetchHistory(organization, project.id)).toHaveLength(52);
  await expectConvergence(scenario, [rig, office]);
});

describe.each([
  ["rig", "office"],
  ["office", "rig"],
] as const)("after a restore from pg_dump, when the %s replays before the %s", (first, second) => {
  async function createBackedUpScenario() {
    const scenario = await createScenario(crew);
    await server.dumpDatabase();
    async function restoreAndReplay() {
      await server.restoreDatabase();
      await syncInOrder(scenario[first], scenario[second], scenario[first]);
      await expectConvergence(scenario, [scenario.rig, scenario.office]);
    }
    return { ...scenario, restoreAndReplay };
  }

  test("the creations, edits and deletes made since the backup return", async () => {
    const { rig, office, project, stratum, restoreAndReplay } = await createBackedUpScenario();
    const location = buildLocation(project.id, { locId: "BH2" });
    const record = buildRecord(location);
    // Edit times are accurate only to a request's latency, so the two edits are an hour apart.
    rig.clockOffsetMs = -3_600_000;
    await saveNewRows(rig.store, [location, record]);
    await editRecordValues(rig, record.id, { description: "First", geology: "Alluvium" });
    rig.clockOffsetMs = 0;
    await syncInOrder(rig, office);
    await editRecordValues(office, record.id, { description: "Second" });
    await office.store.deleteRow("record", stratum.id);
    await syncInOrder(office, rig);
    await editRecordValues(rig, record.id, { remarks: "Not yet sent" });

    await restoreAndReplay();

    expect(await listProjectRecords(office.store, project.id)).toMatchObject([
      { values: { description: "Second", geology: "Alluvium", remarks: "Not yet sent" } },
    ]);
  });

  test("a position conflict raised since the backup is open exactly once", async () => {
    const { rig, office, location, restoreAndReplay } = await createBackedUpScenario();
    await editLocation(rig, location.id, { lat: 51.1, lon: -1.1 });
    await editLocation(office, location.id, { lat: 51.2, lon: -1.2 });
    await syncInOrder(rig, office, rig);

    await restoreAndReplay();

    expect(await rig.store.conflicts.listOpenConflicts()).toHaveLength(1);
  });
});

test("a project that is newer than the restored backup is hidden and keeps its rows", async () => {
  const { rig } = await createScenario(crew);
  await server.dumpDatabase();
  const project = await assignNewProject(crew);
  await rig.completeSync();
  await saveNewRows(rig.store, [buildLocation(project.id, { locId: "BH1" })]);
  await rig.completeSync();
  await saveNewRows(rig.store, [buildLocation(project.id, { locId: "BH2" })]);

  await server.restoreDatabase();
  await rig.completeSync();

  expect(await rig.store.projects.listHiddenProjects()).toMatchObject([
    { id: project.id, pendingCount: 1 },
  ]);
  expect(await rig.store.locations.listLocations(project.id)).toMatchObject([
    { locId: "BH1", syncState: "synced" },
    { locId: "BH2", syncState: "local" },
  ]);
});
