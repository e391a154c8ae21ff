import type { LogRecord } from "@rockhead/api-client";
import { saveNewRows } from "@rockhead/dev/fixtures/memory-store";
import { buildLocation, buildPhoto, buildRecord } from "@rockhead/dev/fixtures/synced-rows";

import { type LocalStore, RowTooLargeError } from "..";
import {
  acknowledgeOutbox,
  applyNextPage,
  openProjectStore,
  project,
  readQueuedMutations,
} from "./store-support";

const NOW = "2026-05-01T10:00:00.000Z";
const location = buildLocation(project.id);
const stratum = buildRecord(location, { values: { top: 1, base: 2, description: "CLAY" } });
let store: LocalStore;

beforeEach(async () => {
  store = await openProjectStore({
    userId: "user-1",
    clock: { getCurrentTime: () => new Date(NOW) },
  });
});

afterEach(() => store.close());

test("a saved row is local and carries the time and author of the edit", async () => {
  await saveNewRows(store, [location]);

  expect(await store.locations.findLocation(location.id)).toEqual({
    ...location,
    updatedAt: NOW,
    updatedBy: "user-1",
    syncState: "local",
  });
});

test("a mutation holds no device-only field", async () => {
  const photo = buildPhoto(location, { updatedAt: NOW, updatedBy: "user-1" });
  const deviceFields = {
    localUri: "a.jpg",
    byteSize: 9,
    syncState: "local",
    uploadState: "failed",
  };
  await saveNewRows(store, [{ ...photo, ...deviceFields }]);

  expect(await readQueuedMutations(store)).toEqual([
    { mutationId: expect.any(String), before: null, after: photo },
  ]);
});

test("an oversized row fails the whole save, earlier chunks included", async () => {
  const records = Array.from({ length: 600 }, () => buildRecord(location));
  const oversizedRecord = buildRecord(location, { values: { description: "é".repeat(33_000) } });

  await expect(saveNewRows(store, [...records, oversizedRecord])).rejects.toThrow(RowTooLargeError);
  expect(await store.records.listLocationRecords(location.id)).toEqual([]);
  expect(await readQueuedMutations(store)).toEqual([]);
});

test("saving an untouched form queues nothing", async () => {
  await applyNextPage(store, { records: [stratum] });
  await store.saveChanges([{ rowType: "record", before: stratum, after: { ...stratum } }]);

  expect(await readQueuedMutations(store)).toEqual([]);
});

test("two changes of one row in one save both apply", async () => {
  await saveNewRows(store, [location]);
  await store.saveChanges([
    { rowType: "location", before: location, after: { ...location, plannedDepth: 10 } },
    { rowType: "location", before: location, after: { ...location, groundLevel: 4 } },
  ]);

  expect(await store.locations.findLocation(location.id)).toMatchObject({
    plannedDepth: 10,
    groundLevel: 4,
  });
});

test("listeners are notified of saves and pulls, but not of drafts", async () => {
  const listener = jest.fn();
  store.subscribe(listener);

  await saveNewRows(store, [location]);
  await store.drafts.saveDraft("form", { top: "1," });
  await applyNextPage(store, { records: [stratum] });

  expect(listener.mock.calls).toEqual([["user"], ["sync"]]);
});

test.each([
  ["sets a review mark", { reviewedAt: null }, { reviewedAt: NOW }, 7],
  ["clears a review mark", { reviewedAt: NOW }, { reviewedAt: null }, undefined],
  ["keeps a review mark", { reviewedAt: NOW }, { plannedDepth: 10 }, undefined],
])(
  "the observedCursor of a mutation that %s",
  async (_, pulledFields, editedFields, expectedCursor) => {
    const before = { ...location, ...pulledFields };
    await applyNextPage(store, { locations: [before], cursor: 7 });

    await store.saveChanges([
      { rowType: "location", before, after: { ...before, ...editedFields } },
    ]);

    const [mutation] = await readQueuedMutations(store);
    expect(mutation.observedCursor).toBe(expectedCursor);
  },
);

describe("when a pull changed the row while its form was open", () => {
  async function saveAfterPull(pulledFields: Partial<LogRecord>, editedFields: Partial<LogRecord>) {
    await applyNextPage(store, { records: [{ ...stratum, ...pulledFields }] });
    await store.saveChanges([
      { rowType: "record", before: stratum, after: { ...stratum, ...editedFields } },
    ]);
    return store.records.findRecord(stratum.id);
  }

  test("a pulled value stays and a cleared value goes", async () => {
    const saved = await saveAfterPull(
      { values: { ...stratum.values, geology: "Alluvium" } },
      { values: { top: 1, base: 2 } },
    );

    expect(saved?.values).toEqual({ top: 1, base: 2, geology: "Alluvium" });
  });

  test("an edited interval replaces both depths", async () => {
    const saved = await saveAfterPull(
      { base: 1.3, values: { ...stratum.values, base: 1.3 } },
      { top: 1.5, values: { ...stratum.values, top: 1.5 } },
    );

    expect(saved).toMatchObject({ top: 1.5, base: 2, values: { top: 1.5, base: 2 } });
  });

  test("previous barcodes of both sides are kept", async () => {
    const saved = await saveAfterPull({ previousBarcodes: ["A"] }, { previousBarcodes: ["B"] });

    expect(saved?.previousBarcodes).toEqual(["A", "B"]);
  });

  test("the acknowledgement does not move the cursor past the server's version", async () => {
    await saveAfterPull({ barcode: "A" }, { labelPrintedAt: NOW });
    await acknowledgeOutbox(store, { cursorRange: { from: 1, to: 2 } });

    expect(await store.replication.getState(project.id)).toMatchObject({ cursor: 1 });
  });
});
