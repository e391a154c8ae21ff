import type { LocalStore } from "@rockhead/client-core/storage";
import { saveNewRows, saveRecordEdit } from "@rockhead/dev/fixtures/memory-store";
import { buildLocation, buildRecord } from "@rockhead/dev/fixtures/synced-rows";
import { editTables, removeField } from "@rockhead/domain/pack-edits";
import { isLabelOutdated } from "@rockhead/domain/records";
import type { RecordValues } from "@rockhead/domain/tables";

import {
  LOCATION,
  NOW,
  openSampleForm,
  openSeededStore,
  PACK,
  PROJECT,
  SAMPLE,
} from "./editor-fixtures";

let store: LocalStore;

beforeEach(async () => {
  store = await openSeededStore();
});

afterEach(() => store.close());

test("a new record makes a planned location active", async () => {
  await (await openSampleForm(store)).saveValues({ top: 2 });

  expect(await store.locations.findLocation(LOCATION.id)).toMatchObject({ status: "active" });
});

test("a deleted sample's ref is not suggested again", async () => {
  await store.deleteRow("record", SAMPLE.id);

  expect((await openSampleForm(store)).entries.values.ref).toBe("S2");
});

test("a barcode that another location gained while the form was open blocks the save", async () => {
  const { saveValues } = await openSampleForm(store);
  const otherLocation = buildLocation(PROJECT.id);
  await saveNewRows(store, [
    otherLocation,
    buildRecord(otherLocation, { tableKey: "samples", barcode: "P01-BH1-S2" }),
  ]);

  expect(await saveValues({ top: 2 })).toBeNull();
});

test("a label printed while the form was open still scans after the ref changes", async () => {
  const { saveValues } = await openSampleForm(store, SAMPLE.id);
  await saveRecordEdit(store, SAMPLE, { labelPrintedAt: NOW.toISOString() });

  await saveValues({ ref: "S9" });

  expect(await store.records.findRecord(SAMPLE.id)).toMatchObject({
    barcode: "P01-BH1-S9",
    previousBarcodes: ["P01-BH1-S1"],
    labelPrintedAt: null,
  });
});

test.each<[RecordValues, boolean]>([
  [{ top: 1.1 }, true],
  [{ base: 1.5 }, true],
  [{ type: "D" }, true],
  [{ container: "Tub" }, false],
])("saving %j after printing makes isLabelOutdated %s", async (values, expected) => {
  await saveRecordEdit(store, SAMPLE, { labelPrintedAt: NOW.toISOString() });
  const { saveValues } = await openSampleForm(store, SAMPLE.id);

  await saveValues(values);

  expect(isLabelOutdated((await store.records.findRecord(SAMPLE.id))!)).toBe(expected);
});

test("a corrected depth does not outdate a label that was never printed", async () => {
  const { saveValues } = await openSampleForm(store, SAMPLE.id);

  expect(isLabelOutdated((await saveValues({ top: 1.1 }))!)).toBe(false);
});

test("a value that changed while the form was open is kept", async () => {
  const { saveValues } = await openSampleForm(store, SAMPLE.id);
  await saveRecordEdit(store, SAMPLE, { values: { ...SAMPLE.values, type: "D" } });

  await saveValues({ container: "Tub" });

  expect((await store.records.findRecord(SAMPLE.id))?.values).toMatchObject({
    type: "D",
    container: "Tub",
  });
});

test("a draft left behind by a completed save is not restored", async () => {
  const { saveValues, saveDraft } = await openSampleForm(store);
  await saveDraft({ top: "2" });
  await saveValues({ top: 2 });

  expect((await openSampleForm(store)).draftSavedAt).toBeUndefined();
});

test("a draft keeps the text of a field that a newer pack version removes", async () => {
  await (await openSampleForm(store)).saveDraft({ remarks: "Tube dented" });
  const newerPack = editTables(PACK, { tableKey: "samples" }, (table) =>
    removeField(table, "remarks"),
  );
  await store.packs.savePack({ ...PACK, ...newerPack, version: 2 });
  await store.projects.saveProject({ ...PROJECT, packVersion: 2 });

  const record = await (await openSampleForm(store)).saveValues({ top: 2 });

  expect(record).toMatchObject({ packVersion: 1, values: { remarks: "Tube dented" } });
});

test("the draft of a prefilled form is restored by the table's blank form", async () => {
  await (await openSampleForm(store, undefined, { top: 3 })).saveDraft({ remarks: "From the SPT" });

  const record = await (await openSampleForm(store)).saveValues({});

  expect(record).toMatchObject({ top: 3, values: { remarks: "From the SPT" } });
});

test("an edit restores a record that was deleted while its form was open", async () => {
  const { saveValues } = await openSampleForm(store, SAMPLE.id);
  await store.deleteRow("record", SAMPLE.id);

  await saveValues({ container: "Tub" });

  expect(await store.records.listLocationRecords(LOCATION.id)).toMatchObject([
    { values: { container: "Tub" } },
  ]);
});

test("a new record restores a location that was deleted while its form was open", async () => {
  const { saveValues } = await openSampleForm(store);
  await store.deleteRow("location", LOCATION.id);

  await saveValues({ top: 2 });

  expect(await store.locations.listLocations(PROJECT.id)).toMatchObject([{ id: LOCATION.id }]);
});

test("an edit of a record that a merge moved does not restore the merged location", async () => {
  const { saveValues } = await openSampleForm(store, SAMPLE.id);
  const target = buildLocation(PROJECT.id);
  await saveNewRows(store, [target]);
  await saveRecordEdit(store, SAMPLE, { locationId: target.id });
  await store.deleteRow("location", LOCATION.id);

  await saveValues({ container: "Tub" });

  expect(await store.locations.listLocations(PROJECT.id)).toMatchObject([{ id: target.id }]);
});

test("a ref that differs from another only in case blocks the save", async () => {
  expect(await (await openSampleForm(store)).saveValues({ top: 2, ref: "s1" })).toBeNull();
});

test("a new record goes to the remaining location after a merge while its form was open", async () => {
  const { saveValues } = await openSampleForm(store);
  const target = buildLocation(PROJECT.id);
  await saveNewRows(store, [target]);
  await store.deleteRow("location", LOCATION.id);

  await saveValues({ top: 2 });

  expect(await store.records.listLocationRecords(target.id)).toMatchObject([{ top: 2 }]);
});
