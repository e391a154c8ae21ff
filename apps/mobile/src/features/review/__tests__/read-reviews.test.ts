import type { Location, LogRecord } from "@rockhead/api-client";
import type { LocalStore } from "@rockhead/client-core/storage";
import { saveNewRows } from "@rockhead/dev/fixtures/memory-store";
import { openProjectStore } from "@rockhead/dev/fixtures/project-store";
import {
  buildLocation,
  buildPhoto,
  buildProject,
  buildRecord,
} from "@rockhead/dev/fixtures/synced-rows";

import { MAX_CHECKS_PER_READ, readLocationReview, readProjectReview } from "../read-reviews";

const project = buildProject();
const borehole = buildLocation(project.id, { lat: 53, lon: -1 });
const pit = buildLocation(project.id, { locId: "TP1", lat: 53, lon: -1 });
const stratum = buildRecord(borehole);

let store: LocalStore;

beforeEach(async () => {
  store = await openProjectStore(project);
  await saveNewRows(store, [borehole, pit, stratum]);
});

afterEach(() => store.close());

async function readProject(appVersion = "1.0.0") {
  return (await readProjectReview(store, project.id, appVersion))!;
}

async function listCheckedLocIds(appVersion?: string) {
  const updateOutlines = jest.spyOn(store.review, "updateOutlines");
  await readProject(appVersion);
  return updateOutlines.mock.calls.flatMap(([locations]) => locations.map(({ locId }) => locId));
}

async function readReview({ id }: Location) {
  return (await readProject()).reviews.find(({ location }) => location.id === id)!;
}

function editStratum(fields: Partial<LogRecord>) {
  return store.saveChanges([
    { rowType: "record", before: stratum, after: { ...stratum, ...fields } },
  ]);
}

function editBorehole(fields: Partial<Location>) {
  return store.saveChanges([
    { rowType: "location", before: borehole, after: { ...borehole, ...fields } },
  ]);
}

describe("a review mark", () => {
  beforeEach(() => editBorehole({ reviewedAt: new Date().toISOString() }));

  test("covers the unsent edits before it", async () => {
    expect((await readReview(borehole)).isReviewed).toBe(true);
  });

  test.each([
    ["edit of the location", () => editBorehole({ groundLevel: 12 })],
    ["deleted record", () => store.deleteRow("record", stratum.id)],
    ["photo of a record", () => saveNewRows(store, [buildPhoto(stratum)])],
  ])("is hidden by a later unsent %s", async (_, saveEdit) => {
    await saveEdit();

    expect((await readReview(borehole)).isReviewed).toBe(false);
  });
});

describe("a second read", () => {
  beforeEach(() => readProject());

  test("checks only a changed location", async () => {
    await saveNewRows(store, [buildRecord(pit)]);

    expect(await listCheckedLocIds()).toEqual(["TP1"]);
  });

  test("checks every location after an update of the app", async () => {
    expect(await listCheckedLocIds("1.0.1")).toEqual(["BH1", "TP1"]);
  });

  test("checks every location against a new pack version", async () => {
    const pack = (await store.packs.findPack(project.packId, project.packVersion))!;
    await store.packs.savePack({ ...pack, version: 2 });
    await store.projects.saveProject({ ...project, packVersion: 2 });

    expect(await listCheckedLocIds()).toEqual(["BH1", "TP1"]);
  });

  test("omits a deleted record", async () => {
    await store.deleteRow("record", stratum.id);

    expect((await readReview(borehole)).recordCount).toBe(0);
  });

  test("follows a record that moved to another location", async () => {
    await editStratum({ locationId: pit.id });

    expect([await readReview(borehole), await readReview(pit)]).toMatchObject([
      { recordCount: 0 },
      { recordCount: 1 },
    ]);
  });

  test("checks the records against a new planned depth", async () => {
    await editBorehole({ plannedDepth: 0.5 });

    expect((await readReview(borehole)).issues).toMatchObject([{ kind: "brokenRule" }]);
  });
});

test("a large project is checked over several reads", async () => {
  await saveNewRows(
    store,
    Array.from({ length: MAX_CHECKS_PER_READ.first }, (_, index) =>
      buildLocation(project.id, { locId: `WS${index}` }),
    ),
  );

  expect([await readProject(), await readProject()]).toMatchObject([
    { uncheckedCount: 2 },
    { uncheckedCount: 0 },
  ]);
});

test("the list and the detail both flag a duplicate ID and barcode", async () => {
  const duplicate = buildLocation(project.id);
  const sampleFields = {
    tableKey: "samples",
    barcode: "P01-BH1-S1",
    values: { top: 1, ref: "S1", type: "D" },
  };
  await saveNewRows(store, [
    duplicate,
    buildRecord(borehole, sampleFields),
    buildRecord(duplicate, sampleFields),
  ]);

  const review = await readReview(borehole);

  expect(review.issues).toMatchObject([
    { message: "Another location is also called BH1." },
    { message: "Another sample also has the barcode P01-BH1-S1." },
  ]);
  expect((await readLocationReview(store, borehole.id, "m"))?.review).toEqual(review);
});
