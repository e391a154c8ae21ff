import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";
import { buildField, STANDARD_PACK } from "@rockhead/dev/fixtures/pack-definitions";
import { buildLocation, buildRecord } from "@rockhead/dev/fixtures/synced-rows";
import { getTableVariants } from "@rockhead/domain/tables";

import {
  enterText,
  inspectScreen,
  openProject,
  pressButton,
  selectTab,
  signIn,
  test,
} from "../../support/browser";
import { editLocation, editRecordValues } from "../../support/device";
import { syncConcurrentEdits } from "../../support/device/concurrent-edits";
import { createTestOrganization } from "../../support/server";

const TABLET_VIEWPORT = { width: 1280, height: 800 };
const OVERRIDE = {
  ruleId: "planned-depth",
  message: "16.00 m is more than 50% past the planned depth of 10.00 m.",
  reason: "Engineer asked to prove rockhead",
};

function buildRows(projectId: string) {
  const borehole = buildLocation(projectId, { plannedDepth: 10 });
  const pit = buildLocation(projectId, { locId: "TP4", type: "Trial pit", activityCode: "TP" });
  const cleanHole = buildLocation(projectId, {
    locId: "BH2",
    status: "complete",
    lat: 53.79,
    lon: -1.54,
  });
  const stratum = buildRecord(borehole);
  const pitStratum = buildRecord(pit);
  const records = [
    stratum,
    pitStratum,
    buildRecord(cleanHole),
    buildRecord(borehole, {
      values: { top: 1, base: 3.4, description: "Medium dense brown SAND" },
    }),
    buildRecord(borehole, {
      values: { top: 4, base: 16, description: "Stiff grey CLAY" },
      overriddenWarnings: [OVERRIDE],
    }),
  ];
  const locations = [
    borehole,
    pit,
    cleanHole,
    buildLocation(projectId, { locId: "BH3", status: "planned" }),
  ];
  return { locations, records, pit, stratum, pitStratum };
}

async function createProjectWithConflicts() {
  const organization = await createTestOrganization();
  const engineer = await organization.addMember("engineer");
  const driller = await organization.addMember("driller");
  const pack = await organization.publishPack(STANDARD_PACK);
  const project = await organization.createProject({ packId: pack.id });
  const { locations, records, pit, stratum, pitStratum } = buildRows(project.id);
  await organization.pushRows(project.id, { locations, records }, driller);
  await syncConcurrentEdits(
    [
      driller,
      async (device) => {
        await editRecordValues(device, stratum.id, { description: "Soft brown sandy CLAY" });
        await editLocation(device, pit.id, {
          lat: 53.7945,
          lon: -1.5476,
          positionSource: "gps",
          gpsAccuracyM: 4.5,
        });
        await device.store.deleteRow("record", pitStratum.id);
      },
    ],
    [
      engineer,
      async (device) => {
        await editRecordValues(device, stratum.id, {
          description: "Firm orangish brown mottled grey slightly sandy CLAY",
        });
        await editLocation(device, pit.id, {
          lat: 53.79453,
          lon: -1.54752,
          positionSource: "gps",
          gpsAccuracyM: 2,
        });
        await editRecordValues(device, pitStratum.id, { description: "Stiff CLAY" });
      },
    ],
  );
  return { organization, project };
}

function buildUpdatedPack() {
  const pack = structuredClone(STANDARD_PACK);
  for (const table of new Set(getTableVariants(pack, "samples"))) {
    table.fields = [
      ...table.fields,
      buildField("coolBox", { label: "Cool box number", order: 99 }),
    ];
  }
  return pack;
}

async function inspectWhenVisible(page: Page, text: string | RegExp, name: string) {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
  await inspectScreen(page, name);
}

test("Sync, its entries and History", async ({ page, context }) => {
  const { organization, project } = await createProjectWithConflicts();
  await organization.publishPackVersion(project.packId, buildUpdatedPack());
  await signIn(page, organization.admin);
  await openProject(page);
  await pressButton(page, /^BH1/);
  await pressButton(page, /^0.00 – 1.20 m/);
  await pressButton(page, "History");
  await inspectWhenVisible(page, "Added", "history");
  await pressButton(page, "Back");
  await context.setOffline(true);
  await enterText(page, "Description", "Firm brown sandy CL\u0000AY");
  await pressButton(page, "Save");
  await pressButton(page, /^0.00 – 1.20 m/);
  await pressButton(page, "History");
  await inspectWhenVisible(page, "This needs a connection", "history-offline");
  for (let screenCount = 0; screenCount < 3; screenCount += 1) await pressButton(page, "Back");

  await selectTab(page, /^Sync/);
  await inspectWhenVisible(page, "1 pending", "sync-offline");
  await context.setOffline(false);
  await pressButton(page, "Sync now");
  await inspectWhenVisible(page, "can’t be sent yet", "sync");

  await pressButton(page, /^Change not accepted/);
  await inspectWhenVisible(page, "Discard change", "sync-rejection");
  await pressButton(page, "Discard change");
  await pressButton(page, "Discard");

  await pressButton(page, /^TP4 has two positions/);
  await page.getByRole("radio", { name: /Erin Walsh/ }).click();
  await inspectScreen(page, "sync-position-conflict");
  await pressButton(page, "Use position B");

  await pressButton(page, /^UK standard v2 is available/);
  await inspectWhenVisible(page, "Accept v2", "sync-pack-update");
  await context.setOffline(true);
  await inspectWhenVisible(page, /^Accepting needs a connection/, "sync-pack-update-offline");
  await context.setOffline(false);
  await pressButton(page, "Accept v2");

  await pressButton(page, /1 value replaced/);
  await inspectWhenVisible(page, "Restored", "sync-log");

  await pressButton(page, "Back");
  await page.setViewportSize(TABLET_VIEWPORT);
  await page.getByRole("heading", { name: "Sync log" }).waitFor();
  await pressButton(page, /1 value replaced/);
  await pressButton(page, "Restore");
  await page.getByText("Restored").nth(1).waitFor();
  await inspectWhenVisible(page, "Everything is synced", "sync-finished");
});

test("Sync before its first transfer, after a failure and during a pull", async ({ page }) => {
  const organization = await createTestOrganization();
  const project = await organization.createProject();
  await signIn(page, organization.admin);
  await page.getByText("Up to date").waitFor();
  await selectTab(page, /^Sync/);
  await inspectWhenVisible(page, "Everything is synced", "sync-empty");

  const json = { code: "unavailable", message: "" };
  await page.route("**/projects", (route) => route.fulfill({ status: 503, json }));
  await pressButton(page, "Sync now");
  await inspectWhenVisible(page, /^The server has a problem/, "sync-failed");

  // The request is never answered. Retries would otherwise replace the entry that is opened below.
  await page.route("**/sync/pull?*", () => undefined);
  await page.unroute("**/projects");
  const { locations, records } = buildRows(project.id);
  await organization.pushRows(project.id, { locations, records });
  await inspectWhenVisible(page, "Receiving records", "sync-in-progress");
  await pressButton(page, /Didn’t finish/);
  await inspectWhenVisible(page, "Sync log", "sync-log-failed");

  await page.goto(`/conflicts/${randomUUID()}`);
  await inspectWhenVisible(page, "Nothing to choose", "sync-detail-empty");
});

test("Review", async ({ page }) => {
  const { organization } = await createProjectWithConflicts();
  await signIn(page, organization.admin);
  await openProject(page);
  await pressButton(page, "More actions");
  await pressButton(page, "Review");

  await pressButton(page, /^BH2/);
  await pressButton(page, "Mark reviewed");
  await inspectWhenVisible(page, "Reviewed by", "review-location-reviewed");
  await pressButton(page, "Back");
  await inspectWhenVisible(page, "1 of 4 locations reviewed", "review");

  await pressButton(page, "Flags");
  await inspectScreen(page, "review-filter");
  await page.getByRole("radio", { name: /^Overlaps/ }).click();
  await pressButton(page, /^BH1/);
  await inspectWhenVisible(page, "What arrived", "review-location");

  await pressButton(page, "Back");
  await page.setViewportSize(TABLET_VIEWPORT);
  await inspectWhenVisible(page, "What arrived", "review-filtered");
});
