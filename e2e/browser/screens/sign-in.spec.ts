import { expect } from "@playwright/test";

import { enterText, inspectScreen, pressButton, test } from "../../support/browser";
import { createUniqueEmail } from "../../support/server";

test("Sign in", async ({ page, context }) => {
  await page.goto("/");
  await page.getByRole("heading", { name: "Sign in" }).waitFor();
  await inspectScreen(page, "sign-in");

  await pressButton(page, "Sign in");
  await page.getByText("Enter your password.").waitFor();
  await inspectScreen(page, "sign-in-errors");

  await enterText(page, "E-mail", createUniqueEmail());
  await enterText(page, "Password", "not the password");
  await pressButton(page, "Sign in");
  await page.getByRole("alert").waitFor();
  await inspectScreen(page, "sign-in-refused");

  await context.setOffline(true);
  await pressButton(page, "Sign in");
  await page.getByText(/^Can’t reach the server/).waitFor();
  await inspectScreen(page, "sign-in-offline");
});

test("Sign in needs no scrolling on a phone in landscape", async ({ page }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await page.goto("/");

  await expect(page.getByRole("button", { name: "Sign in" })).toBeInViewport({ ratio: 1 });
});

test("A refused code", async ({ page }) => {
  await page.goto("/accept-invitation?code=K7MX-4TQD-9WHC");
  await enterText(page, "Your name", "Sam Reid");
  await enterText(page, "Choose a password", "correct horse");
  await pressButton(page, "Create account");
  await page.getByText(/^That code is wrong/).scrollIntoViewIfNeeded();
  await inspectScreen(page, "accept-invitation-refused");
});

test("Not found", async ({ page }) => {
  await page.goto("/no-such-screen");
  await page.getByText("That link leads nowhere").waitFor();
  await inspectScreen(page, "not-found");
});
