import { screen } from "@testing-library/react-native";

import { chooseMenuItem, pressButton, pressControl } from "../support/app";
import { startWithSharedHole } from "../support/app/shared-hole-setup";
import { syncNow } from "../support/app/sync-actions";
import { editRecordValues } from "../support/device";
import { syncConcurrentEdits } from "../support/device/concurrent-edits";

async function openReview() {
  await chooseMenuItem("Review");
}

test("Review opens the record of an overridden warning", async () => {
  await startWithSharedHole("engineer", {
    overriddenWarnings: [
      { ruleId: "planned-depth", message: "Past the planned depth.", reason: "Engineer asked" },
    ],
  });
  await openReview();

  await pressButton("1 override");
  await pressButton("Overridden: Engineer asked");

  expect(await screen.findByDisplayValue("Firm brown CLAY")).toBeOnTheScreen();
});

test("a rig's later edit clears an admin's review mark", async () => {
  const { organization, project, account, driller, stratum } = await startWithSharedHole("admin");
  await openReview();
  await pressButton("BH1");
  await pressButton("Mark reviewed");
  await pressButton("Back");
  await screen.findByText("P01 · 1 of 1 location reviewed");
  await pressButton("Back");
  await syncNow();
  expect(await organization.pullRows(project.id)).toMatchObject({
    locations: [{ reviewedBy: account.user.id }],
  });

  await syncConcurrentEdits([
    driller,
    (rig) => editRecordValues(rig, stratum.id, { description: "Soft CLAY" }),
  ]);
  await syncNow();
  await pressControl("tab", "Projects");
  await openReview();

  expect(await screen.findByText("P01 · 0 of 1 location reviewed")).toBeOnTheScreen();
});
