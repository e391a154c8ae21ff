import type { PhotoUploadStatus } from "@rockhead/client-core/photos";
import type { PendingSummary, SyncErrorCode } from "@rockhead/client-core/storage";
import type { SyncProgress, SyncStatus } from "@rockhead/client-core/sync";
import { formatCount } from "@rockhead/domain/numbers";

import { describeErrorCode } from "../../presentation/error-messages";

const SAFE_WORK_MESSAGE = "Your work is safe on this device.";
const KEEP_LOGGING_MESSAGE = "You can keep logging.";

export interface StatusInput {
  readonly sync: SyncStatus;
  readonly uploads: PhotoUploadStatus;
  readonly pending: PendingSummary;
  readonly blockedCount: number;
  readonly isOnline: boolean;
}

export interface StatusSummary {
  readonly title: string;
  readonly message: string;
  readonly progress?: SyncProgress | null;
  /** Set when `message` describes this error. */
  readonly errorCode?: SyncErrorCode;
  readonly isSynced?: boolean;
}

export function summarizeStatus(input: StatusInput): StatusSummary {
  return summarizeTransfer(input) ?? summarizeIdleStatus(input);
}

/** Whatever the error, the message says that the user's work is safe. */
export function describeSyncError(code: SyncErrorCode): string {
  const message = describeErrorCode(code);
  return message.includes("is safe") ? message : `${message} ${SAFE_WORK_MESSAGE}`;
}

function summarizeTransfer({ sync, uploads, pending }: StatusInput): StatusSummary | null {
  // Each finished upload causes a short pull, which must not interrupt the photos' progress.
  if (uploads.progress && sync.phase !== "push") {
    const message =
      pending.rowCount === 0 ? `All records sent. ${KEEP_LOGGING_MESSAGE}` : KEEP_LOGGING_MESSAGE;
    return { title: "Uploading photos", message, progress: uploads.progress };
  }
  if (sync.phase !== "push" && sync.phase !== "pull") return null;
  const title = sync.phase === "push" ? "Sending records" : "Receiving records";
  return { title, message: KEEP_LOGGING_MESSAGE, progress: sync.progress };
}

function summarizeIdleStatus(input: StatusInput): StatusSummary {
  const { sync, pending, blockedCount } = input;
  const pendingCount = pending.rowCount + pending.photoCount;
  const title =
    pendingCount > 0 ? formatCount(pendingCount, "pending", "pending") : "Nothing to send";
  const errorCode = findErrorCode(input);

  if (errorCode) return { title, message: describeSyncError(errorCode), errorCode };
  if (blockedCount > 0) {
    return {
      title,
      message: `${formatCount(blockedCount, "change")} can’t be sent yet. ${SAFE_WORK_MESSAGE}`,
    };
  }
  if (pendingCount > 0) return { title, message: "Saved on this device, and sent automatically." };
  if (sync.phase !== "idle")
    return { title: "Checking for changes", message: KEEP_LOGGING_MESSAGE };
  return {
    title: "Everything is synced",
    message: "All your records and photos are sent.",
    isSynced: true,
  };
}

function findErrorCode({ sync, uploads, pending, isOnline }: StatusInput): SyncErrorCode | null {
  const uploadError = pending.photoCount > 0 ? uploads.lastError : null;
  return sync.lastError ?? uploadError ?? (isOnline ? null : "connection");
}
