import { format } from "date-fns/format";
import { isValid } from "date-fns/isValid";
import { parse } from "date-fns/parse";
import { parseISO } from "date-fns/parseISO";

export type DateFieldType = "date" | "datetime";

const PATTERNS = {
  input: { date: "dd/MM/yyyy", datetime: "dd/MM/yyyy HH:mm" },
  display: { date: "d MMM yyyy", datetime: "d MMM yyyy HH:mm" },
} as const;
/** Refuses two-digit years, which date-fns reads as the first century. */
const MIN_YEAR = 1000;

/** A date is stored as the local yyyy-MM-dd, and a datetime as an ISO 8601 instant in UTC. */
export function toDateValue(type: DateFieldType, date: Date): string {
  return type === "date" ? format(date, "yyyy-MM-dd") : date.toISOString();
}

/** The inverse of `toDateValue`. Returns null if `value` is not ISO 8601. */
export function parseDateValue(value: string): Date | null {
  const date = parseISO(value);
  return isValid(date) ? date : null;
}

/** Writes a stored `value` in local time. One that is not ISO 8601 is returned unchanged. */
export function formatDateValue(
  type: DateFieldType,
  value: string,
  style: keyof typeof PATTERNS = "display",
): string {
  const date = parseDateValue(value);
  return date ? format(date, PATTERNS[style][type]) : value;
}

/** Reads `text` in the input style. Returns the value to store, or null if `text` is invalid. */
export function parseDateText(type: DateFieldType, text: string): string | null {
  const date = parse(text, PATTERNS.input[type], new Date(0));
  return isValid(date) && date.getFullYear() >= MIN_YEAR ? toDateValue(type, date) : null;
}
