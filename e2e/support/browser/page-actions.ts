import type { Page } from "@playwright/test";
import type { Role } from "@rockhead/api-client";
import type { Login } from "@rockhead/dev/node/accounts";
import { TEST_LOGIN_BY_ROLE } from "@rockhead/dev/seed/test-logins";

/** A role signs in to the seeded organisation, which every test shares: change it only offline. */
export async function signIn(page: Page, user: Role | Pick<Login, "email" | "password">) {
  const { email, password } = typeof user === "string" ? TEST_LOGIN_BY_ROLE[user] : user;
  await page.goto("/");
  await enterText(page, "E-mail", email);
  await enterText(page, "Password", password);
  await pressButton(page, "Sign in");
  await page.getByRole("heading", { name: "Projects", exact: true }).waitFor({ timeout: 120_000 });
}

export async function openProject(page: Page, name = "Mill Lane Flood Wall") {
  await pressButton(page, new RegExp(name));
  await page.getByRole("button", { name: "Add location" }).waitFor();
}

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true }).click();
}

export function selectTab(page: Page, name: string | RegExp) {
  return page.getByRole("tab", { name, exact: true }).click();
}

export function enterText(page: Page, label: string, text: string) {
  return page.getByRole("textbox", { name: label, exact: true }).fill(text);
}
