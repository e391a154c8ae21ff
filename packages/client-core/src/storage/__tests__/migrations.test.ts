import { buildConflict } from "@rockhead/dev/fixtures/conflicts";
import { openMemoryStore } from "@rockhead/dev/fixtures/memory-store";
import {
  buildLocation,
  buildPhoto,
  buildProject,
  buildRecord,
} from "@rockhead/dev/fixtures/synced-rows";
import { openNodeSqlConnection } from "@rockhead/dev/node/device/sql-connection";

import { UnsupportedSchemaError } from "..";
import type { SqlConnection } from "../../database";
import { SYNCED_ROWS_MIGRATION } from "../migrations/0001-synced-rows";
import { SYNC_STATE_MIGRATION } from "../migrations/0002-sync-state";
import { PRINT_QUEUE_MIGRATION } from "../migrations/0003-print-queue";

test("an older file gains the new tables and keeps its data", async () => {
  const connection = await openNodeSqlConnection(":memory:");
  await connection.runScript(
    `${SYNCED_ROWS_MIGRATION} INSERT INTO drafts VALUES ('form', '1'); PRAGMA user_version = 1`,
  );

  const store = await openMemoryStore({ connection });

  expect(await store.drafts.findDraft("form")).toBe(1);
  expect(await store.syncLogs.listSyncLogs(1)).toEqual([]);
});

describe("a file of the first release, at schema version 3", () => {
  const project = buildProject();
  const location = buildLocation(project.id);
  const sample = buildRecord(location, {
    tableKey: "samples",
    values: { top: 1, ref: "S1", type: "U100" },
    barcode: "P01-BH1-S1",
    previousBarcodes: ["P01-BH9-S1"],
  });
  const mutation = { mutationId: "mutation-1", before: null, after: sample };

  /** Writes a row into every table, without the current repositories. */
  async function createReleasedFile() {
    const connection = await openNodeSqlConnection(":memory:");
    await connection.runScript(
      `${SYNCED_ROWS_MIGRATION} ${SYNC_STATE_MIGRATION} ${PRINT_QUEUE_MIGRATION} PRAGMA user_version = 3`,
    );
    const rowsByTable = {
      projects: { id: project.id, data: project, cursor: 7, checkpoint: "checkpoint-1" },
      packs: { id: project.packId, version: 1, data: { name: "UK standard" } },
      locations: { data: location, normalized_loc_id: "BH1", sort_key: "BH000000000001" },
      records: { data: sample },
      photos: {
        data: buildPhoto(sample),
        local_uri: "a.jpg",
        byte_size: 9,
        upload_state: "pending",
      },
      drafts: { key: "form", data: { top: "1," } },
      outbox: {
        project_id: project.id,
        row_type: "record",
        row_id: sample.id,
        is_rebased: 0,
        payload: mutation,
      },
      sync_logs: {
        id: "log-1",
        started_at: "2026-05-01",
        finished_at: "2026-05-01",
        errors: ["device"],
      },
      conflicts: { sync_log_id: "log-1", data: buildConflict({ lat: 53 }, { lat: 54 }) },
      print_jobs: { sample_id: sample.id, container_number: 1 },
    };
    for (const [table, row] of Object.entries(rowsByTable)) {
      const values = Object.values(row).map((value) =>
        typeof value === "object" ? JSON.stringify(value) : value,
      );
      await connection.runStatement(
        `INSERT INTO ${table} (${Object.keys(row).join()}) VALUES (${values.map(() => "?").join()})`,
        values,
      );
    }
    return connection;
  }

  async function readAllTables(connection: SqlConnection) {
    const tables = await connection.queryRows<{ name: string }>(
      "SELECT name FROM sqlite_schema WHERE type = 'table'",
    );
    const rowsByTable: Record<string, object[]> = {};
    for (const { name } of tables)
      rowsByTable[name] = await connection.queryRows(`SELECT * FROM ${name}`);
    return rowsByTable;
  }

  test("keeps every row of every table", async () => {
    const connection = await createReleasedFile();
    const releasedTables = await readAllTables(connection);

    await openMemoryStore({ connection });

    expect(await readAllTables(connection)).toMatchObject(releasedTables);
  });

  test("still queues its unsent mutation", async () => {
    const store = await openMemoryStore({ connection: await createReleasedFile() });

    expect((await store.outbox.readBatch(project.id, 0)).mutations).toMatchObject([
      { payload: JSON.stringify(mutation) },
    ]);
  });

  test("passes SQLite's check of its tables and indexes", async () => {
    const store = await openMemoryStore({ connection: await createReleasedFile() });

    expect(await store.database.queryRows("PRAGMA integrity_check")).toEqual([
      { integrity_check: "ok" },
    ]);
  });
});

test("a file from a newer release is refused", async () => {
  const connection = await openNodeSqlConnection(":memory:");
  await connection.runScript("PRAGMA user_version = 999");

  await expect(openMemoryStore({ connection })).rejects.toThrow(UnsupportedSchemaError);
});
