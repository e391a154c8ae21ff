import type { FieldValue } from "@rockhead/api-client";
import type { RecordValues } from "@rockhead/domain/tables";

/** Reads the `prefill` route parameter. A link can hold anything, so only plain values are kept. */
export function parsePrefill(json: string | undefined): RecordValues | undefined {
  if (json === undefined) return undefined;
  try {
    const entries = Object.entries<FieldValue>(JSON.parse(json));
    return Object.fromEntries(entries.filter(([, value]) => typeof value !== "object"));
  } catch {
    return undefined;
  }
}
