import type { Page } from "@playwright/test";
import type { LogRecord } from "@rockhead/api-client";

import {
  chooseMenuItem,
  drawSignature,
  enterText,
  inspectScreen,
  openProject,
  pressButton,
  selectTab,
  signIn,
  test,
} from "../../support/browser";
import { downloadFile } from "../../support/browser/device-actions";
import { buildSample, openSampleProject, scanBarcode } from "../../support/browser/sample-project";

async function signField(page: Page, label: string) {
  await pressButton(page, `${label}: Tap to sign`);
  await drawSignature(page);
  await pressButton(page, "Done");
}

async function openDailyRecord(page: Page, locId: string) {
  await pressButton(page, new RegExp(`^${locId}\\b`));
  await page.getByRole("heading", { name: locId }).waitFor();
  await chooseMenuItem(page, "Daily record");
}

function markDispatched(sample: LogRecord): LogRecord {
  const dispatch = {
    dispatchRef: "D260302-K7MX4T",
    dispatchedAt: sample.createdAt,
    laboratory: "Calder Analytical",
  };
  return {
    ...sample,
    values: { ...sample.values, ...dispatch },
    updatedAt: new Date().toISOString(),
  };
}

test("Daily record", async ({ page }) => {
  await signIn(page, "driller");
  await openProject(page);
  await openDailyRecord(page, "BH2");
  await page.getByText("Depth at start").waitFor();
  await inspectScreen(page, "daily-record");
  await downloadFile(page, "Share PDF");
  await pressButton(page, /\d shifts/);
  await inspectScreen(page, "daily-record-shifts");
  await page.getByRole("radio").last().click();
});

test("A daily record that changes after signing", async ({ page }) => {
  await openSampleProject(page, []);
  await openDailyRecord(page, "BH1");
  await page.getByText("No shifts yet").waitFor();
  await inspectScreen(page, "daily-record-empty");
  await pressButton(page, "Add shift");
  await pressButton(page, "Save");
  await signField(page, "Driller");
  await page.getByText("Signature saved").waitFor();
  await pressButton(page, "Edit shift");
  await enterText(page, "Rig", "Dando 3000");
  await pressButton(page, "Save");
  await page.getByText(/^Changed after/).waitFor();
  await inspectScreen(page, "daily-record-changed");
});

test("Dispatch samples", async ({ page }) => {
  const { organization, project, records } = await openSampleProject(
    page,
    [1, 2, 3, 4, 5, 6, 7, 8].map((top) => buildSample(`S${top}`, top)),
  );
  await chooseMenuItem(page, "Dispatch samples");
  await page.getByText("Nothing sent yet").waitFor();
  await inspectScreen(page, "dispatch-empty");
  await pressButton(page, "New dispatch");
  await selectTab(page, /^Chosen/);
  await page.getByText("Nothing chosen yet").waitFor();
  await inspectScreen(page, "dispatch-nothing-chosen");
  await pressButton(page, "Pick samples");
  await enterText(page, "Hole, ref or type", "TP9");
  await page.getByText("Nothing matches").waitFor();
  await inspectScreen(page, "dispatch-no-match");
  await enterText(page, "Hole, ref or type", "bh1 u1");
  await page.getByRole("checkbox", { name: /Sample S1/ }).click();
  await page.getByRole("checkbox", { name: /Sample S2/ }).click();
  await inspectScreen(page, "dispatch-pick");
  await page.getByRole("checkbox", { name: /Sample S8/ }).click();
  await organization.pushRows(project.id, { records: records.slice(-1).map(markDispatched) });
  await page.getByText(/will be left out/).waitFor();
  await inspectScreen(page, "dispatch-sample-gone");
  await pressButton(page, "Dismiss");
  await selectTab(page, "Scan");
  await scanBarcode(page, "P01-BH1-S5");
  await page.getByText("P01-BH1-S5 added.").waitFor();
  await inspectScreen(page, "dispatch-scan");

  await selectTab(page, "Sign");
  await pressButton(page, "Dispatch 3 samples");
  await inspectScreen(page, "dispatch-form-errors");
  await enterText(page, "Laboratory", "Pennine Soil Laboratories");
  await enterText(page, "Carrier", "Dales Couriers");
  await pressButton(page, "Tests: Choose");
  await page.getByRole("checkbox", { name: "Water content" }).click();
  await page.getByRole("checkbox", { name: "Triaxial" }).click();
  await inspectScreen(page, "dispatch-tests");
  await pressButton(page, "Done");
  await signField(page, "Handed over by");
  await selectTab(page, /^Chosen/);
  await inspectScreen(page, "dispatch-chosen");

  await pressButton(page, "Continue with 3 samples");
  await pressButton(page, "Dispatch 3 samples");
  await downloadFile(page, "Share PDF");
  await inspectScreen(page, "dispatch-detail");
  await pressButton(page, /Sample S2/);
  await pressButton(page, "Edit sample");
  await enterText(page, "Base", "2.6");
  await pressButton(page, "Save");
  await page.getByRole("button", { name: "Print label" }).waitFor();
  await pressButton(page, "Back");
  await page.getByText(/^Changed after/).waitFor();
  await inspectScreen(page, "dispatch-changed");
  await pressButton(page, "Back");
  await page.getByRole("button", { name: /^Pennine/ }).waitFor();
  await inspectScreen(page, "dispatch-list");
  await page.setViewportSize({ width: 1280, height: 800 });
  await downloadFile(page, "Share PDF");
});
