import { inspectScreen, signIn, test } from "../../support/browser";

test("A saved session that cannot be opened", async ({ page }) => {
  await signIn(page, "driller");
  await page.evaluate(() => localStorage.setItem("session", "not JSON"));
  await page.reload();
  await page.getByRole("button", { name: "Sign in as someone else" }).waitFor();
  await inspectScreen(page, "launch-failure");
});
