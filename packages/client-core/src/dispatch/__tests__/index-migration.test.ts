import { openMemoryStore } from "@rockhead/dev/fixtures/memory-store";
import { buildLocation, buildProject, buildRecord } from "@rockhead/dev/fixtures/synced-rows";
import { openNodeSqlConnection } from "@rockhead/dev/node/device/sql-connection";

import { listDispatches, listUndispatchedSampleIds } from "..";
import type { LocalStore } from "../../storage";
import { SYNCED_ROWS_MIGRATION } from "../../storage/migrations/0001-synced-rows";
import { upsertSyncedRows } from "../../storage/row-tables";

const projectId = buildProject().id;
const location = buildLocation(projectId);
const waitingSample = buildRecord(location, { tableKey: "samples", values: { ref: "S1" } });
const sentSample = buildRecord(location, { tableKey: "samples", values: { dispatchRef: "D1" } });
let store: LocalStore;

beforeEach(async () => {
  const connection = await openNodeSqlConnection(":memory:");
  await connection.runScript(`${SYNCED_ROWS_MIGRATION} PRAGMA user_version = 1`);
  await upsertSyncedRows(connection, "location", [location]);
  await upsertSyncedRows(connection, "record", [waitingSample, sentSample]);
  store = await openMemoryStore({ connection });
});

afterEach(() => store.close());

test("a dispatch stored before the indexes existed is listed", async () => {
  expect(await listDispatches(store, projectId, 1)).toMatchObject([{ dispatchRef: "D1" }]);
});

test("a sample stored before the indexes existed is found by its ref", async () => {
  expect(await listUndispatchedSampleIds(store, { projectId, searchText: "s1" })).toEqual([
    waitingSample.id,
  ]);
});
