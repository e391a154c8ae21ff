import { screen } from "@testing-library/react-native";
import { milliseconds } from "date-fns/milliseconds";

import {
  createAppDevice,
  enterText,
  launchApp,
  pressButton,
  pressControl,
  signInOnNewDevice,
  startAtProjectHome,
} from "../support/app";
import { createTestOrganization } from "../support/server";

async function relaunchOfflineAfter(days: number) {
  const { device, account } = await startAtProjectHome();
  device.network.setOnline(false);
  device.clock.advanceTime(milliseconds({ days }));
  await launchApp(device);
  return account;
}

test("a wrong password is explained and the e-mail is kept", async () => {
  const { admin } = await createTestOrganization();
  await launchApp(await createAppDevice());

  await enterText("E-mail", admin.email);
  await enterText("Password", "not the password");
  await pressButton("Sign in");

  expect(await screen.findByRole("alert")).toHaveTextContent(/don’t match/);
  expect(screen.getByLabelText("E-mail")).toHaveDisplayValue(admin.email);
});

test("the app opens offline with its projects after 29 days", async () => {
  await relaunchOfflineAfter(29);

  expect(await screen.findByText("Mill Lane Flood Wall")).toBeOnTheScreen();
});

test("the last week of the offline limit is announced", async () => {
  await relaunchOfflineAfter(27.5);

  expect(await screen.findByText(/Sync within 3 days/)).toBeOnTheScreen();
});

test("the app locks after 30 days offline", async () => {
  await relaunchOfflineAfter(31);

  expect(await screen.findByRole("heading", { name: "Session expired" })).toBeOnTheScreen();
});

test("Session expired has the user's e-mail filled in", async () => {
  const { email } = await relaunchOfflineAfter(31);

  expect(await screen.findByLabelText("E-mail")).toHaveDisplayValue(email);
});

test("signing out returns to Sign in", async () => {
  await signInOnNewDevice((await createTestOrganization()).admin);

  await pressControl("tab", "Settings");
  await pressButton("Sign out");
  await screen.findByText("Sign out?");
  await pressButton("Yes, sign out");

  expect(await screen.findByRole("heading", { name: "Sign in" })).toBeOnTheScreen();
});

test("a driller has no Admin tab", async () => {
  await startAtProjectHome({ role: "driller" });

  expect(screen.queryByRole("tab", { name: "Admin" })).toBeNull();
});

test("the last sync shows its day when the app returns the next day", async () => {
  const { device } = await startAtProjectHome();
  await pressButton("Back");
  await screen.findByText(/^Synced \d\d:\d\d$/);
  device.network.setOnline(false);

  device.clock.advanceTime(milliseconds({ days: 1 }));
  device.foregroundMonitor.setState(true);

  expect(await screen.findByText(/^Synced (yesterday|\d+ \w+)/)).toBeOnTheScreen();
});
