import { differenceInHours } from "date-fns/differenceInHours";

const OFFLINE_LIMIT_DAYS = 30;
const NOTICE_DAYS = 7;
const HOURS_PER_DAY = 24;

/** Days until the app locks, rounded up. Null before the last week, zero once the limit is reached. */
export function getOfflineDaysRemaining(lastContactAt: string, currentTime: Date): number | null {
  const offlineDays = Math.floor(differenceInHours(currentTime, lastContactAt) / HOURS_PER_DAY);
  const remainingDays = Math.max(OFFLINE_LIMIT_DAYS - offlineDays, 0);
  return remainingDays <= NOTICE_DAYS ? remainingDays : null;
}
