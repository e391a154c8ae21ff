import { randomUUID } from "node:crypto";

import type { ConfigPack } from "@rockhead/api-client";
import type { LocalStore } from "@rockhead/client-core/storage";
import { openMemoryStore, saveNewRows, saveRecordEdit } from "@rockhead/dev/fixtures/memory-store";
import { STANDARD_PACK } from "@rockhead/dev/fixtures/pack-definitions";
import { buildLocation, buildProject, buildRecord } from "@rockhead/dev/fixtures/synced-rows";
import { editTables, removeField } from "@rockhead/domain/pack-edits";
import type { RecordValues } from "@rockhead/domain/tables";

import { FormStore } from "../../state/form-store";
import { loadForm } from "../load-form";
import type { RecordDraft } from "../record-draft";
import { saveForm } from "../save-form";

const now = new Date("2027-01-09T10:00:00Z");
const project = buildProject();
const location = buildLocation(project.id, { status: "planned" });
const pack: ConfigPack = {
  ...STANDARD_PACK,
  id: project.packId,
  orgId: project.orgId,
  version: 1,
  revision: 1,
  status: "published",
  publishedAt: null,
};
const sample = buildRecord(location, {
  tableKey: "samples",
  values: { top: 1, type: "B", ref: "S1" },
  barcode: "P01-BH1-S1",
});
let store: LocalStore;

beforeEach(async () => {
  store = await openMemoryStore();
  await store.projects.saveProject(project);
  await store.packs.savePack(pack);
  await saveNewRows(store, [location, sample]);
});

afterEach(() => store.close());

async function openSampleForm(recordId?: string, prefill?: RecordValues) {
  const request = { locationId: location.id, tableKey: "samples", recordId, prefill };
  const loadedForm = (await loadForm(store, request, {
    now,
    userName: "Erin",
    depthUnit: "m",
    generateId: randomUUID,
  }))!;
  const form = new FormStore({ ...loadedForm, dismissKeyboard: jest.fn() });
  function saveValues(values: RecordValues) {
    form.setValues(values);
    return saveForm(store, loadedForm, form, { userId: randomUUID(), now });
  }
  function saveDraft(texts: Record<string, string>) {
    const value: RecordDraft = {
      recordId: loadedForm.recordId,
      packVersion: project.packVersion,
      activityCode: location.activityCode,
      entries: { ...loadedForm.entries, texts },
      depthUnit: "m",
    };
    return store.drafts.saveDraft(loadedForm.draftKey, { value, savedAt: now });
  }
  return { ...loadedForm, saveValues, saveDraft };
}

test("a new record makes a planned location active", async () => {
  await (await openSampleForm()).saveValues({ top: 2 });

  expect(await store.locations.findLocation(location.id)).toMatchObject({ status: "active" });
});

test("a deleted sample's ref is not suggested again", async () => {
  await store.deleteRow("record", sample.id);

  expect((await openSampleForm()).entries.values.ref).toBe("S2");
});

test("a barcode that another location gained while the form was open blocks the save", async () => {
  const { saveValues } = await openSampleForm();
  const otherLocation = buildLocation(project.id);
  await saveNewRows(store, [
    otherLocation,
    buildRecord(otherLocation, { tableKey: "samples", barcode: "P01-BH1-S2" }),
  ]);

  expect(await saveValues({ top: 2 })).toBeNull();
});

test("a label printed while the form was open still scans after the ref changes", async () => {
  const { saveValues } = await openSampleForm(sample.id);
  await saveRecordEdit(store, sample, { labelPrintedAt: now.toISOString() });

  await saveValues({ ref: "S9" });

  expect(await store.records.findRecord(sample.id)).toMatchObject({
    barcode: "P01-BH1-S9",
    previousBarcodes: ["P01-BH1-S1"],
    labelPrintedAt: null,
  });
});

test("a value that changed while the form was open is kept", async () => {
  const { saveValues } = await openSampleForm(sample.id);
  await saveRecordEdit(store, sample, { values: { ...sample.values, type: "D" } });

  await saveValues({ container: "Tub" });

  expect((await store.records.findRecord(sample.id))?.values).toMatchObject({
    type: "D",
    container: "Tub",
  });
});

test("a draft left behind by a completed save is not restored", async () => {
  const { saveValues, saveDraft } = await openSampleForm();
  await saveDraft({ top: "2" });
  await saveValues({ top: 2 });

  expect((await openSampleForm()).draftSavedAt).toBeUndefined();
});

test("a draft keeps the text of a field that a newer pack version removes", async () => {
  await (await openSampleForm()).saveDraft({ remarks: "Tube dented" });
  const newerPack = editTables(pack, { tableKey: "samples" }, (table) =>
    removeField(table, "remarks"),
  );
  await store.packs.savePack({ ...pack, ...newerPack, version: 2 });
  await store.projects.saveProject({ ...project, packVersion: 2 });

  const record = await (await openSampleForm()).saveValues({ top: 2 });

  expect(record).toMatchObject({ packVersion: 1, values: { remarks: "Tube dented" } });
});

test("the draft of a prefilled form is restored by the table's blank form", async () => {
  await (await openSampleForm(undefined, { top: 3 })).saveDraft({ remarks: "From the SPT" });

  const record = await (await openSampleForm()).saveValues({});

  expect(record).toMatchObject({ top: 3, values: { remarks: "From the SPT" } });
});

test("an edit restores a record that was deleted while its form was open", async () => {
  const { saveValues } = await openSampleForm(sample.id);
  await store.deleteRow("record", sample.id);

  await saveValues({ container: "Tub" });

  expect(await store.records.listLocationRecords(location.id)).toMatchObject([
    { values: { container: "Tub" } },
  ]);
});

test("a new record restores a location that was deleted while its form was open", async () => {
  const { saveValues } = await openSampleForm();
  await store.deleteRow("location", location.id);

  await saveValues({ top: 2 });

  expect(await store.locations.listLocations(project.id)).toMatchObject([{ id: location.id }]);
});

test("an edit of a record that a merge moved does not restore the merged location", async () => {
  const { saveValues } = await openSampleForm(sample.id);
  const target = buildLocation(project.id);
  await saveNewRows(store, [target]);
  await saveRecordEdit(store, sample, { locationId: target.id });
  await store.deleteRow("location", location.id);

  await saveValues({ container: "Tub" });

  expect(await store.locations.listLocations(project.id)).toMatchObject([{ id: target.id }]);
});

test("a ref that differs from another only in case blocks the save", async () => {
  expect(await (await openSampleForm()).saveValues({ top: 2, ref: "s1" })).toBeNull();
});
