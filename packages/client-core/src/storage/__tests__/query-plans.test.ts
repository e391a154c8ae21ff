import { saveNewRows } from "@rockhead/dev/fixtures/memory-store";
import { buildLocation, buildRecord } from "@rockhead/dev/fixtures/synced-rows";
import { openNodeSqlConnection } from "@rockhead/dev/node/device/sql-connection";

import type { LocalStore } from "..";
import { findDispatch, listDispatches, listUndispatchedSamples } from "../../dispatch";
import { acknowledgeOutbox, applyNextPage, openProjectStore, project } from "./store-support";

type Operation = (store: LocalStore) => Promise<unknown>;

const location = buildLocation(project.id);

/** A step that reads a whole table, or every record of a project. */
const UNBOUNDED_STEP = /^SCAN (locations|records|photos|conflicts|outbox$)|records_by_project/;

test.each<[string, Operation]>([
  ["listing projects", (store) => store.projects.listProjects()],
  [
    "listing location cards",
    (store) => store.locations.listLocationSummaries(project.id, { limit: 20 }),
  ],
  ["finding a location ID", (store) => store.locations.listLocationsByLocId(project.id, "BH1")],
  ["opening a log", (store) => store.records.listLocationRecords(location.id)],
  ["scanning a barcode", (store) => store.records.listRecordsByBarcode(project.id, "P01-BH1-S3")],
  ["listing a location's photos", (store) => store.photos.listLocationPhotos(location.id)],
  ["finding duplicate barcodes", (store) => store.records.listDuplicateBarcodeRecords(location.id)],
  ["opening a dispatch", findUnsignedDispatch],
  ["searching samples to dispatch", searchSamples],
  ["listing uploads", (store) => store.photos.listPhotosToUpload()],
  ["listing open conflicts", (store) => store.conflicts.listOpenConflicts()],
  ["listing rejections", (store) => store.rejections.listRejections()],
  ["counting pending work", (store) => store.outbox.getPendingSummary()],
  ["saving", (store) => saveNewRows(store, [location, buildRecord(location)])],
  ["deleting", (store) => store.deleteRow("location", location.id)],
  ["pushing", (store) => acknowledgeOutbox(store)],
  ["pulling", (store) => applyNextPage(store, { records: [buildRecord(location)] })],
  ["deleting expired history", (store) => store.replication.deleteExpiredHistory()],
])("%s uses indexes", async (_, runOperation) => {
  const steps = await listPlanSteps(runOperation);

  expect(steps.filter((step) => UNBOUNDED_STEP.test(step))).toEqual([]);
});

test.each<[string, Operation]>([
  ["dispatched_samples", (store) => listDispatches(store, project.id, 20)],
  ["dispatched_samples_by_time", (store) => listDispatches(store, project.id, 20)],
  ["signed_samples", findUnsignedDispatch],
  ["undispatched_samples", searchSamples],
  ["undispatched_samples_by_ref", searchSamples],
  ["undispatched_samples_by_type", searchSamples],
])("the expressions of the index %s match its query", async (indexName, runOperation) => {
  const steps = await listPlanSteps(runOperation);

  expect(steps).toContainEqual(expect.stringContaining(`INDEX ${indexName} `));
});

function searchSamples(store: LocalStore) {
  return listUndispatchedSamples(store, { projectId: project.id, searchText: "BH1 U100" });
}

async function findUnsignedDispatch(store: LocalStore) {
  const sample = buildRecord(location, { tableKey: "samples", values: { dispatchRef: "D1" } });
  await saveNewRows(store, [location, sample]);
  return findDispatch(store, project.id, "D1");
}

async function listPlanSteps(runOperation: Operation) {
  const connection = await openNodeSqlConnection(":memory:");
  const store = await openProjectStore({ connection });
  const spies = [jest.spyOn(connection, "queryRows"), jest.spyOn(connection, "runStatement")];

  await runOperation(store);

  const steps: string[] = [];
  for (const [sql, parameters] of spies.flatMap((spy) => spy.mock.calls)) {
    const plan = await connection.queryRows<{ detail: string }>(
      `EXPLAIN QUERY PLAN ${sql}`,
      parameters,
    );
    steps.push(...plan.map(({ detail }) => detail));
  }
  await store.close();
  return steps;
}
