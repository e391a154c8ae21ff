import { saveNewRows } from "@rockhead/dev/fixtures/memory-store";
import { buildLocation, buildPhoto, buildRecord } from "@rockhead/dev/fixtures/synced-rows";

import type { LocalStore, LocationQuery } from "..";
import { acknowledgeOutbox, openProjectStore, project } from "./store-support";

const location = buildLocation(project.id);
let store: LocalStore;

beforeEach(async () => {
  store = await openProjectStore();
  await saveNewRows(store, [location]);
});

afterEach(() => store.close());

test.each<[LocationQuery, string[]]>([
  [{}, ["BH1", "bh2", "BH10", "TP_1"]],
  [{ limit: 2 }, ["BH1", "bh2"]],
  [{ searchText: " h1" }, ["BH1", "BH10"]],
  [{ searchText: "_" }, ["TP_1"]],
  [{ status: "complete" }, ["BH10"]],
  [{ type: "Trial pit", activityCode: "TP" }, ["TP_1"]],
])("the location query %j lists %j", async (query, expectedLocIds) => {
  await saveNewRows(store, [
    buildLocation(project.id, { locId: "TP_1", type: "Trial pit", activityCode: "TP" }),
    buildLocation(project.id, { locId: "BH10", status: "complete" }),
    buildLocation(project.id, { locId: "bh2" }),
    buildLocation(project.id, { locId: "BH3", deleted: true }),
  ]);

  const locations = await store.locations.listLocations(project.id, query);

  expect(locations.map(({ locId }) => locId)).toEqual(expectedLocIds);
});

test("a location ID matches without case and outer spaces, but with its leading zeros", async () => {
  await saveNewRows(store, [buildLocation(project.id, { locId: "BH01" })]);

  expect(await store.locations.listLocationsByLocId(project.id, " bh1 ")).toMatchObject([
    { id: location.id },
  ]);
});

test("a location's summary covers its strata, samples and pending rows", async () => {
  await saveNewRows(store, [
    buildRecord(location, { values: { top: 2, base: 6.5 } }),
    buildRecord(location, { values: { top: 0, base: 2 } }),
    buildRecord(location, { tableKey: "samples", values: { top: 1 } }),
  ]);

  expect(await store.locations.listLocationSummaries(project.id)).toMatchObject([
    {
      strata: [{ top: 0 }, { top: 2 }],
      loggedDepth: 6.5,
      sampleCount: 1,
      pendingCount: 4,
      duplicateCount: 0,
    },
  ]);
});

test("a project's progress follows edits and deletes", async () => {
  const [second, third] = [buildLocation(project.id), buildLocation(project.id)] as const;
  await saveNewRows(store, [second, third]);
  await store.saveChanges([
    { rowType: "location", before: second, after: { ...second, status: "complete" } },
  ]);
  await store.deleteRow("location", third.id);

  expect(await store.projects.findProject(project.id)).toMatchObject({
    locationCount: 2,
    completeLocationCount: 1,
  });
});

test("the pending count counts rows, not edits", async () => {
  await store.saveChanges([
    { rowType: "location", before: location, after: { ...location, plannedDepth: 5 } },
  ]);

  expect(await store.projects.findProject(project.id)).toMatchObject({ pendingCount: 1 });
});

test("a project that leaves the list is hidden with its unsent count", async () => {
  await store.projects.saveProjectList([]);

  expect(await store.projects.listProjects()).toEqual([]);
  expect(await store.projects.listHiddenProjects()).toMatchObject([{ pendingCount: 1 }]);
});

test.each(["P01-BH1-S4", "p01-bh1-s3"])("a renamed sample is found by %s", async (barcode) => {
  const sample = buildRecord(location, { tableKey: "samples", barcode: "P01-BH1-S3" });
  const after = { ...sample, barcode: "P01-BH1-S4", previousBarcodes: ["P01-BH1-S3"] };
  await saveNewRows(store, [sample]);
  await store.saveChanges([{ rowType: "record", before: sample, after }]);

  expect(await store.records.listRecordsByBarcode(project.id, barcode)).toMatchObject([
    { id: sample.id },
  ]);
});

test("a saved draft is readable", async () => {
  await store.drafts.saveDraft("form", { top: "1," });

  expect(await store.drafts.findDraft("form")).toEqual({ top: "1," });
});

test("a deleted draft is not found", async () => {
  await store.drafts.saveDraft("form", { top: "1," });

  await store.drafts.deleteDraft("form");
  expect(await store.drafts.findDraft("form")).toBeNull();
});

describe("a new photo", () => {
  const photo = { ...buildPhoto(location), localUri: "a.jpg", byteSize: 2048 };

  beforeEach(() => saveNewRows(store, [photo]));

  test("is not offered for upload while its metadata is unacknowledged", async () => {
    expect(await store.photos.listPhotosToUpload()).toEqual([]);
  });

  test("is offered for upload once its metadata is acknowledged", async () => {
    await acknowledgeOutbox(store);

    expect(await store.photos.listPhotosToUpload()).toMatchObject([
      { localUri: "a.jpg", uploadState: "pending" },
    ]);
  });

  test("is pending after a failed upload", async () => {
    await acknowledgeOutbox(store);
    await store.photos.markUploadFailed(photo.id);

    expect(await store.outbox.getPendingSummary()).toEqual({
      rowCount: 0,
      photoCount: 1,
      photoByteSize: 2048,
    });
  });

  test("is not pending once a retry has uploaded its image", async () => {
    await acknowledgeOutbox(store);
    await store.photos.markUploadFailed(photo.id);
    await store.photos.markUploaded(photo.id, "remote-1");

    expect(await store.projects.findProject(project.id)).toMatchObject({ pendingCount: 0 });
  });

  test("is uploaded again after a server restore", async () => {
    await acknowledgeOutbox(store);
    await store.photos.markUploaded(photo.id, "remote-1");

    await store.replication.prepareReplay(project.id);
    await acknowledgeOutbox(store);

    expect(await store.photos.listPhotosToUpload()).toMatchObject([{ id: photo.id }]);
  });
});

test("a barcode is a duplicate only while another undeleted record of the project has it", async () => {
  const otherLocation = buildLocation(project.id);
  const duplicate = buildRecord(location, { barcode: "P01-BH1-S1" });
  await saveNewRows(store, [
    otherLocation,
    duplicate,
    buildRecord(otherLocation, { barcode: "P01-BH1-S1" }),
    buildRecord(location, { barcode: "P01-BH1-S2" }),
    buildRecord(otherLocation, { barcode: "P01-BH1-S2", deleted: true }),
  ]);

  expect(await store.records.listDuplicateBarcodeRecords(location.id)).toMatchObject([
    { id: duplicate.id },
  ]);
});
