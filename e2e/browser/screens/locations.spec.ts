import { expect, type Page } from "@playwright/test";
import { buildLocation, buildRecord } from "@rockhead/dev/fixtures/synced-rows";

import {
  enterText,
  inspectScreen,
  openProject,
  pressButton,
  signIn,
  test,
} from "../../support/browser";
import { syncConcurrentEdits } from "../../support/device/concurrent-edits";
import { createTestOrganization } from "../../support/server";

async function getMapCenter(page: Page) {
  const box = (await page.getByRole("img", { name: /^Plan of/ }).boundingBox())!;
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

test("Map list and a new location with GPS", async ({ page, context }) => {
  await signIn(page, "engineer");
  await openProject(page);
  await page.evaluate(() =>
    automationFakes.positionProvider.setPosition({ lat: 53.0737, lon: -0.8203, accuracyM: 3.5 }),
  );
  await pressButton(page, "Map list");
  await page.getByRole("radio", { name: "Nearest first" }).waitFor();
  await inspectScreen(page, "map");

  await pressButton(page, /^WS3/);
  const center = await getMapCenter(page);
  await page.mouse.move(center.x, center.y);
  await page.mouse.down();
  await page.mouse.move(center.x - 80, center.y, { steps: 8 });
  await page.mouse.up();
  await page.mouse.click(center.x - 80, center.y - 130);
  await expect(page.getByRole("button", { name: "Open WS3" })).toBeHidden();
  await page.mouse.click(center.x - 80, center.y);
  await expect(page.getByRole("button", { name: "Open WS3" })).toBeVisible();
  await inspectScreen(page, "map-selected");

  await pressButton(page, "Show the region");
  await inspectScreen(page, "map-region");
  await pressButton(page, "Back");

  await context.setOffline(true);
  await pressButton(page, "Add location");
  await enterText(page, "Planned depth", "15");
  await inspectScreen(page, "location-new");

  // A stopped clock keeps the measurement open for as long as the inspection takes.
  await page.clock.setFixedTime(Date.now());
  await pressButton(page, "Use GPS");
  await page.getByText(/^\d+ readings$/).waitFor();
  await page.evaluate(() => automationFakes.clock.advanceTime(4_000));
  await inspectScreen(page, "location-gps");
  await page.evaluate(() => automationFakes.clock.advanceTime(6_000));
  await page.getByText(/^GPS accuracy is/).scrollIntoViewIfNeeded();
  await inspectScreen(page, "location-gps-result");
});

test("A duplicate ID, denied GPS and a rename", async ({ page }) => {
  const organization = await createTestOrganization();
  const { id } = await organization.createProject();
  const location = buildLocation(id, {
    type: "CP",
    status: "complete",
    lat: 53.794512,
    lon: -1.547634,
    positionSource: "survey",
    groundLevel: 28.4,
    finalDepth: 15,
  });
  await organization.pushRows(id, {
    locations: [
      location,
      buildLocation(id, {
        type: "CP",
        lat: 53.7949,
        lon: -1.547,
        positionSource: "gps",
        gpsAccuracyM: 14,
        plannedDepth: 15,
      }),
    ],
    records: [
      buildRecord(location, {
        tableKey: "samples",
        values: { ref: "S3", top: 1 },
        barcode: "P01-BH1-S3",
        labelPrintedAt: location.updatedAt,
      }),
    ],
  });
  await signIn(page, organization.admin);
  await openProject(page);
  await page.evaluate(() => automationFakes.positionProvider.setPermission("denied"));
  await pressButton(page, "Map list");
  await pressButton(page, "Show my position");
  await inspectScreen(page, "map-denied");
  await page.getByText(/^Allow location access/).waitFor({ state: "hidden" });
  await pressButton(page, /^BH1.*Complete/);
  await pressButton(page, "Edit the position of BH1");
  await page
    .getByText(/^Another location/)
    .last()
    .waitFor();
  await inspectScreen(page, "location-duplicate");

  await pressButton(page, "Merge them");
  await inspectScreen(page, "location-merge");
  await pressButton(page, "Close");

  await pressButton(page, "Use GPS");
  await inspectScreen(page, "location-gps-confirm");
  await pressButton(page, "Replace with GPS");
  await page.getByRole("button", { name: "Open settings" }).waitFor();
  await page.getByText("Position source").scrollIntoViewIfNeeded();
  await inspectScreen(page, "location-gps-denied");

  await enterText(page, "Location ID", "BH1A");
  await pressButton(page, "Save location");
  await page.getByRole("button", { name: "Reprint labels" }).waitFor();
  await inspectScreen(page, "location-reprint");
});

test("Field errors, a poor fix and the draft of a deleted location", async ({ page }) => {
  const organization = await createTestOrganization();
  const { id } = await organization.createProject();
  const location = buildLocation(id, { type: "CP" });
  await organization.pushRows(id, { locations: [location] });
  await signIn(page, organization.admin);
  await openProject(page);

  await pressButton(page, "Map list");
  await pressButton(page, /^BH1.*No position/);
  await inspectScreen(page, "map-no-positions");

  await pressButton(page, "Edit the position of BH1");
  await enterText(page, "Location ID", "");
  await enterText(page, "Planned depth", "0");
  await pressButton(page, "Save location");
  await inspectScreen(page, "location-errors");

  await enterText(page, "Location ID", "BH1");
  await enterText(page, "Planned depth", "12");
  await page.evaluate(() =>
    automationFakes.positionProvider.setPosition({ lat: 53.8, lon: -1.5, accuracyM: 18 }),
  );
  await pressButton(page, "Use GPS");
  await page.getByText("Poor fix").waitFor();
  await page.evaluate(() => automationFakes.clock.advanceTime(10_000));
  await page.getByText(/worse than 10 m/).scrollIntoViewIfNeeded();
  await page.getByText(/^Not saved/).waitFor({ state: "hidden" });
  await inspectScreen(page, "location-gps-poor");

  await syncConcurrentEdits([
    organization.admin,
    ({ store }) => store.deleteRow("location", location.id),
  ]);
  await page.getByText(/^BH1 has been deleted/).waitFor();
  await inspectScreen(page, "location-deleted");

  await pressButton(page, "Back");
  await page.getByText("Nothing to map yet").waitFor();
  await pressButton(page, "Back");
  await page.getByRole("button", { name: "Open it" }).waitFor();
  await inspectScreen(page, "project-home-draft");
});
