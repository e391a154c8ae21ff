import type { LocalStore } from "@rockhead/client-core/storage";
import { saveNewRows } from "@rockhead/dev/fixtures/memory-store";
import { buildPack, getStandardTable } from "@rockhead/dev/fixtures/pack-definitions";
import { buildLocation } from "@rockhead/dev/fixtures/synced-rows";

import { describeOrphanedDraft } from "../editor-presentation";
import { listOrphanedDrafts } from "../orphaned-drafts";
import {
  LOCATION,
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

async function saveSampleDraft(recordId?: string) {
  await (await openSampleForm(store, recordId)).saveDraft({ top: "2", remarks: "Tube dented" });
}

async function listMessages(projectId = PROJECT.id) {
  const drafts = await listOrphanedDrafts(store, projectId);
  return drafts.map(({ scope }) => describeOrphanedDraft(scope));
}

test("a draft that the log leads to is not orphaned", async () => {
  await saveSampleDraft();
  await saveSampleDraft(SAMPLE.id);

  expect(await listMessages()).toEqual([]);
});

test("a draft is orphaned when a pack version removes its table", async () => {
  await saveSampleDraft();
  await store.packs.savePack({ ...PACK, ...buildPack([getStandardTable("strata")]), version: 2 });
  await store.projects.saveProject({ ...PROJECT, packVersion: 2 });

  expect(await listMessages()).toEqual(["You have an unsaved sample in BH1."]);
});

describe("a draft in a deleted location", () => {
  beforeEach(async () => {
    await saveSampleDraft();
    await store.deleteRow("location", LOCATION.id);
  });

  test("is listed", async () => {
    expect(await listMessages()).toEqual([
      "You have an unsaved sample in BH1, which has been deleted.",
    ]);
  });

  test("is not listed for another project", async () => {
    expect(await listMessages("other")).toEqual([]);
  });

  test("restores the location when it is saved", async () => {
    await (await openSampleForm(store)).saveValues({});

    expect(await store.locations.listLocations(PROJECT.id)).toMatchObject([{ id: LOCATION.id }]);
  });

  test("is saved in the location that a merge left with the same ID", async () => {
    const target = buildLocation(PROJECT.id);
    await saveNewRows(store, [target]);

    await (await openSampleForm(store)).saveValues({});

    expect(await store.records.listLocationRecords(target.id)).toMatchObject([
      { values: { remarks: "Tube dented" } },
    ]);
  });
});

describe("a draft of a deleted record", () => {
  beforeEach(async () => {
    await saveSampleDraft(SAMPLE.id);
    await store.deleteRow("record", SAMPLE.id);
  });

  test("is listed", async () => {
    expect(await listMessages()).toEqual(["You have unsaved changes to a deleted sample in BH1."]);
  });

  test("restores the record when it is saved", async () => {
    await (await openSampleForm(store, SAMPLE.id)).saveValues({});

    expect(await store.records.listLocationRecords(LOCATION.id)).toMatchObject([
      { id: SAMPLE.id, values: { ref: "S1", remarks: "Tube dented" } },
    ]);
  });
});
