import { roundNumber } from "../numbers";

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/**
 * The 32-bit FNV-1a hash of `entries`, whatever their order or that of their keys. It detects edits,
 * not forgery. Signatures store it, so the result for given `entries` must never change.
 */
export function calculateChecksum(entries: readonly unknown[]): string {
  const text = entries
    .map((entry) => JSON.stringify(entry, normalizeValue))
    .sort()
    .join();
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  }
  return (hash >>> 0).toString(16);
}

/** A round trip through the server reorders keys, and can change the last digit of a number. */
function normalizeValue(_key: string, value: unknown): unknown {
  if (typeof value === "number") return roundNumber(value);
  if (typeof value !== "object" || value === null || Array.isArray(value)) return value;
  return Object.fromEntries(
    Object.entries(value).sort(([left], [right]) => (left < right ? -1 : 1)),
  );
}
