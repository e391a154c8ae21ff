import type { Page } from "@playwright/test";

import {
  enterText,
  inspectScreen,
  pressButton,
  selectTab,
  signIn,
  test,
} from "../../support/browser";
import { createTestOrganization } from "../../support/server";

async function inspectScreenWithHeading(page: Page, heading: string, screenName: string) {
  await page.getByRole("heading", { name: heading, exact: true }).waitFor();
  await inspectScreen(page, screenName);
}

test("A first pack", async ({ page }) => {
  await signIn(page, (await createTestOrganization()).admin);
  await selectTab(page, "Admin");
  await page.getByText("0 of 3 steps done").waitFor();
  await page.route("**/packs", (route) =>
    route.fulfill({ status: 500, json: { code: "internal", message: "Simulated failure" } }),
  );
  await pressButton(page, /^Packs/);
  await inspectScreenWithHeading(page, "Couldn’t load this", "packs-error");
  await page.unroute("**/packs");
  await pressButton(page, "Try again");
  await inspectScreenWithHeading(page, "No packs yet", "packs-empty");

  await pressButton(page, "New pack");
  await inspectScreenWithHeading(page, "What you start with", "pack-new");
  await page.getByRole("radio", { name: "Blank pack" }).click();
  await enterText(page, "Pack name", "Highways");
  await pressButton(page, "Create pack");
  await inspectScreenWithHeading(page, "Activity profiles", "pack-blank");
  await pressButton(page, /^Rules/);
  await inspectScreenWithHeading(page, "No rules yet", "pack-rules-empty");
  await pressButton(page, "Back");

  await pressButton(page, "Add profile");
  await inspectScreen(page, "pack-add-profile");
  await pressButton(page, "Make your own");
  await enterText(page, "Activity name", "Sonic drilling");
  await enterText(page, "Code", "SNC");
  await inspectScreen(page, "pack-custom-profile");
  await pressButton(page, "Create profile");
  await inspectScreenWithHeading(page, "No tables yet", "pack-profile-empty");

  await pressButton(page, "Add table");
  await inspectScreen(page, "pack-add-table");
  await pressButton(page, /^Strata/);
  await pressButton(page, "Done");
  await pressButton(page, "Publish v1");
  await inspectScreenWithHeading(page, "Ready to publish", "pack-publish");
  await pressButton(page, "Publish");
  await inspectScreenWithHeading(page, "Version 1 is published", "pack-published");

  await pressButton(page, "Done");
  await page.getByRole("button", { name: "Versions" }).waitFor();
  await inspectScreen(page, "packs");
  await pressButton(page, "Versions");
  await inspectScreenWithHeading(page, "What’s in v1", "pack-versions");
});

async function openStandardPack(page: Page) {
  const organization = await createTestOrganization();
  const pack = await organization.publishPack();
  await signIn(page, organization.admin);
  await selectTab(page, "Admin");
  await pressButton(page, /^Packs/);
  await pressButton(page, /^UK standard/);
  await pressButton(page, /^Rotary coring/);
  return { organization, pack };
}

test("Editing fields and publishing", async ({ page, context }) => {
  const { organization, pack } = await openStandardPack(page);
  await selectTab(page, "Core runs");
  await pressButton(page, "Add field");
  await enterText(page, "Field label", "Barrel");
  await page.getByRole("radio", { name: "Picklist" }).click();
  await inspectScreen(page, "pack-add-field");
  await pressButton(page, "Create field");

  await pressButton(page, "Add option");
  await enterText(page, "Option", "T6-116");
  await pressButton(page, "Save & next");
  await enterText(page, "Option", "Wireline PQ");
  await enterText(page, "Code", "PQ");
  await inspectScreen(page, "pack-option");
  await pressButton(page, "Save");
  await inspectScreen(page, "pack-field-picklist");
  await pressButton(page, "Done");

  await pressButton(page, /^Recovery/);
  await enterText(page, "Formula", "round(recoverd / (base - top) * 100, 1)");
  await page.getByRole("group", { name: "Functions" }).scrollIntoViewIfNeeded();
  await inspectScreen(page, "pack-field-formula");
  await pressButton(page, "Done");
  await inspectScreenWithHeading(page, "Rotary coring", "pack-profile");
  await pressButton(page, "Reorder fields");
  await inspectScreen(page, "pack-reorder");
  await pressButton(page, "Try the form");
  await inspectScreenWithHeading(page, "Try the form", "pack-preview");
  await pressButton(page, "Back");
  await pressButton(page, "Done");

  await context.setOffline(true);
  await page.getByText("Your changes are kept on this device").waitFor();
  await inspectScreen(page, "pack-editor-offline");
  await context.setOffline(false);
  await pressButton(page, "Publish v2");
  await inspectScreenWithHeading(page, "Fix 1 problem first", "pack-publish-blocked");
  await pressButton(page, /Core runs › Recovery/);
  await enterText(page, "Formula", "round(recovered / (base - top) * 100, 1)");
  await pressButton(page, "Done");
  await pressButton(page, "Keep editing");
  await inspectScreenWithHeading(page, "Activity profiles", "pack-editor");

  await organization.publishPackVersion(pack.id, { ...pack, rules: pack.rules.slice(1) });
  await pressButton(page, "Save draft");
  await pressButton(page, "Compare and choose");
  await inspectScreen(page, "pack-stale");
});

test("Table settings, rules and terms", async ({ page }) => {
  await openStandardPack(page);
  await selectTab(page, "SPT");
  await pressButton(page, /^Table settings/);
  await inspectScreenWithHeading(page, "Table settings", "pack-table");
  await pressButton(page, /^Samples/);
  await inspectScreenWithHeading(page, "Linked record", "pack-linked-record");
  await pressButton(page, "Done");
  await page.getByRole("heading", { name: "Table settings" }).waitFor();
  await pressButton(page, "Done");

  await pressButton(page, /^Profile settings/);
  await inspectScreenWithHeading(page, "Profile settings", "pack-profile-settings");
  await pressButton(page, "Remove profile");
  await pressButton(page, "Undo");

  await pressButton(page, /^Pack settings/);
  await inspectScreenWithHeading(page, "Pack settings", "pack-settings");
  await pressButton(page, "Done");
  await pressButton(page, /^Description terms/);
  await inspectScreenWithHeading(page, "Description terms", "pack-terms");
  await pressButton(page, "Done");

  await pressButton(page, /^Rules/);
  await inspectScreenWithHeading(page, "Rules", "pack-rules");
  await pressButton(page, /Enter between 1 and 20 containers/);
  await inspectScreenWithHeading(page, "Rule", "pack-rule");
});
