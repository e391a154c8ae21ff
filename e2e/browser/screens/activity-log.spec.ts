import { randomUUID } from "node:crypto";

import { expect, type Page } from "@playwright/test";
import type { Location, LogRecord } from "@rockhead/api-client";
import { buildLocation, buildRecord } from "@rockhead/dev/fixtures/synced-rows";
import { createSptValue } from "@rockhead/domain/spt";

import {
  chooseMenuItem,
  enterText,
  inspectScreen,
  openProject,
  pressButton,
  selectTab,
  signIn,
  test,
} from "../../support/browser";
import { createTestOrganization } from "../../support/server";

const ROCKS = ["Weak grey MUDSTONE.", "Strong SANDSTONE.", "Weak black COAL.", "Strong LIMESTONE."];

async function openLocation(page: Page, locId: string) {
  await page.getByText(locId, { exact: true }).first().click();
  await page.getByRole("button", { name: "All tables" }).waitFor();
}

function buildRecords(location: Location, tableKey: string, rows: LogRecord["values"][]) {
  return rows.map((values) => buildRecord(location, { tableKey, values }));
}

/** A 1 m pit with thin layers, a gap, an overlap and four samples at one depth. */
function buildPitRecords(pit: Location) {
  return [
    ...buildRecords(pit, "strata", [
      { top: 0, base: 0.04, description: "ASPHALT." },
      { top: 0.04, base: 0.05, description: "Yellow SAND." },
      { top: 0.05, base: 0.45, description: "MADE GROUND: Grey sandy GRAVEL of brick." },
      { top: 0.35, base: 0.6, description: "Soft brown CLAY." },
      { top: 0.75, base: 1, description: "Spongy black PEAT." },
    ]),
    ...["D", "B", "ES", "U100"].map((type, index) => {
      const ref = `S${Math.min(index + 1, 3)}`;
      const values = { top: 0.5, type, ref };
      return buildRecord(pit, { tableKey: "samples", values, barcode: `P01-TP1-${ref}` });
    }),
  ];
}

function buildDeepHoleRecords(hole: Location) {
  const listIntervals = (length: number) =>
    Array.from({ length: 100 / length }, (_, index) => ({
      top: index * length,
      base: (index + 1) * length,
    }));
  return [
    ...buildRecords(
      hole,
      "strata",
      listIntervals(5).map((depths, index) => ({
        ...depths,
        description: ROCKS[index % ROCKS.length]!,
      })),
    ),
    ...buildRecords(
      hole,
      "coreRuns",
      listIntervals(2).map((depths, index) => ({ ...depths, recovered: 2 - (index % 4) * 0.2 })),
    ),
    ...buildRecords(
      hole,
      "samples",
      listIntervals(4).map(({ top }, index) => ({ top, type: "C", ref: `S${index + 1}` })),
    ),
    ...buildRecords(hole, "spt", [{ top: 92, spt: createSptValue([25, null, 50], [60, 75, 40]) }]),
  ];
}

test("Activity log of the seeded holes", async ({ page, context }) => {
  await signIn(page, "engineer");
  await page.getByText("Up to date").nth(2).waitFor();
  await context.setOffline(true);

  await openProject(page, "Eastern Link Road Viaduct");
  await openLocation(page, "BH101");
  await selectTab(page, /^Core runs/);
  await inspectScreen(page, "activity-log-core-runs");
  await selectTab(page, "Log");
  await inspectScreen(page, "strip-log-cored");
  await pressButton(page, "Back");
  await pressButton(page, "Back");

  await openProject(page);
  await openLocation(page, "BH1");
  await inspectScreen(page, "activity-log");
  await pressButton(page, "Split stratum");
  await enterText(page, "Split at", "2.4");
  await inspectScreen(page, "activity-log-split");
  await pressButton(page, "Close");
  await selectTab(page, "Log");
  await inspectScreen(page, "strip-log");
  await pressButton(page, "More actions");
  await inspectScreen(page, "activity-log-menu");
  await pressButton(page, "Complete location");
  await inspectScreen(page, "activity-log-checklist");
  await pressButton(page, "Close");

  await page.setViewportSize({ width: 1280, height: 800 });
  await page.getByRole("button", { name: "Complete BH1" }).waitFor();
  await inspectScreen(page, "activity-log-overview");
  await pressButton(page, "Add stratum from 6.50 m");
  await enterText(page, "Base", "8.2");
  await enterText(page, "Description", "Stiff fissured dark bluish grey CLAY.");
  const draftHatch = page.getByLabel("Strip log").locator('[fill$="clay)"][fill-opacity^="0."]');
  await expect(draftHatch.first()).toBeVisible();
  await inspectScreen(page, "activity-log-form-pane");
  await page.setViewportSize({ width: 800, height: 1280 });
  await expect(page.getByRole("textbox", { name: "Description" })).toBeFocused();
});

test("Activity log of empty, shallow and deep holes", async ({ page, context }) => {
  const organization = await createTestOrganization();
  const driller = await organization.addMember("driller");
  const { id } = await organization.createProject();
  const pit = buildLocation(id, { locId: "TP1", activityCode: "TP", status: "complete" });
  const deepHole = buildLocation(id, { locId: "BH2", activityCode: "RC", status: "complete" });
  await organization.pushRows(id, {
    locations: [
      pit,
      deepHole,
      buildLocation(id, { locId: "tp1" }),
      buildLocation(id, { status: "planned", plannedDepth: 10 }),
    ],
    records: [...buildPitRecords(pit), ...buildDeepHoleRecords(deepHole)],
  });
  await signIn(page, driller);
  await openProject(page);
  await context.setOffline(true);

  await openLocation(page, "TP1");
  await inspectScreen(page, "activity-log-overlap");
  await selectTab(page, /^Samples/);
  await expect(page.getByText("Duplicate barcode")).toHaveCount(2);
  await inspectScreen(page, "activity-log-duplicate-barcode");
  await selectTab(page, "Log");
  await inspectScreen(page, "strip-log-pit");
  await pressButton(page, "Back");

  await openLocation(page, "BH2");
  await selectTab(page, "Log");
  await page.getByRole("group", { name: "Strip log" }).hover();
  await page.mouse.wheel(0, 2500);
  await inspectScreen(page, "strip-log-deep");
  await pressButton(page, "Back");

  await openLocation(page, "BH1");
  await inspectScreen(page, "activity-log-empty");
  await pressButton(page, "Start shift");
  await enterText(page, "Rig", "Dando 3000");
  await inspectScreen(page, "activity-log-start-shift");
  await pressButton(page, "Save & start shift");
  await selectTab(page, "Water strikes");
  await pressButton(page, "Add water strike");
  await enterText(page, "Depth", "3.4");
  await pressButton(page, "Save");
  await page.getByText(/^5 min reading in/).waitFor();
  await inspectScreen(page, "activity-log-water-timer");
  await page.evaluate(() => globalThis.automationFakes.clock.advanceTime(5 * 60_000));
  await page.getByText("5 min reading is due").waitFor();
  await inspectScreen(page, "activity-log-water-due");
  await pressButton(page, "End shift");
  await page.getByRole("button", { name: "Save & end shift" }).waitFor();
  await inspectScreen(page, "activity-log-end-shift");
});

test("A location without tables, and one deleted under a draft", async ({ page }) => {
  const organization = await createTestOrganization();
  const { id } = await organization.createProject();
  await organization.pushRows(id, {
    locations: [buildLocation(id), buildLocation(id, { locId: "XX1", activityCode: "XX" })],
  });
  await signIn(page, organization.admin);
  await openProject(page);

  await page.getByText("XX1", { exact: true }).click();
  await page.getByText("Nothing to log for this activity").waitFor();
  await inspectScreen(page, "activity-log-no-tables");
  await pressButton(page, "Back");

  await openLocation(page, "BH1");
  await pressButton(page, /^Add stratum/);
  await enterText(page, "Base", "1.2");
  await pressButton(page, "Copy…");
  await page.getByText(/^Nothing to copy yet/).waitFor();
  await inspectScreen(page, "record-form-copy-empty");
  await pressButton(page, "Close");
  await pressButton(page, "Back");
  await chooseMenuItem(page, "Delete location");
  await page.getByText(/^You have an unsaved stratum/).waitFor();
  await inspectScreen(page, "project-home-orphaned-draft");
  await pressButton(page, "Open it");
  await page.getByText(/^BH1 has been deleted/).waitFor();
  await inspectScreen(page, "record-form-orphaned");

  await page.goto(`/locations/${randomUUID()}/record?tableKey=strata`);
  await page.getByText("Can’t open this form").waitFor();
  await inspectScreen(page, "record-form-missing");
});
