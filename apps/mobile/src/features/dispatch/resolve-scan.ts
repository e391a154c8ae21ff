import type { LogRecord } from "@rockhead/api-client";
import { getDispatchRef } from "@rockhead/domain/dispatch";

export interface ScanResult {
  /** The sample to add, if the scan identifies exactly one that can be sent. */
  readonly sampleId?: string;
  readonly tone: "success" | "info" | "warning";
  readonly message: string;
}

/** `matches` are the samples that have, or once had, `barcode`. */
export function resolveScan(
  barcode: string,
  matches: readonly LogRecord[],
  chosenIds: readonly string[],
): ScanResult {
  const [sample] = matches;
  if (!sample) {
    return {
      tone: "warning",
      message: `No sample on this device has the code ${barcode}. If another crew logged it, sync and scan again.`,
    };
  }
  if (matches.length > 1) {
    return {
      tone: "warning",
      message: `${matches.length} samples have had the code ${barcode}. Pick the right one by its depth.`,
    };
  }
  const dispatchRef = getDispatchRef(sample);
  if (dispatchRef !== undefined) {
    return {
      tone: "warning",
      message: `${barcode} has already been sent, on form ${dispatchRef}.`,
    };
  }
  if (chosenIds.includes(sample.id))
    return { tone: "info", message: `${barcode} is already chosen.` };
  return { sampleId: sample.id, tone: "success", message: `${barcode} added.` };
}
