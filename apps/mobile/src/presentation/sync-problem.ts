import type { SyncErrorCode } from "@rockhead/client-core/storage";
import { formatCount } from "@rockhead/domain/numbers";

import { describeErrorCode } from "./error-messages";

/** Null if the sync delivered every change. A rejection is not an error of the sync itself. */
export function describeSyncProblem(
  errorCode: SyncErrorCode | undefined,
  rejectionCount: number,
): string | null {
  if (errorCode) return describeErrorCode(errorCode);
  if (rejectionCount === 0) return null;
  return `${formatCount(rejectionCount, "change")} not accepted. Open Sync to see why.`;
}
