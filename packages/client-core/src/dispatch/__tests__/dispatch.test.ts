import type { Location, LogRecord } from "@rockhead/api-client";
import { buildDispatch, HANDOVER_SIGNATURE } from "@rockhead/dev/fixtures/dispatches";
import { openMemoryStore, saveNewRows, saveRecordEdit } from "@rockhead/dev/fixtures/memory-store";
import { buildLocation, buildProject, buildRecord } from "@rockhead/dev/fixtures/synced-rows";
import { mergeValues } from "@rockhead/domain/tables";

import {
  findDispatch,
  listDispatches,
  listUndispatchedSampleIds,
  listUndispatchedSamples,
  saveDispatch,
} from "..";
import type { LocalStore } from "../../storage";

const projectId = buildProject().id;
const bh2 = buildLocation(projectId, { locId: "BH2" });
const bh10 = buildLocation(projectId, { locId: "BH10" });
const shallowSample = buildSample(bh2, 1, "ES");
const deepSample = buildSample(bh2, 5, "U100");
const bh10Sample = buildSample(bh10, 0, "ES");
let store: LocalStore;

function buildSample(location: Location, top: number, type: string) {
  const barcode = `P01-${location.locId}-S${top}`;
  return buildRecord(location, {
    tableKey: "samples",
    barcode,
    values: { top, type, ref: `S${top}` },
  });
}

beforeEach(async () => {
  const otherProjectLocation = buildLocation(buildProject().id);
  store = await openMemoryStore();
  await saveNewRows(store, [bh10, bh2, otherProjectLocation]);
  await saveNewRows(store, [
    bh10Sample,
    deepSample,
    shallowSample,
    buildRecord(bh2),
    buildSample(otherProjectLocation, 1, "ES"),
  ]);
});
afterEach(() => store.close());

test("a page of samples is in natural order of location, then in depth order", async () => {
  expect(await listUndispatchedSamples(store, { projectId }, 2)).toMatchObject([
    { locId: "BH2", record: { id: shallowSample.id } },
    { locId: "BH2", record: { id: deepSample.id } },
  ]);
});

test.each([
  [" es  bh2", [shallowSample]],
  ["s5", [deepSample]],
  ["u1", [deepSample]],
  ["h10", [bh10Sample]],
  ["%", []],
])("a search for %j matches each word literally", async (searchText, expected) => {
  expect(await listUndispatchedSampleIds(store, { projectId, searchText })).toEqual(
    expected.map(({ id }) => id),
  );
});

test("a word that hundreds of samples match finds them all", async () => {
  await saveNewRows(
    store,
    Array.from({ length: 300 }, (_, top) => buildSample(bh10, top, "B")),
  );

  expect(await listUndispatchedSampleIds(store, { projectId, searchText: "bh10 s" })).toHaveLength(
    301,
  );
});

test("a page of dispatches holds the newest", async () => {
  for (const [index, { id }] of [shallowSample, deepSample, bh10Sample].entries()) {
    const dispatchedAt = `2026-03-0${3 - index}T16:00:00.000Z`;
    const dispatch = buildDispatch({ dispatchRef: `D${index}`, dispatchedAt });
    await saveDispatch(store, { projectId, sampleIds: [id] }, dispatch);
  }

  expect(await listDispatches(store, projectId, 2)).toMatchObject([
    { dispatchRef: "D0" },
    { dispatchRef: "D1" },
  ]);
});

describe("after a dispatch of BH2's samples", () => {
  beforeEach(() =>
    saveDispatch(
      store,
      { projectId, sampleIds: [deepSample.id, shallowSample.id] },
      buildDispatch(),
    ),
  );

  test("only the other samples are offered", async () => {
    expect(await listUndispatchedSampleIds(store, { projectId })).toEqual([bh10Sample.id]);
  });

  test("a later dispatch does not take its samples", async () => {
    const dispatch = buildDispatch({ dispatchRef: "D2", dispatchedAt: "2026-03-03T16:00:00.000Z" });
    await saveDispatch(store, { projectId, sampleIds: [deepSample.id, bh10Sample.id] }, dispatch);

    expect(await listDispatches(store, projectId, 10)).toMatchObject([
      { dispatchRef: "D2", sampleCount: 1 },
      { dispatchRef: "D1", sampleCount: 2 },
    ]);
  });

  test("the form is unchanged by deleting the sample that stores the signature", async () => {
    await store.deleteRow("record", shallowSample.id);

    expect(await findDispatch(store, projectId, "D1")).toMatchObject({
      carrier: "Dales Couriers",
      changeWarning: null,
      signature: HANDOVER_SIGNATURE,
      samples: [{ record: { id: shallowSample.id } }, { record: { id: deepSample.id } }],
    });
  });

  test.each<[string, LogRecord["values"]]>([
    ["changing a sample's tests", { requestedTests: "TPH" }],
    ["taking a sample off the form", { dispatchRef: "" }],
  ])("%s is a change after signing", async (_, changes) => {
    const before = (await store.records.findRecord(deepSample.id))!;
    await saveRecordEdit(store, before, { values: mergeValues(before.values, changes) });

    expect((await findDispatch(store, projectId, "D1"))?.changeWarning).toMatch(/^Changed after/);
  });

  test("printing a label is no change to the form", async () => {
    await saveRecordEdit(store, deepSample, { labelPrintedAt: new Date().toISOString() });

    expect((await findDispatch(store, projectId, "D1"))?.changeWarning).toBeNull();
  });

  test("the signature outlives taking its sample off the form", async () => {
    const before = (await store.records.findRecord(shallowSample.id))!;
    const after = { ...before, values: mergeValues(before.values, { dispatchRef: undefined }) };
    await store.saveChanges([{ rowType: "record", before, after }]);

    expect(await findDispatch(store, projectId, "D1")).toMatchObject({
      signature: HANDOVER_SIGNATURE,
      samples: [{ record: { id: deepSample.id } }],
    });
  });
});
