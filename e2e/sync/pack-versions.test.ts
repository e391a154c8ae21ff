import { randomUUID } from "node:crypto";

import { createUkStandardPack } from "@rockhead/domain/pack-templates";

import {
  createSyncedDevice,
  disposeDevices,
  dropRequest,
  editRecordValues,
} from "../support/device";
import { createCrew, createScenario } from "./sync-scenario";

afterEach(disposeDevices);

async function createScenarioWithSecondVersion() {
  const scenario = await createScenario(await createCrew());
  const definition = { ...createUkStandardPack(randomUUID), name: "Revised" };
  await scenario.organization.publishPackVersion(scenario.packId, definition);
  return scenario;
}

test("a newer version is downloaded and offered, and the project keeps its pin", async () => {
  const { rig, project, packId } = await createScenarioWithSecondVersion();

  await rig.completeSync();

  expect(await rig.store.projects.findProject(project.id)).toMatchObject({
    packVersion: 1,
    latestPackVersion: 2,
  });
  expect(await rig.store.packs.findPack(packId, 2)).toMatchObject({ name: "Revised" });
});

test("accepting a version pins the project on every device", async () => {
  const { rig, office, project } = await createScenarioWithSecondVersion();

  await rig.session.sync.acceptPackVersion(project.id, 2);
  await office.completeSync();

  for (const { store } of [rig, office]) {
    expect(await store.projects.findProject(project.id)).toMatchObject({ packVersion: 2 });
  }
});

test("a failed pack download keeps the old forms and does not hold back the push", async () => {
  const { rig, office, project, stratum } = await createScenarioWithSecondVersion();
  await office.session.sync.acceptPackVersion(project.id, 2);
  await editRecordValues(rig, stratum.id, { description: "Soft CLAY" });
  rig.network.interceptOnce(`/packs/${project.packId}`, dropRequest);

  await rig.session.sync.runSync();

  expect(await rig.store.projects.findProject(project.id)).toMatchObject({
    packVersion: 1,
    pendingCount: 0,
  });
});

test("a new device also downloads the versions of older records", async () => {
  const { rig, organization, engineer, project, packId } = await createScenarioWithSecondVersion();
  await rig.session.sync.acceptPackVersion(project.id, 2);

  const { store } = await createSyncedDevice(organization.server.url, engineer);

  expect(await store.packs.listPackVersions(packId)).toMatchObject([
    { version: 1 },
    { version: 2 },
  ]);
});
