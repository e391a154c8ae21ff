import type { LogRecord } from "@rockhead/api-client";

import type { LocalStore } from "../storage";

/**
 * `printedSample` is the version that the label shows. If the barcode changed during the transfer,
 * the sample stays unprinted and the printed barcode joins `previousBarcodes`, so it still scans.
 */
export async function markLabelPrinted(
  store: LocalStore,
  printedSample: LogRecord,
  printedAt: Date,
): Promise<void> {
  const before = await store.records.findRecord(printedSample.id);
  if (!before || before.deleted || printedSample.barcode === null) return;
  const changedFields =
    before.barcode === printedSample.barcode
      ? { labelPrintedAt: printedAt.toISOString() }
      : { previousBarcodes: [...new Set([...before.previousBarcodes, printedSample.barcode])] };
  await store.saveChanges([{ rowType: "record", before, after: { ...before, ...changedFields } }]);
}
