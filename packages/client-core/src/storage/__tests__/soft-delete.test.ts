import { buildConflict } from "@rockhead/dev/fixtures/conflicts";
import { buildLocation, buildPhoto, buildRecord } from "@rockhead/dev/fixtures/synced-rows";

import type { LocalStore } from "..";
import { applyNextPage, openProjectStore, project, readQueuedMutations } from "./store-support";

const location = buildLocation(project.id);
const record = buildRecord(location);
const photo = buildPhoto(record);
let store: LocalStore;

beforeEach(async () => {
  store = await openProjectStore();
  const records = [record, buildRecord(location, { deleted: true })];
  await applyNextPage(store, { locations: [location], records, photos: [photo] });
});

afterEach(() => store.close());

test("deleting a location deletes its descendants first", async () => {
  await store.deleteRow("location", location.id);

  expect(await readQueuedMutations(store)).toMatchObject(
    [photo, record, location].map(({ id }) => ({ after: { id, deleted: true } })),
  );
});

test("undo restores only the rows that the delete removed", async () => {
  await store.undoDeletion(await store.deleteRow("location", location.id));

  expect(await store.locations.listLocations(project.id)).toMatchObject([{ id: location.id }]);
  expect(await store.records.listLocationRecords(location.id)).toMatchObject([{ id: record.id }]);
  expect(await store.photos.listLocationPhotos(location.id)).toMatchObject([{ id: photo.id }]);
});

describe("a location with an open position conflict", () => {
  const conflict = buildConflict(
    { lat: 53 },
    { lat: 54 },
    {
      projectId: project.id,
      rowType: "location",
      rowId: location.id,
      kind: "position",
      isOpen: true,
    },
  );

  beforeEach(() => applyNextPage(store, { conflicts: [conflict] }));

  test("needs no choice once it is deleted", async () => {
    await store.deleteRow("location", location.id);

    expect(await store.conflicts.listOpenConflicts()).toEqual([]);
    expect(await store.projects.findProject(project.id)).toMatchObject({ conflictCount: 0 });
  });

  test("needs a choice again after an undo", async () => {
    await store.undoDeletion(await store.deleteRow("location", location.id));

    expect(await store.conflicts.listOpenConflicts()).toEqual([conflict]);
  });
});
