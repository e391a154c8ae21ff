import { expect } from "@playwright/test";
import { buildPhoto } from "@rockhead/dev/fixtures/synced-rows";

import { inspectScreen, pressButton, test } from "../../support/browser";
import { buildSample, openSampleProject, scanBarcode } from "../../support/browser/sample-project";

test("Camera, Photo viewer and the photo strip", async ({ page }) => {
  const { organization, project, records } = await openSampleProject(page, [
    buildSample("S3", 2.2),
  ]);
  await pressButton(page, "Scan");
  await scanBarcode(page, "P01-BH1-S3");

  await page.evaluate(() => automationFakes.camera.setPermission("denied"));
  await pressButton(page, "Add photo");
  await page.getByRole("button", { name: "Open settings" }).waitFor();
  await inspectScreen(page, "camera-denied");
  await pressButton(page, "Back");

  await page.evaluate(() => automationFakes.camera.setPermission("granted"));
  await pressButton(page, "Add photo");
  await page.getByText("GPS ±3.5 m").waitFor();
  await pressButton(page, "Take photo");
  await page.getByRole("button", { name: /Uploaded$/ }).waitFor();
  await inspectScreen(page, "camera");

  await page.route("**/photos", (route) => route.abort());
  await pressButton(page, "Take photo");
  await page.getByRole("button", { name: /Upload failed$/ }).waitFor();
  await page.evaluate(() => automationFakes.camera.failViewfinders());
  await page.getByText("The camera didn’t start").waitFor();
  await inspectScreen(page, "camera-failed");
  await pressButton(page, "Back");
  const photos = [buildPhoto(records[0]!, { takenAt: new Date().toISOString() })];
  await organization.pushRows(project.id, { photos });
  await page.getByRole("button", { name: /On another device$/ }).scrollIntoViewIfNeeded();
  await inspectScreen(page, "sample-photos");

  await pressButton(page, /Uploaded$/);
  await expect(page.getByRole("img", { name: /Sample S3/ })).toHaveJSProperty(
    "naturalWidth",
    2048,
    { timeout: 30_000 },
  );
  await inspectScreen(page, "photo-viewer");
  await pressButton(page, "Zoom in or out");
  await inspectScreen(page, "photo-viewer-zoomed");
  await pressButton(page, "Edit caption");
  await inspectScreen(page, "photo-viewer-caption");
  await pressButton(page, "Close");

  await pressButton(page, "Next photo");
  await page.getByRole("heading", { name: "Photo 2 of 3" }).waitFor();
  await inspectScreen(page, "photo-viewer-failed");
  await pressButton(page, "Next photo");
  await page.getByRole("heading", { name: "Not uploaded yet" }).waitFor();
  await inspectScreen(page, "photo-viewer-not-uploaded");
});
