import type { StoredProject } from "@rockhead/client-core/storage";
import { formatCount } from "@rockhead/domain/numbers";
import { isSameDay } from "date-fns/isSameDay";

import { formatDay, formatTime, lowercaseRelativeDay } from "../../presentation/dates";

export function describeLastSync(lastSyncedAt: string | null, now: Date): string {
  if (lastSyncedAt === null) return "Not synced yet";
  if (isSameDay(lastSyncedAt, now)) return `Synced ${formatTime(lastSyncedAt)}`;
  return `Synced ${lowercaseRelativeDay(formatDay(lastSyncedAt, now))}`;
}

export function describeProgress({
  isDownloaded,
  locationCount,
  completeLocationCount,
}: StoredProject): string {
  if (locationCount === 0) return isDownloaded ? "No locations yet" : "Open to download";
  return `${completeLocationCount} of ${formatCount(locationCount, "location")} complete`;
}
