import { createFailure, type Failure } from "./failure";

const BYTES_PER_MIB = 1024 * 1024;
const MAX_FILE_SIZE_MIB = 50;

/** Returns null if a file of `byteCount` bytes may be imported. Call it before loading the file. */
export function checkFileSize(byteCount: number): Failure | null {
  if (byteCount <= MAX_FILE_SIZE_MIB * BYTES_PER_MIB) return null;
  return createFailure(
    `This file is ${Math.ceil(byteCount / BYTES_PER_MIB)} MiB and the limit is ` +
      `${MAX_FILE_SIZE_MIB} MiB. Split it into smaller files and import them one at a time.`,
  );
}
