import { expect, type Page } from "@playwright/test";

import {
  chooseOption,
  enterText,
  getField,
  openProject,
  openTable,
  pressButton,
  selectTab,
  selectTerms,
  signIn,
  test,
  typeInFocusedField,
} from "../support/browser";
import { listPrintedLabels, measurePosition, pairPrinter } from "../support/browser/device-actions";
import { scanBarcode } from "../support/browser/sample-project";
import { createTestOrganization } from "../support/server";

test.use({ viewport: { width: 1280, height: 800 } });

async function saveAndContinue(page: Page, expectedMessage: RegExp) {
  await pressButton(page, "Save & next");
  await page.getByText(expectedMessage).waitFor();
}

async function saveAndClose(page: Page) {
  await pressButton(page, "Save");
  await page.getByRole("button", { name: "Close form" }).waitFor({ state: "hidden" });
}

/** Starts on the camera and returns to the screen that opened it. */
async function takePhoto(page: Page, expectedCaption: RegExp) {
  await expect(getField(page, "Caption")).toHaveValue(expectedCaption);
  await pressButton(page, "Take photo");
  await page.getByText("1 photo saved").waitFor();
  await pressButton(page, "Back");
}

async function typeInConsecutiveFields(page: Page, textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await typeInFocusedField(page, label, text);
    await page.keyboard.press("Enter");
  }
}

/** Leaves an engineer at Project home with no signal. */
async function startOffline(page: Page) {
  const organization = await createTestOrganization();
  const engineer = await organization.addMember("engineer");
  const project = await organization.createProject();
  await signIn(page, engineer);
  await openProject(page);
  await page.context().setOffline(true);
  return { organization, project };
}

async function syncPendingRows(page: Page, expectedCount: number) {
  await selectTab(page, "Sync");
  await expect(page.getByRole("heading", { name: `${expectedCount} pending` })).toBeVisible();
  await page.context().setOffline(false);
  await page.getByRole("heading", { name: "Everything is synced" }).waitFor({ timeout: 120_000 });
}

test("an engineer logs, samples and labels a trial pit on a tablet", async ({ page }) => {
  test.slow();
  const { organization, project } = await startOffline(page);
  await pairPrinter(page);

  await test.step("add the pit and fix its position", async () => {
    await pressButton(page, "Add location");
    await chooseOption(page, "Trial pitting");
    await expect(getField(page, "Location ID")).toHaveValue("TP1");
    await measurePosition(page);
    await pressButton(page, "Save location");
  });

  await test.step("describe two strata", async () => {
    await pressButton(page, "Add stratum from 0.00 m");
    await typeInConsecutiveFields(page, { Base: "0.8" });
    await enterText(page, "Description", "MADE GROUND: Black ashy GRAVEL of clinker.");
    await saveAndContinue(page, /saved at 0.00 – 0.80 m/);
    await typeInFocusedField(page, "Base", "2.5");
    await selectTerms(page, ["CLAY", "Firm", "Brown"]);
    await expect(getField(page, "Description")).toHaveValue("Firm brown CLAY.");
    await saveAndClose(page);
  });

  await test.step("take two environmental samples and a PID reading", async () => {
    await selectTab(page, "Samples");
    await pressButton(page, "Add sample");
    await typeInFocusedField(page, "Top", "0.3");
    await chooseOption(page, "Environmental (ES)");
    await chooseOption(page, "Jar");
    await typeInFocusedField(page, "Number of containers", "3");
    await saveAndContinue(page, /saved at 0.30 m/);
    await typeInFocusedField(page, "Top", "1");
    await saveAndClose(page);

    await openTable(page, "PID");
    await pressButton(page, "Add PID reading");
    await typeInConsecutiveFields(page, { Depth: "0.3", Reading: "12.4" });
    await saveAndClose(page);
  });

  await test.step("photograph and complete the pit", async () => {
    await pressButton(page, "Add photo");
    await takePhoto(page, /^TP1/);
    await pressButton(page, /^No final depth/);
    await expect(page.getByText("Final depth is 2.50 m")).toBeVisible();
    await expect(page.getByText("All labels printed")).toBeVisible();
    await pressButton(page, "Complete TP1");
    await pressButton(page, "Mark as complete");
    await pressButton(page, "Back");
  });

  await test.step("find a jar by its label", async () => {
    await pressButton(page, "Scan");
    await scanBarcode(page, "P01-TP1-S1");
    await expect(page.getByRole("heading", { name: "Sample S1" })).toBeVisible();
    await pressButton(page, "Back");
  });

  await syncPendingRows(page, 7);
  const { locations, records, photos } = await organization.pullRows(project.id);
  expect(locations).toMatchObject([{ status: "complete", finalDepth: 2.5, positionSource: "gps" }]);
  expect(records).toHaveLength(5);
  expect(records.filter(({ values }) => values.type === "ES")).toHaveLength(2);
  expect(photos).toMatchObject([{ parentType: "location", remoteId: expect.any(String) }]);
  expect(await listPrintedLabels(page)).toHaveLength(4);
});

test("an engineer logs and photographs core runs on a tablet", async ({ page }) => {
  test.slow();
  const { organization, project } = await startOffline(page);
  await pressButton(page, "Add location");
  await chooseOption(page, "Rotary coring");
  await pressButton(page, "Save location");

  await test.step("log a run with the keyboard alone", async () => {
    await selectTab(page, "Core runs");
    await pressButton(page, "Add core run from 0.00 m");
    await typeInConsecutiveFields(page, {
      Base: "1.5",
      Recovered: "1.2",
      "Solid core": "0.9",
      "Pieces over 100 mm": "0.6",
    });
    await saveAndContinue(page, /saved at 0.00 – 1.50 m/);
    await expect(page.getByRole("button", { name: /80\.0%.*60\.0%.*40\.0%/ })).toBeVisible();
  });

  await test.step("override a warning on the next run, and photograph it", async () => {
    await typeInConsecutiveFields(page, { Base: "3", Recovered: "1.6" });
    await expect(page.getByText("The core recovered is longer than the run.")).toBeVisible();
    await chooseOption(page, "Checked and correct");
    await pressButton(page, "Take photo");
    await takePhoto(page, /^BH1.*1\.50 – 3\.00 m/);
    await saveAndContinue(page, /saved at 1.50 – 3.00 m/);
    await expect(getField(page, "Top")).toHaveValue("3.00");
    await pressButton(page, "Back");
  });

  await syncPendingRows(page, 4);
  const { records, photos } = await organization.pullRows(project.id);
  const secondRun = records.find(({ top }) => top === 1.5)!;
  expect(records).toHaveLength(2);
  expect(secondRun.overriddenWarnings).toMatchObject([{ reason: "Checked and correct" }]);
  expect(photos).toMatchObject([{ parentId: secondRun.id, remoteId: expect.any(String) }]);
});
