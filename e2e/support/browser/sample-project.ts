import type { Page } from "@playwright/test";
import type { LogRecord } from "@rockhead/api-client";
import { buildLocation, buildRecord } from "@rockhead/dev/fixtures/synced-rows";

import { createTestOrganization } from "../server";
import { openProject, signIn } from "./page-actions";

/** A sample of BH1, for `openSampleProject`. */
export function buildSample(
  ref: string,
  top: number,
  values: LogRecord["values"] = {},
): Partial<LogRecord> {
  return {
    tableKey: "samples",
    barcode: `P01-BH1-${ref}`,
    values: {
      ref,
      top,
      base: top + 0.45,
      type: "U100",
      container: "Liner",
      blowCount: 32,
      takenAt: new Date().toISOString(),
      sampler: "Sam Okafor",
      ...values,
    },
  };
}

/** Leaves a member of a new organisation at Project home. */
export async function openSampleProject(page: Page, samples: readonly Partial<LogRecord>[]) {
  const organization = await createTestOrganization();
  const project = await organization.createProject();
  const location = buildLocation(project.id);
  const records = samples.map((sample) => buildRecord(location, sample));
  await organization.pushRows(project.id, { locations: [location], records });
  await signIn(page, organization.admin);
  await openProject(page);
  return { organization, project, records };
}

/** Waits for the scanner's viewfinder, and shows it a label. */
export async function scanBarcode(page: Page, barcode: string) {
  await page.waitForFunction(() => automationFakes.camera.isScanning());
  await page.evaluate((text) => automationFakes.camera.showBarcode(text), barcode);
}
