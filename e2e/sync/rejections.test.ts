import { saveNewRows } from "@rockhead/dev/fixtures/memory-store";
import { buildRecord } from "@rockhead/dev/fixtures/synced-rows";

import { editRecordValues, syncInOrder } from "../support/device";
import { expectConvergence, setUpScenarios } from "./sync-scenario";

const TEXT_WITH_NUL = "CL\u0000AY";

const createScenario = setUpScenarios();

async function createRejectedEdit() {
  const scenario = await createScenario();
  await editRecordValues(scenario.rig, scenario.stratum.id, {
    description: TEXT_WITH_NUL,
    geology: "Alluvium",
  });
  await scenario.rig.completeSync();
  return scenario;
}

test.each([
  ["NUL", TEXT_WITH_NUL],
  ["lone surrogate", "CLAY \ud83d"],
])("one %s among 500 rows holds back only its own row", async (_, description) => {
  const { rig, office, location } = await createScenario();
  const records = Array.from({ length: 500 }, () => buildRecord(location));
  records[250] = buildRecord(location, { values: { description } });
  await saveNewRows(rig.store, records);

  await syncInOrder(rig, office);

  expect(await office.store.syncLogs.listSyncLogs(1)).toMatchObject([{ pulled: 499 }]);
  expect(await rig.store.outbox.getPendingSummary()).toMatchObject({ rowCount: 1 });
  expect(await rig.store.rejections.listRejections()).toMatchObject([
    { after: { values: { description } }, error: { code: "invalid_request" } },
  ]);
});

test("correcting a rejected edit also sends its other fields", async () => {
  const { rig, office, stratum } = await createRejectedEdit();

  await editRecordValues(rig, stratum.id, { description: "CLAY" });
  await syncInOrder(rig, office);

  expect(await office.store.records.findRecord(stratum.id)).toMatchObject({
    values: { description: "CLAY", geology: "Alluvium" },
  });
  expect(await rig.store.rejections.listRejections()).toEqual([]);
});

test("a rejected edit that is resent uncorrected is rejected again", async () => {
  const { rig, stratum } = await createRejectedEdit();

  await rig.store.rejections.resendRejection(stratum.id);
  expect(await rig.store.rejections.listRejections()).toEqual([]);
  await rig.completeSync();

  expect(await rig.store.rejections.listRejections()).toHaveLength(1);
});

test("discarding a rejected edit brings back the server's row", async () => {
  const scenario = await createRejectedEdit();
  const { rig, office, stratum } = scenario;
  await editRecordValues(office, stratum.id, { description: "Edited in the office" });
  await syncInOrder(office, rig);

  await rig.store.rejections.discardRejection(stratum.id);
  await rig.completeSync();

  await expectConvergence(scenario, [rig]);
});

test("discarding a rejected creation removes the row", async () => {
  const scenario = await createScenario();
  const { rig, location } = scenario;
  const record = buildRecord(location, { values: { description: TEXT_WITH_NUL } });
  await saveNewRows(rig.store, [record]);
  await rig.completeSync();

  await rig.store.rejections.discardRejection(record.id);

  await expectConvergence(scenario, [rig]);
});
