/** Any part may contain hyphens, so the result is looked up whole and never split. */
export function buildBarcode(projectCode: string, locId: string, sampleRef: string): string {
  return [projectCode, locId, sampleRef].map((part) => part.trim()).join("-");
}

/** The form in which barcodes are compared: a scan ignores case. */
export function normalizeBarcode(barcode: string | null): string | null {
  return barcode && barcode.toUpperCase();
}
