import { enterText, inspectScreen, pressButton, selectTab, test } from "../../support/browser";
import { pairPrinter } from "../../support/browser/device-actions";
import { buildSample, openSampleProject, scanBarcode } from "../../support/browser/sample-project";

test("Scanner and Sample detail", async ({ page }) => {
  const dispatch = {
    dispatchRef: "P01-D1",
    dispatchedAt: new Date().toISOString(),
    laboratory: "Pennine Soil Laboratories",
  };
  await openSampleProject(page, [
    buildSample("S5", 4),
    { ...buildSample("S5", 5.5, dispatch), previousBarcodes: ["P01-BH1-S4"] },
  ]);
  await page.evaluate(() => automationFakes.camera.setPermission("denied"));
  await pressButton(page, "Scan");
  await page.getByRole("button", { name: "Open settings" }).waitFor();
  await inspectScreen(page, "scanner-denied");
  await pressButton(page, "Back");

  await page.evaluate(() => automationFakes.camera.setPermission("granted"));
  await pressButton(page, "Scan");
  await page.waitForFunction(() => automationFakes.camera.isScanning());
  await page.evaluate(() => automationFakes.camera.failViewfinders());
  await page.getByText("The camera didn’t start").waitFor();
  await inspectScreen(page, "scanner-failed");
  await pressButton(page, "Try again");
  await scanBarcode(page, "P01-BH1-S3");
  await page.getByText(/No sample on this device/).waitFor();
  await inspectScreen(page, "scanner-unknown-code");

  await pressButton(page, "Type code");
  await enterText(page, "Code", "P01-BH1-S5");
  await inspectScreen(page, "scanner-type-code");
  await pressButton(page, "Use code");
  await page.getByRole("heading", { name: "2 samples match" }).waitFor();
  await inspectScreen(page, "scanner-two-matches");

  await pressButton(page, /5\.50/);
  await page.getByRole("button", { name: "Print a new label" }).waitFor();
  await inspectScreen(page, "sample-flagged");
});

test("Printer and print queue", async ({ page }) => {
  await openSampleProject(page, [buildSample("S3", 2.2, { containerCount: 3 })]);
  await pressButton(page, "Scan");
  await scanBarcode(page, "P01-BH1-S3");
  await pressButton(page, "Print label");
  await inspectScreen(page, "sample-containers");
  await pressButton(page, "Print all 3");
  await page.getByText(/3 labels queued/).waitFor();
  await inspectScreen(page, "sample-detail");

  await pressButton(page, "Pair a printer");
  await page.getByRole("button", { name: "Remove all" }).waitFor();
  await inspectScreen(page, "printer-unpaired");

  await page.evaluate(() => automationFakes.labelPrinter.injectFailure("permissionDenied"));
  await pressButton(page, "Scan for printers");
  await page.getByRole("button", { name: "Open settings" }).waitFor();
  await inspectScreen(page, "printer-denied");
  await page.evaluate(() => automationFakes.labelPrinter.injectFailure("paperOut"));
  await pressButton(page, "Scan again");
  await inspectScreen(page, "printer-scan");

  await pressButton(page, /Zebra ZQ521/);
  await page.getByText("Failed", { exact: true }).waitFor();
  await inspectScreen(page, "printer-failed");

  await page.evaluate(() => automationFakes.labelPrinter.clearFailure());
  await pressButton(page, "Try again");
  await page.getByText("No labels waiting").waitFor();
  await inspectScreen(page, "printer-printed");
});

test("A failed label on the activity log", async ({ page }) => {
  await openSampleProject(page, [buildSample("S3", 2.2)]);
  await pairPrinter(page);
  await page.evaluate(() => automationFakes.labelPrinter.injectFailure("paperOut"));
  await pressButton(page, /^BH1/);
  await selectTab(page, /^Samples/);
  await pressButton(page, /2\.20/);
  await pressButton(page, "Print label");
  await pressButton(page, "Back");
  await page.getByRole("button", { name: "Hide" }).waitFor();
  await inspectScreen(page, "activity-log-print-failed");
});
