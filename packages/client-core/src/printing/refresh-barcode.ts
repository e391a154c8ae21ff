import type { LogRecord } from "@rockhead/api-client";
import { assignBarcode } from "@rockhead/domain/records";

import type { LocalStore } from "../storage";
import type { PrintJob } from "./print-job-repository";

/**
 * Returns the job's sample with its current barcode, which is saved so that the label will scan.
 * The stored barcode is stale if the sample was logged while another device renamed its location.
 */
export async function refreshBarcode(
  store: LocalStore,
  { project, location, sample: before }: PrintJob,
): Promise<LogRecord> {
  const after = assignBarcode(before, project.code, location.locId);
  if (after !== before) await store.saveChanges([{ rowType: "record", before, after }]);
  return after;
}
