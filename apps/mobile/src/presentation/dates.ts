import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";

/** "Today", "Yesterday", "4 Jan", or "4 Jan 2026" in another year. */
export function formatDay(date: Date | string, now: Date): string {
  const dayCount = differenceInCalendarDays(now, date);
  if (dayCount === 0) return "Today";
  if (dayCount === 1) return "Yesterday";
  return format(date, isSameYear(date, now) ? "d MMM" : "d MMM yyyy");
}

/** Adapts the text of `formatDay` or `formatDayAndTime` to the middle of a sentence. */
export function lowercaseRelativeDay(dayText: string): string {
  return dayText.replace(/^(Today|Yesterday)/, (word) => word.toLowerCase());
}

/** "07:42" */
export function formatTime(date: Date | string): string {
  return format(date, "HH:mm");
}

/** "Today 16:05" */
export function formatDayAndTime(date: Date | string, now: Date): string {
  return `${formatDay(date, now)} ${formatTime(date)}`;
}
