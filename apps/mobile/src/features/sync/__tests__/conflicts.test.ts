import { buildConflict } from "@rockhead/dev/fixtures/conflicts";
import { saveNewRows } from "@rockhead/dev/fixtures/memory-store";
import { openProjectStore } from "@rockhead/dev/fixtures/project-store";
import { buildLocation, buildProject, buildRecord } from "@rockhead/dev/fixtures/synced-rows";

import { getConflictStatus } from "../conflict-presentation";
import { restoreValue } from "../restore-value";

const project = buildProject();
const location = buildLocation(project.id);
const conflict = buildConflict(
  { locId: "BH1" },
  { locId: "BH1A" },
  { projectId: project.id, rowType: "location", rowId: location.id },
);

test("a value that another device restored is not offered again", () => {
  expect(getConflictStatus(conflict, { ...location, locId: "BH1A" })).toEqual({ isRestored: true });
});

test("Restore says that it would replace a newer value", () => {
  expect(getConflictStatus(conflict, { ...location, locId: "BH9" })).toEqual({
    action: "restore",
    note: expect.stringContaining("changed again"),
  });
});

test.each([false, true])("a deleted row offers no action when isOpen is %s", (isOpen) => {
  const status = getConflictStatus({ ...conflict, isOpen }, { ...location, deleted: true });

  expect(status.action).toBeUndefined();
});

test("a lost delete is not offered as a value to restore", () => {
  expect(getConflictStatus({ ...conflict, kind: "delete" }, location).action).toBeUndefined();
});

test("restoring a location ID rebuilds its samples' barcodes", async () => {
  const store = await openProjectStore(project);
  const sample = buildRecord(location, {
    tableKey: "samples",
    values: { ref: "S1" },
    barcode: "P01-BH1-S1",
  });
  await saveNewRows(store, [location, sample]);
  await store.database.runStatement("INSERT INTO conflicts (sync_log_id, data) VALUES ('log', ?)", [
    JSON.stringify(conflict),
  ]);

  await restoreValue(store, conflict);

  expect(await store.records.findRecord(sample.id)).toMatchObject({ barcode: "P01-BH1A-S1" });
});
