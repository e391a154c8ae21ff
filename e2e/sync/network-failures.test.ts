import { ConnectionError } from "@rockhead/api-client";
import { saveNewRows } from "@rockhead/dev/fixtures/memory-store";
import { buildRecord } from "@rockhead/dev/fixtures/synced-rows";

import {
  dropResponse,
  editRecordValues,
  respondWith,
  syncInOrder,
  TestDevice,
} from "../support/device";
import { expectConvergence, fetchHistory, setUpScenarios } from "./sync-scenario";

const PORTAL_PAGE = "<html><body>Accept the terms to continue</body></html>";
const SYNC_PATHS = ["/auth/refresh", "/projects", "/sync/push", "/sync/pull"];

const createScenario = setUpScenarios();

test("a push whose response was lost is applied once", async () => {
  const { rig, organization, project, stratum } = await createScenario();
  await editRecordValues(rig, stratum.id, { description: "Soft CLAY" });
  rig.network.interceptOnce("/sync/push", dropResponse);

  expect(await rig.session.sync.runSync()).toEqual({ errors: ["connection"] });
  await rig.completeSync();

  const history = await fetchHistory(organization, project.id);
  expect(history.filter((entry) => !entry.isCreation)).toHaveLength(1);
});

test("a push resent after a lost response does not undo a newer edit", async () => {
  const { rig, office, stratum } = await createScenario();
  await editRecordValues(rig, stratum.id, { description: "First" });
  rig.network.interceptOnce("/sync/push", dropResponse);
  await rig.session.sync.runSync();
  await office.completeSync();
  await editRecordValues(office, stratum.id, { description: "Second" });

  await syncInOrder(office, rig);

  expect((await rig.store.records.findRecord(stratum.id))?.values.description).toBe("Second");
});

test("a batch that cannot be acknowledged while the next is in flight is sent again", async () => {
  const scenario = await createScenario();
  const { rig, location } = scenario;
  await saveNewRows(
    rig.store,
    Array.from({ length: 1001 }, () => buildRecord(location)),
  );
  jest
    .spyOn(rig.store.outbox, "acknowledgeBatch")
    .mockRejectedValueOnce(new Error("disk I/O error"));

  expect(await rig.session.sync.runSync()).toEqual({ errors: ["device"] });
  expect(await rig.store.outbox.getPendingSummary()).toMatchObject({ rowCount: 1001 });
  await rig.completeSync();

  await expectConvergence(scenario, [rig]);
});

test("a response that accounts for too few mutations acknowledges none", async () => {
  const { rig, stratum } = await createScenario();
  await editRecordValues(rig, stratum.id, { description: "Soft CLAY" });
  const body = JSON.stringify({
    acceptedCount: 0,
    rejections: [],
    conflicts: [],
    checkpoint: null,
  });
  rig.network.interceptOnce("/sync/push", respondWith(200, body, "application/json"));

  await rig.session.sync.runSync();

  expect(await rig.store.records.findRecord(stratum.id)).toMatchObject({ syncState: "local" });
});

test.each([
  ["HTML 200", respondWith(200, PORTAL_PAGE)],
  ["empty 200", respondWith(200, "")],
  ["JSON 200", respondWith(200, '{"captive":true}', "application/json")],
  ["HTML 403", respondWith(403, PORTAL_PAGE)],
])(
  "a captive portal's %s fails the sync at any request and loses nothing",
  async (_, interceptor) => {
    const scenario = await createScenario();
    const { rig, stratum } = scenario;

    for (const path of SYNC_PATHS) {
      await rig.restartApp();
      await editRecordValues(rig, stratum.id, { description: `Saved before ${path}` });
      rig.network.interceptOnce(path, interceptor);

      expect(await rig.session.sync.runSync()).toEqual({ errors: ["connection"] });
      expect(await rig.store.projects.listProjects()).toHaveLength(1);
      await rig.completeSync();
      await expectConvergence(scenario, [rig]);
    }
  },
);

test("a proxy's 401 does not sign the user out", async () => {
  const { rig } = await createScenario();
  rig.network.interceptOnce("/auth/refresh", respondWith(401, PORTAL_PAGE));

  await rig.manager.verifySession();

  expect(rig.state.status).toBe("signedIn");
});

test("signing in behind a captive portal is a connection error", async () => {
  const { organization, driller } = await createScenario();
  const device = new TestDevice(organization.server.url);
  device.network.interceptOnce("/auth/sign-in", respondWith(200, ""));

  await expect(device.signIn(driller)).rejects.toThrow(ConnectionError);
});

test("a lost refresh response does not sign the user out", async () => {
  const { rig } = await createScenario();
  await rig.restartApp();
  rig.network.interceptOnce("/auth/refresh", dropResponse);

  expect(await rig.session.sync.runSync()).toEqual({ errors: ["connection"] });
  expect(await rig.session.sync.runSync()).toEqual({ errors: [] });
});
