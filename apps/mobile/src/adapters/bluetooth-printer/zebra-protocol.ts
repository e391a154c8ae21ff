// Lower case, as react-native-ble-manager reports them on both platforms.
export const SERVICE_UUID = "38eb4a80-c570-11e3-9507-0002a5d5c51b";
export const REPLY_CHARACTERISTIC_UUID = "38eb4a81-c570-11e3-9507-0002a5d5c51b";
export const WRITE_CHARACTERISTIC_UUID = "38eb4a82-c570-11e3-9507-0002a5d5c51b";

/** Zebra's member UUID. Printers do not advertise `SERVICE_UUID`. */
export const ADVERTISED_SERVICE_UUID = "fe79";

/** A printer in line-print mode would print ZPL as plain text. */
export const SELECT_ZPL_COMMAND = '! U1 setvar "device.languages" "zpl"\r\n';
/** Discards the first part of a label whose transfer was interrupted. */
export const CANCEL_PARTIAL_LABEL_COMMAND = "~JX";
/** Unlike `~HS`, this is answered while the paper is out or the head is open. */
export const QUERY_STATUS_COMMAND = "~HQES";

/** ASCII ETX. */
export const REPLY_TERMINATOR = 0x03;

const ERROR_FLAGS_PATTERN = /ERRORS:\s+\d\s+[\dA-F]{8}\s+([\dA-F]{8})/i;
const MEDIA_OUT_FLAG = 0x1;
const HEAD_OPEN_FLAG = 0x4;

export type PrinterFault = "paperOut" | "headOpen";

/** An open head also trips the media sensor, so it takes precedence. */
export function parseFault(statusReply: string): PrinterFault | null {
  const errorFlags = parseInt(ERROR_FLAGS_PATTERN.exec(statusReply)?.[1] ?? "0", 16);
  if (errorFlags & HEAD_OPEN_FLAG) return "headOpen";
  return errorFlags & MEDIA_OUT_FLAG ? "paperOut" : null;
}
