import { readFile } from "node:fs/promises";

import type { Page } from "@playwright/test";

import { pressButton } from "./page-actions";

export function advanceClock(page: Page, minutes: number) {
  return page.evaluate(
    (milliseconds) => automationFakes.clock.advanceTime(milliseconds),
    minutes * 60_000,
  );
}

/** Starts and ends on Project home. */
export async function pairPrinter(page: Page) {
  await pressButton(page, /^Print queue/);
  await pressButton(page, "Scan for printers");
  await pressButton(page, /Zebra ZQ521/);
  await page.getByRole("button", { name: /test label/ }).waitFor();
  await pressButton(page, "Back");
}

export function listPrintedLabels(page: Page) {
  return page.evaluate(() => automationFakes.labelPrinter.getLabels());
}

export async function measurePosition(page: Page) {
  await pressButton(page, "Use GPS");
  await page.getByText(/^GPS accuracy is/).waitFor({ timeout: 60_000 });
}

export async function pickFile(page: Page, buttonName: string, name: string, text: string) {
  const fileChooser = page.waitForEvent("filechooser");
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles({ name, mimeType: "text/plain", buffer: Buffer.from(text) });
}

/** Resolves to the content of the file that the button shares. */
export async function downloadFile(page: Page, buttonName: string) {
  const download = page.waitForEvent("download", { timeout: 120_000 });
  await pressButton(page, buttonName);
  return readFile(await (await download).path());
}
