import { decodeText } from "../input";

const HEAD_BYTE_COUNT = 4096;
/** The row that opens a group in AGS4, or in AGS3. */
const GROUP_ROW_PATTERN = /^"(GROUP","\w{4}"\s*$|\*\*\w{4}")/m;

/** Also recognises an AGS file that was renamed, as mail filters often require. */
export function isAgsFile(fileName: string, bytes: Uint8Array): boolean {
  if (/\.ags\d?$/i.test(fileName)) return true;
  const head = decodeText(bytes.subarray(0, HEAD_BYTE_COUNT));
  return head.ok && GROUP_ROW_PATTERN.test(head.text);
}
