import { openMemoryStore } from "@rockhead/dev/fixtures/memory-store";
import { buildLocation, buildRecord } from "@rockhead/dev/fixtures/synced-rows";
import { openNodeSqlConnection } from "@rockhead/dev/node/device/sql-connection";

import type { LocalStore } from "..";
import { SYNCED_ROWS_MIGRATION } from "../migrations/0001-synced-rows";
import { SYNC_STATE_MIGRATION } from "../migrations/0002-sync-state";
import { PRINT_QUEUE_MIGRATION } from "../migrations/0003-print-queue";
import { upsertSyncedRows } from "../row-tables";
import { applyNextPage, openProjectStore, project } from "./store-support";

const location = buildLocation(project.id);
const record = buildRecord(location);

function storeRecordCount(store: LocalStore) {
  return store.review.updateOutlines([location], (_, records) => ({
    inputKey: "",
    outline: { recordCount: records.length, contributions: [], issues: [] },
  }));
}

async function readRecordCount(store: LocalStore) {
  return (await store.review.getOutlines(project.id)).get(location.id)?.outline.recordCount;
}

test("the records of a file with schema version 3 can be outlined", async () => {
  const connection = await openNodeSqlConnection(":memory:");
  await connection.runScript(
    `${SYNCED_ROWS_MIGRATION}${SYNC_STATE_MIGRATION}${PRINT_QUEUE_MIGRATION} PRAGMA user_version = 3`,
  );
  await upsertSyncedRows(connection, "location", [location]);
  await upsertSyncedRows(connection, "record", [record]);
  const store = await openMemoryStore({ connection });

  await storeRecordCount(store);

  expect(await readRecordCount(store)).toBe(1);
});

test.each([
  ["new", buildRecord(location)],
  ["edited", { ...record, values: { top: 0, base: 2 } }],
])("a pulled record that is %s deletes its location's outline", async (_, pulledRecord) => {
  const store = await openProjectStore();
  await applyNextPage(store, { locations: [location], records: [record] });
  await storeRecordCount(store);

  await applyNextPage(store, { records: [pulledRecord] });

  expect(await readRecordCount(store)).toBeUndefined();
});
