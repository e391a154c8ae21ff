import { expect, type Page } from "@playwright/test";
import { buildLocation } from "@rockhead/dev/fixtures/synced-rows";

import {
  chooseMenuItem,
  chooseOption,
  enterText,
  getField,
  openProject,
  openTable,
  pressButton,
  selectTab,
  signIn,
  test,
  typeInFocusedField,
} from "../support/browser";
import {
  advanceClock,
  listPrintedLabels,
  measurePosition,
  pairPrinter,
} from "../support/browser/device-actions";
import { createTestOrganization } from "../support/server";

const WATER_DEPTHS_BY_MINUTE = { 5: "3.1", 10: "2.9", 15: "2.75", 20: "2.7" };

async function saveRecord(page: Page) {
  await pressButton(page, "Save");
  await page.getByRole("button", { name: "All tables" }).waitFor();
}

test("a driller works a cable percussion shift without signal, then syncs", async ({
  page,
  context,
}) => {
  test.slow();
  const organization = await createTestOrganization();
  const driller = await organization.addMember("driller");
  const project = await organization.createProject();
  const location = buildLocation(project.id, { status: "planned", plannedDepth: 6 });
  await organization.pushRows(project.id, { locations: [location] });
  await signIn(page, driller);
  await openProject(page);
  await context.setOffline(true);
  await pairPrinter(page);

  await test.step("start the shift", async () => {
    await pressButton(page, /^BH1/);
    await pressButton(page, "Start shift");
    await enterText(page, "Rig", "Dando 3000");
    await enterText(page, "Crew", "Tom Hale, Ali Khan");
    await pressButton(page, "Save & start shift");
    await expect(page.getByText(/^On shift since/)).toBeVisible();
  });

  await test.step("log standing time, a layer, a sample and an SPT", async () => {
    await openTable(page, "Standing time");
    await pressButton(page, "Add standing time");
    await typeInFocusedField(page, "Duration", "45");
    await chooseOption(page, "Service clearance");
    await saveRecord(page);
    await advanceClock(page, 120);

    await openTable(page, "Driller’s log");
    await pressButton(page, /^Add .* from 0.00 m/);
    await typeInFocusedField(page, "Base", "3.4");
    await enterText(page, "Description", "Firm brown clay");
    await saveRecord(page);

    await selectTab(page, "Samples");
    await pressButton(page, "Add sample");
    await typeInFocusedField(page, "Top", "1.2");
    await chooseOption(page, "U100");
    await saveRecord(page);

    await selectTab(page, "SPT");
    await pressButton(page, "Add SPT");
    await typeInFocusedField(page, "Top", "2");
    for (const label of ["Seating 1", "Seating 2", "Test 1", "Test 2", "Test 3", "Test 4"]) {
      await pressButton(page, "Next field");
      await typeInFocusedField(page, label, "4");
    }
    await saveRecord(page);
    await expect(page.getByRole("button", { name: /N=16/ })).toBeVisible();
    await pressButton(page, "Add its sample");
    await saveRecord(page);
  });

  await test.step("time a water strike", async () => {
    await selectTab(page, "Water strikes");
    await pressButton(page, "Add water strike");
    await typeInFocusedField(page, "Depth", "3.4");
    await enterText(page, "Casing depth", "3");
    await saveRecord(page);
    for (const [minutes, waterDepth] of Object.entries(WATER_DEPTHS_BY_MINUTE)) {
      await advanceClock(page, 5);
      await expect(page.getByText(`${minutes} min reading is due`, { exact: true })).toBeVisible();
      await pressButton(page, "Record");
      await typeInFocusedField(page, "Water depth", waterDepth);
      await saveRecord(page);
    }
    await expect(page.getByText(/min reading/)).toBeHidden();
  });

  await test.step("deepen the layer by tapping it on the strip log", async () => {
    await selectTab(page, "Log");
    // The click is forced because the drawing takes it, not the screen reader's button.
    await page.getByRole("button", { name: "Clay, 0.00 – 3.40 m" }).click({ force: true });
    await enterText(page, "Base", "6");
    await saveRecord(page);
    await expect(page.getByRole("button", { name: "Clay, 0.00 – 6.00 m" })).toBeVisible();
  });

  await test.step("end the shift", async () => {
    await advanceClock(page, 300);
    await pressButton(page, "End shift");
    await expect(getField(page, "Hole depth")).toHaveValue("6.00");
    await expect(getField(page, "Casing depth")).toHaveValue("3.00");
    await expect(getField(page, "Water depth")).toHaveValue("2.70");
    await chooseOption(page, "Showers");
    await pressButton(page, "Save & end shift");
    await expect(page.getByRole("heading", { name: "Daily record" })).toBeVisible();
    await expect(page.getByText(/Service clearance/)).toBeVisible();
    await pressButton(page, "Back");
  });

  await test.step("complete the hole", async () => {
    await chooseMenuItem(page, "Complete location");
    await pressButton(page, /^No final depth/);
    await pressButton(page, /^No position/);
    await measurePosition(page);
    await pressButton(page, "Save location");
    await expect(page.getByText("Position recorded")).toBeVisible();
    await expect(page.getByText("All labels printed")).toBeVisible();
    await pressButton(page, "Mark as complete");
    await pressButton(page, "Back");
  });

  await test.step("sync", async () => {
    await selectTab(page, /Sync/);
    await expect(page.getByRole("heading", { name: "14 pending" })).toBeVisible();
    await context.setOffline(false);
    await expect(page.getByRole("heading", { name: "Everything is synced" })).toBeVisible();
  });

  const { locations, records } = await organization.pullRows(project.id);
  expect(locations).toMatchObject([{ status: "complete", finalDepth: 6, positionSource: "gps" }]);
  expect(records).toHaveLength(13);
  expect(await listPrintedLabels(page)).toHaveLength(2);
});
