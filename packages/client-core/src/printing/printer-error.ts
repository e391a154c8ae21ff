const USER_MESSAGES = {
  permissionDenied: "Rockhead isn’t allowed to use Bluetooth. Allow it in your device’s settings.",
  locationRequired:
    "This device needs Location to find printers. Turn it on and allow Rockhead to use it.",
  bluetoothOff: "Bluetooth is off. Turn it on and try again.",
  bluetoothUnavailable: "This device has no Bluetooth that can reach a label printer.",
  notPaired: "No printer is paired. Pair one to print labels.",
  outOfRange: "The printer isn’t answering. Check that it’s switched on and close by.",
  paperOut: "The printer is out of labels. Load a new roll and try again.",
  headOpen: "The printer’s cover is open. Close it and try again.",
  unsupportedPrinter: "Rockhead can’t print to that device. Choose a Zebra label printer.",
  unknown: "Something went wrong with the printer. Switch it off and on, then try again.",
} as const;

export type PrinterErrorCode = keyof typeof USER_MESSAGES;

export class PrinterError extends Error {
  readonly code: PrinterErrorCode;

  constructor(code: PrinterErrorCode, options?: ErrorOptions) {
    super(`Printer operation failed with code ${code}`, options);
    this.name = "PrinterError";
    this.code = code;
  }
}

export function getPrinterErrorCode(error: unknown): PrinterErrorCode {
  return error instanceof PrinterError ? error.code : "unknown";
}

/** What went wrong and what to do next, in the user's words. */
export function describePrinterError(error: unknown): string {
  return USER_MESSAGES[getPrinterErrorCode(error)];
}
