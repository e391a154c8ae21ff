import { unwrapResponse } from "@rockhead/api-client";
import { signIn } from "@rockhead/dev/node/api/accounts";
import { act, screen } from "@testing-library/react-native";
import { type Href, router } from "expo-router";
import { Dimensions } from "react-native";

import {
  createAppDevice,
  enterText,
  launchApp,
  pressButton,
  pressControl,
  signInOnNewDevice,
} from "../support/app";
import { createTestOrganization, createUniqueEmail } from "../support/server";

const NEW_PASSWORD = "dense-brown-gravel";

async function openLink(href: Href) {
  await act(async () => router.navigate(href));
}

/** Leaves the admin at the sheet of an invitation whose first mail has arrived. */
async function startAtInvitation() {
  const organization = await createTestOrganization();
  const email = createUniqueEmail();
  await unwrapResponse(
    organization.admin.api.POST("/invitations", { body: { email, role: "driller" } }),
  );
  const firstCode = await organization.takeMailedCode(email);
  await signInOnNewDevice(organization.admin);
  await openLink("/crew");
  await pressButton(email);
  return { organization, email, firstCode };
}

test("an invited driller opens the mailed link on the admin's device and gets the project", async () => {
  const organization = await createTestOrganization();
  const project = await organization.createProject();
  const email = createUniqueEmail();
  await signInOnNewDevice(organization.admin);

  await pressControl("tab", "Admin");
  await pressButton("Invite");
  await enterText("E-mail", email);
  await pressControl("radio", "Driller");
  await pressButton("Send invitation");
  await screen.findByRole("heading", { name: "Admin" });
  await openLink(`/accept-invitation?code=${await organization.takeMailedCode(email)}`);
  await pressButton("Sign out and continue");
  await enterText("Your name", "Sam Reid");
  await enterText("Choose a password", NEW_PASSWORD);
  await pressButton("Create account");

  expect(await screen.findByText(project.name)).toBeOnTheScreen();
  const { user } = await signIn(organization.server, { email, password: NEW_PASSWORD });
  expect(user).toMatchObject({ displayName: "Sam Reid", role: "driller" });
});

test("a typed code from the mail sets a new password and signs in", async () => {
  const organization = await createTestOrganization();
  const { email } = organization.admin;
  await launchApp(await createAppDevice());

  await enterText("E-mail", email);
  await pressButton("Forgot password");
  await pressButton("Send code");
  await enterText("New password", NEW_PASSWORD);
  await enterText("Code from the e-mail", await organization.takeMailedCode(email));
  await pressButton("Set password");

  expect(await screen.findByRole("heading", { name: "Projects" })).toBeOnTheScreen();
  await expect(
    signIn(organization.server, { email, password: NEW_PASSWORD }),
  ).resolves.toMatchObject({ email });
});

test("a member whom the admin deactivates cannot sign in", async () => {
  const organization = await createTestOrganization();
  const driller = await organization.addMember("driller");
  await signInOnNewDevice(organization.admin);

  await openLink("/crew");
  await pressButton(driller.user.displayName);
  await pressButton("Deactivate");
  await pressButton("Yes, deactivate");
  await screen.findByText("Reactivate");

  await expect(signIn(organization.server, driller)).rejects.toMatchObject({ status: 401 });
});

test("a member whom the admin reactivates can sign in again", async () => {
  const organization = await createTestOrganization();
  const driller = await organization.addMember("driller");
  const params = { path: { id: driller.user.id } };
  await unwrapResponse(
    organization.admin.api.PATCH("/users/{id}", { params, body: { isActive: false } }),
  );
  await signInOnNewDevice(organization.admin);

  await openLink(`/crew/${driller.user.id}`);
  await pressButton("Reactivate");
  await pressButton("Yes, reactivate");
  await screen.findByText("Deactivate");

  await expect(signIn(organization.server, driller)).resolves.toMatchObject({
    email: driller.email,
  });
});

test("Save changes a member's role and projects", async () => {
  const organization = await createTestOrganization();
  const project = await organization.createProject();
  const driller = await organization.addMember("driller");
  await signInOnNewDevice(organization.admin);

  await openLink("/crew");
  await pressButton(driller.user.displayName);
  await pressControl("radio", "Engineer");
  await pressControl("checkbox", project.name);
  await pressButton("Save");

  expect(await screen.findByText("Engineer · P01")).toBeOnTheScreen();
});

test("Resend mails a new code", async () => {
  const { organization, email, firstCode } = await startAtInvitation();

  await pressButton("Resend");

  expect(await organization.takeMailedCode(email)).not.toBe(firstCode);
});

test("Revoke removes the invitation", async () => {
  const { organization } = await startAtInvitation();

  await pressButton("Revoke");
  await screen.findByText("1 person");

  expect(await unwrapResponse(organization.admin.api.GET("/invitations"))).toEqual([]);
});

test("opening an invitation rereads it from the server", async () => {
  const { organization, email } = await startAtInvitation();
  const { api } = organization.admin;
  await pressButton("Close");
  const [invitation] = await unwrapResponse(api.GET("/invitations"));
  await unwrapResponse(
    api.DELETE("/invitations/{id}", { params: { path: { id: invitation!.id } } }),
  );

  await pressButton(email);

  expect(await screen.findByText("1 person")).toBeOnTheScreen();
});

describe("on a tablet", () => {
  const phoneWindow = Dimensions.get("window");

  beforeEach(() => Dimensions.set({ window: { ...phoneWindow, width: 820 } }));
  afterEach(() => Dimensions.set({ window: phoneWindow }));

  /** Leaves the admin at a driller's pane, with an unsaved change of role to engineer. */
  async function startAtChangedRole() {
    const organization = await createTestOrganization();
    await organization.addMember("driller");
    await signInOnNewDevice(organization.admin);
    await openLink("/crew");
    await pressButton("Dan Pryce");
    await pressControl("radio", "Engineer");
  }

  test("Save in the pane beside the list changes the selected member", async () => {
    await startAtChangedRole();

    await pressButton("Save");

    expect(await screen.findByText("Engineer · no projects")).toBeOnTheScreen();
  });

  test("selecting another member asks before it discards a change", async () => {
    await startAtChangedRole();

    await pressButton("Alex Morgan (you)");
    await pressButton("Keep editing");

    expect(screen.getByRole("radio", { name: "Engineer" })).toBeChecked();
  });

  test("a discarded change is not applied to the next member", async () => {
    await startAtChangedRole();

    await pressButton("Alex Morgan (you)");
    await pressButton("Discard");

    expect(screen.getByRole("radio", { name: "Admin" })).toBeChecked();
  });
});

test("a driller cannot open an admin route", async () => {
  const organization = await createTestOrganization();
  await signInOnNewDevice(await organization.addMember("driller"));

  for (const href of ["/admin", "/packs", "/crew", "/new-project"] as const) {
    await openLink(href);
    expect(screen.getByRole("heading", { name: "Projects" })).toBeOnTheScreen();
  }
});
