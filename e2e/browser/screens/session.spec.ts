import type { Page } from "@playwright/test";

import { inspectScreen, pressButton, selectTab, signIn, test } from "../../support/browser";
import { advanceClock } from "../../support/browser/device-actions";
import { createTestOrganization } from "../../support/server";

const MINUTES_PER_DAY = 24 * 60;

test.beforeEach(async ({ page, context }) => {
  const organization = await createTestOrganization();
  await organization.createProject();
  await signIn(page, organization.admin);
  await page.getByText("Up to date").waitFor();
  await context.setOffline(true);
});

async function resumeAppAfter(page: Page, dayCount: number) {
  await advanceClock(page, dayCount * MINUTES_PER_DAY);
  await page.evaluate(() => {
    for (const value of ["hidden", "visible"]) {
      Object.defineProperty(document, "visibilityState", { value, configurable: true });
      document.dispatchEvent(new Event("visibilitychange"));
    }
  });
}

test("The last week offline and Session expired", async ({ page }) => {
  await resumeAppAfter(page, 27);
  await page.getByText(/^Sync within 3 days/).waitFor();
  await inspectScreen(page, "session-last-week");

  await resumeAppAfter(page, 3);
  await page.getByText(/^It’s 30 days since/).waitFor();
  await inspectScreen(page, "session-expired");
});

test.describe("with an error during rendering", () => {
  test.use({ expectedErrorPattern: /Injected clock failure/ });

  test("Unexpected error", async ({ page }) => {
    // The development build covers the app with its own report of the error.
    await page.addStyleTag({ content: "#error-overlay, #error-toast { display: none }" });
    const getCurrentTime = await page.evaluateHandle(() => automationFakes.clock.getCurrentTime);
    await page.evaluate(() => {
      automationFakes.clock.getCurrentTime = () => {
        throw new Error("Injected clock failure");
      };
    });
    await selectTab(page, /^Sync/);
    await page.getByText(/^Everything you saved is still on this device/).waitFor();
    await inspectScreen(page, "unexpected-error");

    await getCurrentTime.evaluate((original) => {
      automationFakes.clock.getCurrentTime = original;
    });
    await pressButton(page, "Try again");
    await page.getByRole("tab", { name: "Projects" }).waitFor();
  });
});
