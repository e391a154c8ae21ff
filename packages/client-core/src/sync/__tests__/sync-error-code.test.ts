import { ApiError, ConnectionError } from "@rockhead/api-client";

import { toSyncErrorCode } from "../sync-error-code";

const SQLITE_FULL_ERROR = new Error("Error code 13: database or disk is full");

test.each([
  [
    "an API error",
    "internal",
    new ApiError(500, { code: "internal", message: "No space left on device" }),
  ],
  [
    "a failed request",
    "connection",
    new ConnectionError("", { cause: new TypeError("Network request failed") }),
  ],
  ["SQLITE_FULL", "storage_full", SQLITE_FULL_ERROR],
  [
    "SQLITE_FULL during a token refresh",
    "storage_full",
    new ConnectionError("", { cause: SQLITE_FULL_ERROR }),
  ],
  ["ENOSPC", "storage_full", new Error("write failed: ENOSPC (No space left on device)")],
  [
    "SQLITE_CORRUPT",
    "storage_corrupt",
    new Error("Error code 11: database disk image is malformed"),
  ],
  ["any other local failure", "device", new Error("Error code 10: disk I/O error")],
])("%s has the code %s", (_, expectedCode, error) => {
  expect(toSyncErrorCode(error)).toBe(expectedCode);
});
