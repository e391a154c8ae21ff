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

test("Projects, Project home and Settings", async ({ page, context }) => {
  await signIn(page, "engineer");
  await page.getByText("Up to date").nth(2).waitFor();
  await context.setOffline(true);
  await inspectScreen(page, "projects-offline");

  await openProject(page);
  await page.getByText("BH1", { exact: true }).waitFor();
  await inspectScreen(page, "project-home");

  await pressButton(page, "Activity");
  await inspectScreen(page, "project-home-filter");
  await pressButton(page, "Close");

  await pressButton(page, "Search");
  await enterText(page, "Search by ID", "CPT");
  await inspectScreen(page, "project-home-no-match");

  await selectTab(page, "Settings");
  await inspectScreen(page, "settings");
  await pressButton(page, "Sign out");
  await inspectScreen(page, "settings-sign-out");
});

test("The empty states of Projects and of a project", async ({ page }) => {
  const organization = await createTestOrganization();
  await signIn(page, organization.admin);
  await inspectScreen(page, "projects-empty");

  await organization.createProject();
  await page.reload();
  await openProject(page);
  await inspectScreen(page, "project-home-empty");

  await pressButton(page, "Map list");
  await page.getByText("Nothing to map yet").waitFor();
  await inspectScreen(page, "map-empty");
  await pressButton(page, "Back");

  await chooseMenuItem(page, "Review");
  await page.getByText("Nothing to review yet").waitFor();
  await inspectScreen(page, "review-empty");
  await pressButton(page, "Back");

  await chooseMenuItem(page, "Export");
  await page.getByText("Nothing to export yet").waitFor();
  await inspectScreen(page, "export-empty");
});

test("A project that has not been downloaded", async ({ page, context }) => {
  const organization = await createTestOrganization();
  await organization.createProject({ memberIds: [] });
  await signIn(page, organization.admin);
  await page.getByText("On the server").waitFor();
  await inspectScreen(page, "projects-on-server");

  await context.setOffline(true);
  await pressButton(page, /Mill Lane Flood Wall/);
  await page.getByText("Not downloaded yet").waitFor();
  await inspectScreen(page, "project-not-downloaded");
});
