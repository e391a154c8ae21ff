import { format } from "date-fns/format";

/** Crockford's base 32, which omits the letters that can be misread. */
const ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";
const SUFFIX_LENGTH = 6;

/**
 * "D260302-K7MX4T". Offline devices cannot share a counter, so the suffix is 30 bits from the last
 * bytes of `randomUuid`.
 */
export function createDispatchRef(now: Date, randomUuid: string): string {
  const hexBytes = randomUuid.slice(-2 * SUFFIX_LENGTH).match(/../g) ?? [];
  const suffix = hexBytes.map((hexByte) => ALPHABET[parseInt(hexByte, 16) % ALPHABET.length]);
  return `D${format(now, "yyMMdd")}-${suffix.join("")}`;
}
