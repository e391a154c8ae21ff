import type { LogRecord } from "@rockhead/api-client";

import { buildBarcode } from "../barcodes";
import { FIELD_KEYS, getTextValue, TABLE_KEYS } from "../tables";

/** Null unless `record` is a sample with a ref. */
export function getSampleBarcode(
  record: Pick<LogRecord, "tableKey" | "values">,
  projectCode: string,
  locId: string,
): string | null {
  if (record.tableKey !== TABLE_KEYS.samples) return null;
  const sampleRef = getTextValue(record.values, FIELD_KEYS.samples.ref)?.trim();
  return sampleRef ? buildBarcode(projectCode, locId, sampleRef) : null;
}

/**
 * Brings `barcode` up to date with the ref and `locId`; returns `record` itself if it already is.
 * A barcode that was printed moves to `previousBarcodes`, and the sample counts as unprinted.
 */
export function assignBarcode(record: LogRecord, projectCode: string, locId: string): LogRecord {
  const barcode = getSampleBarcode(record, projectCode, locId);
  if (barcode === record.barcode) return record;
  const printedBarcodes = new Set(record.previousBarcodes);
  if (record.barcode !== null && record.labelPrintedAt !== null)
    printedBarcodes.add(record.barcode);
  return { ...record, barcode, previousBarcodes: [...printedBarcodes], labelPrintedAt: null };
}

/**
 * Returns `after`, marked as unprinted if its depths or type differ from the label printed for
 * `before`. The barcode joins `previousBarcodes`, so the label still scans after a later rename.
 */
export function invalidateLabel(before: LogRecord, after: LogRecord): LogRecord {
  if (after.barcode === null || after.labelPrintedAt === null) return after;
  const getType = ({ values }: LogRecord): string | undefined =>
    getTextValue(values, FIELD_KEYS.samples.type);
  const isUnchanged =
    before.top === after.top && before.base === after.base && getType(before) === getType(after);
  if (isUnchanged) return after;
  const previousBarcodes = [...new Set([...after.previousBarcodes, after.barcode])];
  return { ...after, previousBarcodes, labelPrintedAt: null };
}

/** Whether the sample's barcode, depths or type have changed since its label was last printed. */
export function isLabelOutdated(record: LogRecord): boolean {
  return record.labelPrintedAt === null && record.previousBarcodes.length > 0;
}

/** The barcode on the sample's outdated label, if that is not its current barcode. */
export function findOutdatedBarcode(record: LogRecord): string | undefined {
  const printedBarcode = isLabelOutdated(record) ? record.previousBarcodes.at(-1) : undefined;
  return printedBarcode === record.barcode ? undefined : printedBarcode;
}
