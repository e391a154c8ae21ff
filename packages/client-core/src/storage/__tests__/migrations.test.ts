import { openMemoryStore } from "@rockhead/dev/fixtures/memory-store";
import { openNodeSqlConnection } from "@rockhead/dev/node/device/sql-connection";

import { UnsupportedSchemaError } from "..";
import { SYNCED_ROWS_MIGRATION } from "../migrations/0001-synced-rows";

test("an older file gains the new tables and keeps its data", async () => {
  const connection = await openNodeSqlConnection(":memory:");
  await connection.runScript(
    `${SYNCED_ROWS_MIGRATION} INSERT INTO drafts VALUES ('form', '1'); PRAGMA user_version = 1`,
  );

  const store = await openMemoryStore({ connection });

  expect(await store.drafts.findDraft("form")).toBe(1);
  expect(await store.syncLogs.listSyncLogs(1)).toEqual([]);
});

test("a file from a newer release is refused", async () => {
  const connection = await openNodeSqlConnection(":memory:");
  await connection.runScript("PRAGMA user_version = 999");

  await expect(openMemoryStore({ connection })).rejects.toThrow(UnsupportedSchemaError);
});
