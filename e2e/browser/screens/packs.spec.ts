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

async function inspectWhenShown(page: Page, heading: string, screenName: string) {
  await page.getByRole("heading", { name: heading, exact: true }).waitFor();
  await inspectScreen(page, screenName);
}

test("A first pack", async ({ page }) => {
  await signIn(page, (await createTestOrganization()).admin);
  await selectTab(page, "Admin");
  await pressButton(page, /^Packs/);
  await inspectWhenShown(page, "No packs yet", "packs-empty");

  await pressButton(page, "New pack");
  await inspectWhenShown(page, "What you start with", "pack-new");
  await page.getByRole("radio", { name: "Blank pack" }).click();
  await enterText(page, "Pack name", "Highways");
  await pressButton(page, "Create pack");
  await inspectWhenShown(page, "Activity profiles", "pack-blank");

  await pressButton(page, "Add profile");
  await inspectScreen(page, "pack-add-profile");
  await pressButton(page, "Make your own");
  await enterText(page, "Activity name", "Sonic drilling");
  await enterText(page, "Code", "SNC");
  await inspectScreen(page, "pack-custom-profile");
  await pressButton(page, "Create profile");
  await inspectWhenShown(page, "No tables yet", "pack-profile-empty");

  await pressButton(page, "Add table");
  await inspectScreen(page, "pack-add-table");
  await pressButton(page, /^Strata/);
  await pressButton(page, "Done");
  await pressButton(page, "Publish v1");
  await inspectWhenShown(page, "Ready to publish", "pack-publish");
  await pressButton(page, "Publish");
  await inspectWhenShown(page, "Version 1 is published", "pack-published");

  await pressButton(page, "Done");
  await page.getByRole("button", { name: "Versions" }).waitFor();
  await inspectScreen(page, "packs");
  await pressButton(page, "Versions");
  await inspectWhenShown(page, "What’s in v1", "pack-versions");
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

test("Editing fields and publishing", async ({ page }) => {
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
  await inspectWhenShown(page, "Rotary coring", "pack-profile");
  await pressButton(page, "Reorder fields");
  await inspectScreen(page, "pack-reorder");
  await pressButton(page, "Try the form");
  await inspectWhenShown(page, "Try the form", "pack-preview");
  await pressButton(page, "Back");
  await pressButton(page, "Done");

  await pressButton(page, "Publish v2");
  await inspectWhenShown(page, "Fix 1 problem first", "pack-publish-blocked");
  await pressButton(page, /Core runs › Recovery/);
  await enterText(page, "Formula", "round(recovered / (base - top) * 100, 1)");
  await pressButton(page, "Done");
  await pressButton(page, "Keep editing");
  await inspectWhenShown(page, "Activity profiles", "pack-editor");

  await organization.publishPackVersion(pack.id, { ...pack, rules: pack.rules.slice(1) });
  await pressButton(page, "Save draft");
  await pressButton(page, "Compare and choose");
  await inspectScreen(page, "pack-stale");
});

test("Table settings, rules and terms", async ({ page }) => {
  await openStandardPack(page);
  await selectTab(page, "SPT");
  await pressButton(page, /^Table settings/);
  await inspectWhenShown(page, "Table settings", "pack-table");
  await pressButton(page, /^Samples/);
  await inspectWhenShown(page, "Linked record", "pack-linked-record");
  await pressButton(page, "Done");
  await page.getByRole("heading", { name: "Table settings" }).waitFor();
  await pressButton(page, "Done");

  await pressButton(page, /^Profile settings/);
  await inspectWhenShown(page, "Profile settings", "pack-profile-settings");
  await pressButton(page, "Remove profile");
  await pressButton(page, "Undo");

  await pressButton(page, /^Pack settings/);
  await inspectWhenShown(page, "Pack settings", "pack-settings");
  await pressButton(page, "Done");
  await pressButton(page, /^Description terms/);
  await inspectWhenShown(page, "Description terms", "pack-terms");
  await pressButton(page, "Done");

  await pressButton(page, /^Rules/);
  await inspectWhenShown(page, "Rules", "pack-rules");
  await pressButton(page, /Enter between 1 and 20 containers/);
  await inspectWhenShown(page, "Rule", "pack-rule");
});
