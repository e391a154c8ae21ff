import { expect } from "@playwright/test";
import { unwrapResponse } from "@rockhead/api-client";
import { buildRecord } from "@rockhead/dev/fixtures/synced-rows";
import { acceptInvitation } from "@rockhead/dev/node/api/accounts";
import { pullRows, pushRows } from "@rockhead/dev/node/api/project-rows";
import { readPageTexts } from "@rockhead/dev/node/documents/pdf";
import { extractOneTimeCode } from "@rockhead/dev/node/server/mailbox";

import {
  chooseMenuItem,
  chooseOption,
  enterText,
  openProject,
  pressButton,
  selectTab,
  test,
} from "../support/browser";
import { downloadFile, pickFile } from "../support/browser/device-actions";
import { createUniqueEmail, getSharedServer } from "../support/server";

const PASSWORD = "dense-brown-gravel-17";
const PLANNED_HOLES_CSV =
  "ID,Easting,Northing,Level\nBH1,429157,433623,45.20\nBH2,429190,433650,44.85";
const DESCRIPTION = "Stiff grey CLAY";

test.use({ viewport: { width: 1280, height: 800 } });

/** Accepts the invitation to `email`, then pushes one stratum for each location of its project. */
async function pushStrataAsInvitee(email: string) {
  const server = getSharedServer();
  const code = extractOneTimeCode(await server.takeMail(email));
  const { api } = await acceptInvitation(server, code, {
    email,
    password: PASSWORD,
    role: "engineer",
    displayName: "Erin Walsh",
  });
  const projectId = (await unwrapResponse(api.GET("/projects")))[0]!.id;
  const { locations } = await pullRows(api, projectId);
  const values = { top: 0, base: 4.5, description: DESCRIPTION };
  await pushRows(api, projectId, {
    records: locations.map((location) => buildRecord(location, { values })),
  });
}

test("a coordinator takes an empty organisation to an AGS file and PDF logs", async ({ page }) => {
  test.slow();
  const engineerEmail = createUniqueEmail("erin");
  const code = await getSharedServer().createOrganization("Test Drilling", createUniqueEmail());

  await test.step("accept the first invitation", async () => {
    await page.goto(`/accept-invitation?code=${code}`);
    await page.getByRole("heading", { name: "Accept invitation" }).waitFor({ timeout: 120_000 });
    await enterText(page, "Your name", "Alex Morgan");
    await enterText(page, "Choose a password", PASSWORD);
    await pressButton(page, "Create account");
    await page.getByText("No projects assigned").waitFor({ timeout: 120_000 });
  });

  await test.step("create a project on the standard pack", async () => {
    await pressButton(page, "New project");
    await enterText(page, "Project code", "P01");
    await enterText(page, "Project name", "Mill Lane Flood Wall");
    await enterText(page, "Client", "Environment Agency");
    await pressButton(page, "Publish UK standard");
    await page.getByRole("radio", { name: "UK standard" }).waitFor();
    await pressButton(page, "Create project");
  });

  await test.step("invite an engineer", async () => {
    await selectTab(page, "Admin");
    await pressButton(page, /^Invite your crew/);
    await enterText(page, "E-mail", engineerEmail);
    await pressButton(page, "Send invitation");
  });

  await test.step("import the planned holes", async () => {
    await selectTab(page, "Projects");
    await openProject(page);
    await chooseMenuItem(page, "Import");
    await pickFile(page, "Choose a file", "Planned holes.csv", PLANNED_HOLES_CSV);
    await pressButton(page, "Import");
    await page.getByText(/^Imported 2 locations/).waitFor();
    await pressButton(page, "Done");
    await selectTab(page, /^Sync/);
    await page.getByRole("heading", { name: "Everything is synced" }).waitFor();
    await selectTab(page, "Projects");
  });

  await test.step("review the logs as they arrive", async () => {
    await chooseMenuItem(page, "Review");
    await pushStrataAsInvitee(engineerEmail);
    for (const locId of ["BH1", "BH2"]) {
      await pressButton(page, new RegExp(`^${locId}.*Erin Walsh`));
      await page.getByRole("heading", { name: locId, exact: true }).waitFor();
      await pressButton(page, "Mark reviewed");
      await page.getByText(/^Reviewed by Alex Morgan/).waitFor();
    }
    await expect(page.getByText(/2 of 2 locations reviewed/)).toBeVisible();
    await pressButton(page, "Back");
  });

  await test.step("export the AGS file", async () => {
    await chooseMenuItem(page, "Export");
    const agsText = (await downloadFile(page, "Export AGS4")).toString();
    expect(agsText).toContain('"Environment Agency"');
    expect(agsText).toMatch(/"DATA","BH1",.*"429157\.00","433623\.00"/);
    expect(agsText).toContain(`"DATA","BH2","0.00","4.50","${DESCRIPTION}"`);
  });

  await test.step("export the PDF logs", async () => {
    await chooseOption(page, /^PDF logs/);
    const pageTexts = await readPageTexts(await downloadFile(page, "Export PDF"));
    expect(pageTexts).toHaveLength(2);
    for (const [index, texts] of pageTexts.entries()) {
      expect(texts.join(" ")).toContain(`BH${index + 1}`);
      expect(texts.join(" ")).toContain(DESCRIPTION);
    }
  });
});
