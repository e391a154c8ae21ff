import { expect, type Page } from "@playwright/test";
import type { Role } from "@rockhead/api-client";
import type { Login } from "@rockhead/dev/node/api/accounts";
import { TEST_LOGIN_BY_ROLE } from "@rockhead/dev/seed/test-logins";

/** A role signs in to the seeded organisation, which every test shares: change it only offline. */
export async function signIn(page: Page, user: Role | Pick<Login, "email" | "password">) {
  const { email, password } = typeof user === "string" ? TEST_LOGIN_BY_ROLE[user] : user;
  await page.goto("/");
  await getField(page, "E-mail").waitFor({ timeout: 120_000 });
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
  return getField(page, label).fill(text);
}

export function getField(page: Page, label: string) {
  return page.getByRole("textbox", { name: label, exact: true });
}

/** Types without tapping the field, which therefore must have taken the focus. */
export async function typeInFocusedField(page: Page, label: string, text: string) {
  await expect(getField(page, label)).toBeFocused();
  await page.keyboard.type(text);
}

export function chooseOption(page: Page, name: string | RegExp) {
  return page.getByRole("radio", { name, exact: true }).click();
}

export async function selectTerms(page: Page, terms: readonly string[]) {
  for (const name of terms) await page.getByRole("checkbox", { name, exact: true }).click();
}

export async function chooseMenuItem(page: Page, label: string) {
  await pressButton(page, "More actions");
  await page.getByRole("dialog").getByRole("button", { name: label, exact: true }).click();
}

export async function drawSignature(page: Page) {
  const pad = page.getByRole("img", { name: "Signature box" });
  await pad.hover({ position: { x: 30, y: 80 } });
  await page.mouse.down();
  for (const [index, y] of [20, 85, 40, 75, 50].entries()) {
    await pad.hover({ position: { x: 70 + 45 * index, y } });
  }
  await page.mouse.up();
}

export async function openTable(page: Page, label: string) {
  await pressButton(page, "All tables");
  await chooseOption(page, label);
}
