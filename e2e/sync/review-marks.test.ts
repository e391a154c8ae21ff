import { createSyncedDevice, editLocation, editRecordValues } from "../support/device";
import { setUpScenarios } from "./sync-scenario";

const createScenario = setUpScenarios();

/** The driller's edit reaches the server after the admin's last sync, and before the review. */
async function createReviewScenario() {
  const { organization, project, rig, location, stratum } = await createScenario();
  const reviewer = await createSyncedDevice(organization.server.url, organization.admin);
  await reviewer.session.sync.downloadProject(project.id);
  // Dated an hour ago, so that a comparison of edit times alone would keep the mark.
  rig.clockOffsetMs = -3_600_000;
  await editRecordValues(rig, stratum.id, { description: "Soft CLAY" });
  rig.clockOffsetMs = 0;
  await rig.completeSync();

  async function markReviewedAndSync() {
    await editLocation(reviewer, location.id, { reviewedAt: new Date().toISOString() });
    await reviewer.completeSync();
    return reviewer.store.locations.findLocation(location.id);
  }
  return { reviewer, markReviewedAndSync };
}

test("a review mark is dropped if the reviewer's device had not pulled an edit", async () => {
  const { markReviewedAndSync } = await createReviewScenario();

  expect(await markReviewedAndSync()).toMatchObject({ reviewedAt: null, syncState: "synced" });
});

test("a review mark is kept if the reviewer's device had pulled every edit", async () => {
  const { reviewer, markReviewedAndSync } = await createReviewScenario();
  await reviewer.completeSync();

  expect(await markReviewedAndSync()).toMatchObject({ reviewedAt: expect.any(String) });
});
