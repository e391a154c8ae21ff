import { ApiError, ConnectionError } from "@rockhead/api-client";

import type { SyncErrorCode } from "../storage";

/** SQLITE_FULL and ENOSPC. Expo's native modules report them only in the error's message. */
const STORAGE_FULL_PATTERN = /database or disk is full|no space left on device/i;
/** SQLITE_CORRUPT and SQLITE_NOTADB. */
const STORAGE_CORRUPT_PATTERN = /database disk image is malformed|file is not a database/;

export function toSyncErrorCode(error: unknown): SyncErrorCode {
  if (error instanceof ApiError) return error.code;
  // A request stores refreshed tokens first, so a local failure can be a ConnectionError's cause.
  const message = String(error instanceof ConnectionError ? error.cause : error);
  if (STORAGE_FULL_PATTERN.test(message)) return "storage_full";
  if (STORAGE_CORRUPT_PATTERN.test(message)) return "storage_corrupt";
  return error instanceof ConnectionError ? "connection" : "device";
}
