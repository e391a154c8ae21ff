import type { LockReason, UnsentWork } from "@rockhead/client-core/session";

import { formatCount } from "@rockhead/domain/numbers";

export const LOCK_MESSAGES: Record<LockReason, string> = {
  revoked:
    "You’ve been signed out. Your work is safe on this device. Sign in again, or ask an admin if you can’t.",
  offlineLimit:
    "It’s 30 days since this device reached the server. Your work is safe. Find signal and sign in again.",
};

export function describeUnsentWork({ displayName, pendingCount }: UnsentWork): string {
  return `${displayName} has ${formatCount(pendingCount, "unsent change")} on this device. Their work is sent when they next sign in here.`;
}
