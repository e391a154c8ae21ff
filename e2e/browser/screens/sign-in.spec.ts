import { enterText, inspectScreen, pressButton, test } from "../../support/browser";
import { createUniqueEmail } from "../../support/server";

test("Sign in", async ({ page }) => {
  await page.goto("/");
  await page.getByRole("heading", { name: "Sign in" }).waitFor();
  await inspectScreen(page, "sign-in");

  await enterText(page, "E-mail", createUniqueEmail());
  await enterText(page, "Password", "not the password");
  await pressButton(page, "Sign in");
  await page.getByRole("alert").waitFor();
  await inspectScreen(page, "sign-in-refused");
});

test("Not found", async ({ page }) => {
  await page.goto("/no-such-screen");
  await page.getByText("That link leads nowhere").waitFor();
  await inspectScreen(page, "not-found");
});
