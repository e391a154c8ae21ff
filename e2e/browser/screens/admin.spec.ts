import { randomUUID } from "node:crypto";

import { unwrapResponse } from "@rockhead/api-client";

import {
  enterText,
  inspectScreen,
  openProject,
  pressButton,
  selectTab,
  signIn,
  test,
} from "../../support/browser";
import { createTestOrganization, createUniqueEmail } from "../../support/server";

test("Admin, the project editor and Crew", async ({ page, context }) => {
  const organization = await createTestOrganization();
  await signIn(page, organization.admin);
  await context.setOffline(true);
  await selectTab(page, "Admin");
  await page.getByText("This needs a connection").waitFor();
  await inspectScreen(page, "admin-offline");
  await selectTab(page, "Projects");
  await context.setOffline(false);
  await selectTab(page, "Admin");
  await page.getByText("0 of 3 steps done").waitFor();
  await inspectScreen(page, "admin-setup");

  await organization.addMember("engineer");
  await organization.addMember("driller");
  await pressButton(page, /^Create a project/);
  await enterText(page, "Project code", "P01");
  await enterText(page, "Project name", "Mill Lane Flood Wall");
  await inspectScreen(page, "project-new");
  await pressButton(page, "Back");
  await inspectScreen(page, "project-discard");
  await pressButton(page, "Keep editing");
  await enterText(page, "Project code", "");
  await pressButton(page, "Create project");
  await inspectScreen(page, "project-errors");
  await enterText(page, "Project code", "P01");
  await pressButton(page, "Publish UK standard");
  await page.getByRole("radio", { name: "UK standard" }).waitFor();
  await page.getByRole("checkbox", { name: "Dan Pryce" }).click();
  await pressButton(page, "Create project");

  await openProject(page);
  await pressButton(page, "More actions");
  await pressButton(page, "Edit project");
  await enterText(page, "Client", "Environment Agency");
  await inspectScreen(page, "project-edit");
  await pressButton(page, "Save project");

  await selectTab(page, "Admin");
  await page.getByText("1 engineer").waitFor();
  await inspectScreen(page, "admin");
  await pressButton(page, /^Crew/);
  await pressButton(page, "Invite someone");
  await enterText(page, "E-mail", createUniqueEmail("sam"));
  await inspectScreen(page, "crew-invite");
  await pressButton(page, "Send invitation");
  await pressButton(page, /^sam\./);
  await inspectScreen(page, "crew-invitation");
  await pressButton(page, "Close");
  await inspectScreen(page, "crew");
  await pressButton(page, /Dan Pryce/);
  await page.getByRole("heading", { name: "Account" }).waitFor();
  await inspectScreen(page, "crew-member");
});

test("Crew when a search, a change or a link fails", async ({ page, context }) => {
  const { admin } = await createTestOrganization();
  for (const name of ["ali", "bea", "cal", "dev", "eve", "fay", "gus", "hal"]) {
    const body = { email: createUniqueEmail(name), role: "driller" } as const;
    await unwrapResponse(admin.api.POST("/invitations", { body }));
  }
  await signIn(page, admin);
  await page.goto(`/crew/${randomUUID()}`);
  await page.getByRole("heading", { name: "No longer here" }).waitFor();
  await inspectScreen(page, "crew-member-missing");

  await page.goto("/crew");
  await pressButton(page, /Alex Morgan/);
  await pressButton(page, /^Deactivate/);
  await pressButton(page, "Yes, deactivate");
  await page.getByText("needs at least one admin").waitFor();
  await inspectScreen(page, "crew-last-admin");
  await pressButton(page, "Cancel");
  await pressButton(page, "Back");

  await page.getByLabel("Search by name or e-mail").fill("zoe");
  await context.setOffline(true);
  await page.getByText("Admin work needs a connection").waitFor();
  await inspectScreen(page, "crew-offline-no-match");
});

test("Accept invitation and Reset password", async ({ page }) => {
  await signIn(page, (await createTestOrganization()).admin);
  await page.goto("/accept-invitation?code=K7MX-4TQD-9WHC");
  await page.getByRole("button", { name: "Stay signed in" }).waitFor();
  await inspectScreen(page, "link-while-signed-in");
  await pressButton(page, "Sign out and continue");
  await enterText(page, "Your name", "Sam Reid");
  await inspectScreen(page, "accept-invitation");

  await pressButton(page, "Back to sign in");
  await pressButton(page, "Forgot password");
  await page.getByRole("button", { name: "Send code" }).waitFor();
  await enterText(page, "E-mail", createUniqueEmail());
  await inspectScreen(page, "reset-password");
  await pressButton(page, "Send code");
  await page.getByRole("button", { name: "Set password" }).waitFor();
  await inspectScreen(page, "reset-password-code");
});
