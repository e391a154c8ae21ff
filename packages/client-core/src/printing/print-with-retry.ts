import type { LabelPrinter } from "./label-printer";
import { getPrinterErrorCode } from "./printer-error";

/** Retries once, then rejects with the second error. */
export async function printWithRetry(printer: LabelPrinter, zpl: string): Promise<void> {
  try {
    await printer.print(zpl);
  } catch (error) {
    // A retry would prompt again, and Android treats a second refusal as permanent.
    if (getPrinterErrorCode(error) === "permissionDenied") throw error;
    await printer.print(zpl);
  }
}
