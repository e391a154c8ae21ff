import { expect, type Page } from "@playwright/test";

import {
  drawSignature,
  enterText,
  inspectScreen,
  openProject,
  pressButton,
  selectTab,
  selectTerms,
  signIn,
  test,
} from "../../support/browser";

test.beforeEach(async ({ page, context }) => {
  await signIn(page, "engineer");
  await page.getByText("Up to date").nth(2).waitFor();
  await context.setOffline(true);
  await openProject(page);
  await page.getByText("BH1", { exact: true }).click();
});

async function openNewRecord(page: Page, tabLabel: string, recordNoun: string) {
  await selectTab(page, new RegExp(`^${tabLabel}`));
  await pressButton(page, new RegExp(`^Add ${recordNoun}`));
}

test("Stratum form", async ({ page }) => {
  await openNewRecord(page, "Strata", "stratum");
  await pressButton(page, "Copy…");
  await page.getByText("Above, in this hole").waitFor();
  await inspectScreen(page, "record-form-copy");
  await pressButton(page, "Close");

  await enterText(page, "Top", "6.00");
  await enterText(page, "Base", "8.20");
  await pressButton(page, "Save");
  await inspectScreen(page, "record-form-critical");

  await pressButton(page, /^Start at/);
  await enterText(page, "Description", "Firm ");
  await inspectScreen(page, "record-form-suggestions");

  await enterText(page, "Description", "");
  await selectTerms(page, ["CLAY", "Firm", "Dark", "Brown", "Slightly sandy"]);
  await inspectScreen(page, "record-form-composer");
  await pressButton(page, /^Legend/);
  await page.getByText("Matches the description").waitFor();
  await inspectScreen(page, "record-form-picklist");
  await pressButton(page, "Close");

  await enterText(page, "Base", "16.00");
  await pressButton(page, "Save");
  await page.getByRole("radio", { name: "Checked and correct" }).click();
  await inspectScreen(page, "record-form-warning");

  await pressButton(page, "Back");
  await pressButton(page, /^Add stratum/);
  await page.getByText(/^Unsaved entry restored/).waitFor();
  await inspectScreen(page, "record-form-restored");

  await pressButton(page, "Back");
  await pressButton(page, /^0\.00 – /);
  await enterText(page, "Base", "0.45");
  await pressButton(page, "Save");
  await page.getByText(/^Overlaps the stratum/).waitFor();
  await inspectScreen(page, "record-form-boundary");
  await page.getByText("Delete stratum").scrollIntoViewIfNeeded();
  await inspectScreen(page, "record-form-existing");
});

test("SPT, sample and shift forms", async ({ page }) => {
  await openNewRecord(page, "SPT", "SPT");
  await expect(page.getByRole("textbox", { name: "Top", exact: true })).toBeFocused();
  await page.keyboard.type("7.50");
  for (const blowCount of ["8", "12", "30", "20"]) {
    await pressButton(page, "Next field");
    await page.keyboard.type(blowCount);
  }
  await inspectScreen(page, "record-form-spt");
  await pressButton(page, "Short drive…");
  await page.keyboard.type("35");
  await expect(page.getByText("50 (8,12/50 for 110mm)")).toBeVisible();
  await inspectScreen(page, "record-form-short-drive");

  await selectTerms(page, [">"]);
  await page.keyboard.type("5.25");
  await expect(page.getByRole("textbox", { name: "Water depth" })).toHaveValue(">5.25");
  await inspectScreen(page, "record-form-reading");

  await pressButton(page, "Save & next");
  await page.getByText("SPT saved at 7.50 m").waitFor();
  await inspectScreen(page, "record-form-offer");
  await pressButton(page, "Add its sample");
  await expect(page.getByRole("textbox", { name: "Base" })).toHaveValue("7.76");
  await inspectScreen(page, "record-form-sample");
  await pressButton(page, "Back");
  await pressButton(page, "Back");

  await selectTab(page, /^Shifts/);
  await pressButton(page, /Dando 3000/);
  await pressButton(page, /^Driller’s signature/);
  await drawSignature(page);
  await inspectScreen(page, "record-form-signing");
  await pressButton(page, "Done");
  await page.getByRole("button", { name: "Clear Driller’s signature" }).scrollIntoViewIfNeeded();
  await inspectScreen(page, "record-form-signed");
});
