import { ConnectionError, unwrapResponse } from "@rockhead/api-client";
import { UnsupportedSchemaError } from "@rockhead/client-core/storage";
import { waitUntil } from "@rockhead/dev/node/system/wait-until";

import {
  createSyncedDevice,
  disposeDevices,
  editRecordValues,
  respondWith,
  runDuringRequest,
  syncInOrder,
  TestDevice,
} from "../support/device";
import { createCrew, createScenario, type Scenario, updateUser } from "./sync-scenario";

const DAY_MS = 86_400_000;
let scenario: Scenario;

beforeEach(async () => {
  scenario = await createScenario(await createCrew());
});

afterEach(disposeDevices);

test("an accepted invitation's session signs the device in", async () => {
  const { organization, driller } = scenario;
  const device = new TestDevice(organization.server.url);

  await device.manager.startSession(driller);
  await device.completeSync();

  expect(await device.store.projects.listProjects()).toHaveLength(1);
});

test("a 401 is answered with one refresh, and the push is repeated", async () => {
  const { rig, stratum } = scenario;
  await editRecordValues(rig, stratum.id, { description: "Soft CLAY" });
  rig.network.interceptOnce("/sync/push", respondWith(401, ""));

  await rig.completeSync();

  expect(rig.network.requestLog.slice(-4, -1)).toEqual([
    "POST /sync/push",
    "POST /auth/refresh",
    "POST /sync/push",
  ]);
});

test("concurrent requests share one refresh", async () => {
  const { rig } = scenario;
  await rig.restartApp();

  await Promise.all([1, 2, 3].map(() => unwrapResponse(rig.session.api.GET("/projects"))));

  expect(rig.network.requestLog.filter((entry) => entry === "POST /auth/refresh")).toHaveLength(1);
});

test("a promotion is picked up when the app returns to the foreground", async () => {
  const { organization, driller } = scenario;
  const device = await createSyncedDevice(organization.server.url, driller, {
    hasAutomaticSync: true,
  });
  device.foregroundMonitor.setState(false);
  await updateUser(organization, driller, { role: "admin" });

  device.foregroundMonitor.setState(true);
  await waitUntil("the role changes", () => device.session.user.role !== "driller");

  expect(device.session.user.role).toBe("admin");
});

test("a demotion is picked up when an admin route refuses the user", async () => {
  const { rig, organization, driller } = scenario;
  await updateUser(organization, driller, { role: "admin" });
  await rig.manager.verifySession();
  await updateUser(organization, driller, { role: "engineer" });

  await rig.session.api.GET("/invitations");

  expect(rig.session.user.role).toBe("engineer");
});

test.each([
  [22, { status: "signedIn", offlineDaysRemaining: null }],
  [23, { status: "signedIn", offlineDaysRemaining: 7 }],
  [29, { status: "signedIn", offlineDaysRemaining: 1 }],
  [30, { status: "signedOut", lock: { reason: "offlineLimit" } }],
])("after %d days offline the app opens as %j", async (dayCount, expectedState) => {
  const { rig } = scenario;
  rig.network.setOnline(false);
  rig.clockOffsetMs = dayCount * DAY_MS;

  await rig.restartApp();

  expect(rig.state).toMatchObject(expectedState);
});

describe("after the offline limit locked the app", () => {
  beforeEach(() => {
    scenario.rig.clockOffsetMs = 30 * DAY_MS;
    return scenario.rig.restartApp();
  });

  test("the next launch still names the reason and the user", async () => {
    const { rig, driller } = scenario;

    await rig.restartApp();

    expect(rig.state).toMatchObject({ lock: { reason: "offlineLimit", email: driller.email } });
  });

  test("a sign-in and a sign-out leave no lock", async () => {
    const { rig, driller } = scenario;

    await rig.signIn(driller);
    await rig.manager.signOut();
    await rig.restartApp();

    expect(rig.state).toMatchObject({ status: "signedOut", lock: null });
  });
});

test("a sync restarts the 30 days", async () => {
  const { rig } = scenario;
  rig.clockOffsetMs = 29 * DAY_MS;
  await rig.completeSync();

  rig.clockOffsetMs = 40 * DAY_MS;
  await rig.restartApp();

  expect(rig.state).toMatchObject({ status: "signedIn", offlineDaysRemaining: null });
});

test("a user whose database is from a newer release can still sign out", async () => {
  const { rig } = scenario;
  await rig.store.database.runStatement("PRAGMA user_version = 999");
  await rig.restartApp();
  expect(rig.state).toEqual({ status: "failed", error: expect.any(UnsupportedSchemaError) });

  await rig.manager.signOut();
  await rig.restartApp();

  expect(rig.state.status).toBe("signedOut");
});

test("a user whose database cannot be read can still sign out", async () => {
  const { rig } = scenario;
  rig.disk.failCalls(0, Infinity);

  await rig.manager.signOut();

  expect(rig.state.status).toBe("signedOut");
});

test("a user whose refresh token cannot be read can still sign out", async () => {
  const { rig } = scenario;
  jest.spyOn(rig.secureStore, "getItem").mockRejectedValue(new Error("Could not decrypt"));
  await rig.restartApp();

  await rig.manager.signOut();
  await rig.restartApp();

  expect(rig.state.status).toBe("signedOut");
});

test("signing out aborts a request that has no response", async () => {
  const { rig } = scenario;
  rig.network.interceptOnce("/projects", async () => {
    await rig.manager.signOut();
    return new Promise(() => undefined);
  });

  expect((await rig.session.sync.runSync()).errors).toContain("connection");
});

test("a sign-in that is in flight when the app closes opens no session", async () => {
  const { organization, driller } = scenario;
  const device = new TestDevice(organization.server.url);
  device.network.interceptOnce("/auth/sign-in", runDuringRequest(device.manager.close));

  await expect(device.signIn(driller)).rejects.toThrow(ConnectionError);
});

describe("with unsent work", () => {
  beforeEach(() => editRecordValues(scenario.rig, scenario.stratum.id, { description: "Unsent" }));

  async function expectDeliveryAfterSignIn() {
    const { rig, office, driller, stratum } = scenario;
    await rig.signIn(driller);
    await syncInOrder(rig, office);
    expect(await office.store.records.findRecord(stratum.id)).toMatchObject({
      values: { description: "Unsent" },
      updatedBy: driller.user.id,
    });
  }

  test("signing out offline shows whose work waits, also after a restart", async () => {
    const { rig, driller } = scenario;
    rig.network.setOnline(false);

    await rig.manager.signOut();
    await rig.restartApp();

    expect(rig.state).toMatchObject({
      status: "signedOut",
      unsentWork: [{ email: driller.email, pendingCount: 1 }],
    });
  });

  test("a second user of the tablet neither sees nor sends it", async () => {
    const { rig, engineer, stratum } = scenario;
    await rig.manager.signOut();

    await rig.signIn(engineer);
    await rig.completeSync();

    expect(await rig.store.records.findRecord(stratum.id)).toMatchObject({
      values: stratum.values,
    });
    await expectDeliveryAfterSignIn();
  });

  test("signing out during a push loses nothing", async () => {
    const { rig } = scenario;
    rig.network.interceptOnce(
      "/sync/push",
      runDuringRequest(() => rig.manager.signOut()),
    );

    await rig.session.sync.runSync();

    await expectDeliveryAfterSignIn();
  });

  test("deactivation locks the app, and reactivation delivers the work", async () => {
    const { rig, organization, driller } = scenario;
    await updateUser(organization, driller, { isActive: false });

    await rig.session.sync.runSync();
    await waitUntil("the app locks", () => rig.state.status === "signedOut");

    expect(rig.state).toMatchObject({ lock: { reason: "revoked" } });
    await updateUser(organization, driller, { isActive: true });
    await expectDeliveryAfterSignIn();
  });
});
