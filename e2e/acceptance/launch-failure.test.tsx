import { screen } from "@testing-library/react-native";

import { launchApp, pressButton, startAtProjectHome } from "../support/app";

/** Only the first attempt to open the database fails. */
async function relaunchWithDatabaseFailure() {
  const { device } = await startAtProjectHome();
  const openSqlConnection = jest
    .fn(device.openSqlConnection)
    .mockRejectedValueOnce(new Error("Injected open failure"));
  await launchApp({ ...device, openSqlConnection });
  await screen.findByRole("heading", { name: "Something went wrong" });
}

test("a database that failed to open can be tried again", async () => {
  await relaunchWithDatabaseFailure();

  await pressButton("Try again");

  expect(await screen.findByText("Mill Lane Flood Wall")).toBeOnTheScreen();
});

test("a database that failed to open does not lock other users out", async () => {
  await relaunchWithDatabaseFailure();

  await pressButton("Sign in as someone else");

  expect(await screen.findByRole("heading", { name: "Sign in" })).toBeOnTheScreen();
});
