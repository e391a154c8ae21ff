import { signIn } from "@rockhead/dev/node/accounts";
import { act, screen } from "@testing-library/react-native";
import { type Href, router } from "expo-router";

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

test("a driller cannot open an admin route", async () => {
  const organization = await createTestOrganization();
  await signInOnNewDevice(await organization.addMember("driller"));

  for (const href of ["/admin", "/packs", "/crew", "/new-project"] as const) {
    await openLink(href);
    expect(screen.getByRole("heading", { name: "Projects" })).toBeOnTheScreen();
  }
});
