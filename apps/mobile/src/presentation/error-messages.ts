import { ConnectionError } from "@rockhead/api-client";
import {
  RowTooLargeError,
  type SyncErrorCode,
  UnsupportedSchemaError,
} from "@rockhead/client-core/storage";
import { toSyncErrorCode } from "@rockhead/client-core/sync";

const SERVER_FAULT_MESSAGE =
  "The server has a problem. Your work is safe on this device. Try again soon.";

const MESSAGES: Record<SyncErrorCode, string> = {
  connection:
    "Can’t reach the server. Your work is safe on this device. Try again when you have signal.",
  storage_full:
    "This device has no free storage left. Your earlier work is safe. Delete some videos or other apps, but not Rockhead, then try again.",
  storage_corrupt:
    "Rockhead’s data on this device is damaged. What has synced is safe on the server. Don’t remove the app, as that loses anything unsent. Tell an admin.",
  device:
    "This device couldn’t do that. Your earlier work is safe. Check that it has free storage, restart Rockhead and try again.",
  invalid_request: "The server didn’t accept those details. Check them and try again.",
  invalid_code: "That code is wrong, used or out of date. Check it, or ask for a new one.",
  weak_password: "Choose a password of 8 to 256 characters.",
  invalid_credentials: "That e-mail and password don’t match. Check them and try again.",
  unauthenticated: "Sign in again to carry on. Your work is safe on this device.",
  admin_required: "Only an admin can do that.",
  project_forbidden: "You’re no longer on this project. Ask an admin to add you back.",
  not_found: "The server no longer has that.",
  email_in_use: "Someone already has an account with that e-mail address.",
  project_code_in_use: "Another project already has that code.",
  project_code_locked:
    "The code can’t change once the project has data, because it’s on the labels.",
  last_admin: "Your organisation needs at least one admin. Make someone else an admin first.",
  stale_draft: "Another admin has changed this pack since you opened it.",
  pack_not_published: "Publish the pack before using it in a project.",
  checkpoint_unknown:
    "The server was restored from a backup. Sync again to send your work back to it.",
  limit_exceeded: "That’s too large for the server to take.",
  unsupported_media_type: "The server couldn’t read that file as a photo.",
  too_many_attempts: "Too many tries. Wait a few minutes, then try again.",
  internal: SERVER_FAULT_MESSAGE,
  unavailable: SERVER_FAULT_MESSAGE,
};

export function describeError(error: unknown): string {
  if (error instanceof RowTooLargeError)
    return "That’s too much text for one record (64 KB at most). Shorten it and save again.";
  if (error instanceof UnsupportedSchemaError)
    return "Your work was saved by a newer Rockhead and is safe. Update the app to open it.";
  return describeErrorCode(toSyncErrorCode(error));
}

/** For a form that saves straight to the server, whose entries are not stored on the device. */
export function describeRemoteSaveError(error: unknown): string {
  return error instanceof ConnectionError
    ? "Can’t reach the server. Stay on this screen and try again when you have signal."
    : describeError(error);
}

export function describeErrorCode(code: SyncErrorCode): string {
  // A newer server can send a code that this build does not know.
  return MESSAGES[code] ?? SERVER_FAULT_MESSAGE;
}
