import { randomUUID } from "node:crypto";

import type { Location } from "@rockhead/api-client";
import { mergeLocations, undoMerge } from "@rockhead/client-core/locations";
import { saveNewRows } from "@rockhead/dev/fixtures/memory-store";
import { buildLocation, buildPhoto, buildRecord } from "@rockhead/dev/fixtures/synced-rows";

import { syncInOrder, type TestDevice } from "../support/device";
import { expectConvergence, fetchHistory, setUpScenarios } from "./sync-scenario";

const createScenario = setUpScenarios();

/** Both devices hold two locations called TP1. A merge keeps the row `target` and deletes `source`. */
async function createDuplicates() {
  const scenario = await createScenario();
  const { project, rig, office } = scenario;
  const [targetId, sourceId] = [randomUUID(), randomUUID()].sort();
  const target = buildLocation(project.id, {
    id: targetId,
    locId: "TP1",
    groundLevel: 12.1,
    plannedDepth: 3,
  });
  const source = buildLocation(project.id, {
    id: sourceId,
    locId: "TP1",
    groundLevel: 12.4,
    lat: 53.8,
    lon: -1.5,
  });
  const record = buildRecord(source);
  await saveNewRows(office.store, [target, buildRecord(target)]);
  await saveNewRows(rig.store, [source, record, buildPhoto(source), buildPhoto(record)]);
  await syncInOrder(rig, office, rig);
  const listMatches = ({ store }: TestDevice) =>
    store.locations.listLocationsByLocId(project.id, "TP1");
  const mergeOn = ({ store }: TestDevice, preferred: Location, other: Location) =>
    mergeLocations(store, project.code, preferred, other);
  return { ...scenario, target, source, listMatches, mergeOn };
}

test("another device receives one location with the records, photos and values of both", async () => {
  const scenario = await createDuplicates();
  const { rig, office, target, source, listMatches, mergeOn } = scenario;

  await mergeOn(office, source, target);
  await syncInOrder(office, rig);

  expect(await listMatches(rig)).toMatchObject([
    { id: target.id, groundLevel: 12.4, plannedDepth: 3, lat: 53.8, syncState: "synced" },
  ]);
  expect(await rig.store.records.listLocationRecords(target.id)).toHaveLength(2);
  expect(await rig.store.photos.listLocationPhotos(target.id)).toHaveLength(2);
  await expectConvergence(scenario, [rig, office]);
});

test("a value that the merge does not use is in the remaining location's history", async () => {
  const { organization, project, office, target, source, mergeOn } = await createDuplicates();

  await mergeOn(office, target, source);
  await office.completeSync();

  const history = await fetchHistory(organization, project.id);
  const changes = history
    .filter(({ rowId }) => rowId === target.id)
    .flatMap((entry) => entry.changes);
  expect(changes).toContainEqual({
    path: "groundLevel",
    before: 12.4,
    after: 12.1,
    isApplied: true,
  });
});

test("opposite merges on two offline devices leave one location", async () => {
  const scenario = await createDuplicates();
  const { rig, office, target, source, listMatches, mergeOn } = scenario;

  await mergeOn(office, target, source);
  await mergeOn(rig, source, target);
  await syncInOrder(office, rig, office);

  expect(await listMatches(office)).toMatchObject([{ id: target.id }]);
  expect(await office.store.records.listLocationRecords(target.id)).toHaveLength(2);
  await expectConvergence(scenario, [rig, office]);
});

test.each(["before", "after"])(
  "a record that reaches the server %s an unaware merge keeps its location visible",
  async (order) => {
    const { rig, office, target, source, listMatches, mergeOn } = await createDuplicates();
    const lateRecord = buildRecord(source, { values: { top: 1.2, base: 2 } });

    await saveNewRows(rig.store, [lateRecord]);
    await mergeOn(office, target, source);
    await syncInOrder(...(order === "before" ? [rig, office] : [office, rig]), office);

    expect(await listMatches(office)).toHaveLength(2);
    expect(await office.store.records.listLocationRecords(source.id)).toMatchObject([
      { id: lateRecord.id },
    ]);
  },
);

test.each([
  ["before", false],
  ["after", true],
])(
  "an undo %s the merge is synced restores both locations on every device",
  async (_, isSynced) => {
    const scenario = await createDuplicates();
    const { rig, office, target, source, listMatches, mergeOn } = scenario;
    const merge = await mergeOn(office, source, target);
    if (isSynced) await syncInOrder(office, rig);

    await undoMerge(office.store, merge);
    await syncInOrder(office, rig);

    expect(await listMatches(rig)).toMatchObject([
      { id: target.id, groundLevel: 12.1, plannedDepth: 3, lat: null, syncState: "synced" },
      { id: source.id, groundLevel: 12.4, plannedDepth: null, lat: 53.8, syncState: "synced" },
    ]);
    expect(await rig.store.records.listLocationRecords(source.id)).toHaveLength(1);
    expect(await rig.store.photos.listLocationPhotos(source.id)).toHaveLength(2);
    await expectConvergence(scenario, [rig, office]);
  },
);

test("an undo keeps an edit that was made after the merge", async () => {
  const { office, target, source, mergeOn } = await createDuplicates();
  const merge = await mergeOn(office, source, target);
  const before = merge.remainingLocation;
  await office.store.saveChanges([
    { rowType: "location", before, after: { ...before, finalDepth: 2.8 } },
  ]);

  await undoMerge(office.store, merge);
  await office.completeSync();

  expect(await office.store.locations.findLocation(target.id)).toMatchObject({
    groundLevel: 12.1,
    finalDepth: 2.8,
  });
});
