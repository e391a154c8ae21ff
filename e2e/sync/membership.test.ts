import {
  createSyncedDevice,
  editRecordValues,
  runDuringRequest,
  syncInOrder,
} from "../support/device";
import { expectConvergence, setUpScenarios, updateUser } from "./sync-scenario";

const createScenario = setUpScenarios();

test("a member removed with nothing pending no longer sees the project", async () => {
  const { rig, organization, driller } = await createScenario();

  await updateUser(organization, driller, { projectIds: [] });
  await rig.completeSync();

  expect(await rig.store.projects.listProjects()).toEqual([]);
});

test("a 403 on a push hides the project and keeps its unsent count", async () => {
  const { rig, organization, driller, stratum } = await createScenario();
  await editRecordValues(rig, stratum.id, { description: "Unsent" });
  rig.network.interceptOnce(
    "/projects",
    runDuringRequest(() => updateUser(organization, driller, { projectIds: [] })),
  );

  await rig.completeSync();

  expect(await rig.store.projects.listHiddenProjects()).toMatchObject([{ pendingCount: 1 }]);
});

test("reassignment resumes the push", async () => {
  const { rig, office, organization, driller, project, stratum } = await createScenario();
  await editRecordValues(rig, stratum.id, { description: "Unsent" });
  await updateUser(organization, driller, { projectIds: [] });
  await rig.completeSync();

  await updateUser(organization, driller, { projectIds: [project.id] });
  await syncInOrder(rig, office);

  expect((await office.store.records.findRecord(stratum.id))?.values.description).toBe("Unsent");
});

test("a member of a newer project who joins an old one receives all of it", async () => {
  const oldScenario = await createScenario();
  const { organization, project } = await createScenario();
  const member = await organization.addMember("engineer", { projectIds: [project.id] });
  const device = await createSyncedDevice(organization.server.url, member);

  await updateUser(organization, member, { projectIds: [project.id, oldScenario.project.id] });
  await device.completeSync();

  await expectConvergence(oldScenario, [device]);
});
