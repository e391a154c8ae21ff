import { createHash } from "node:crypto";

import { roundNumber } from "@rockhead/domain/numbers";

/** `value` scaled by a factor from 0.8 to 1.2 that depends only on `key`. */
export function varyNumber(value: number, key: string, decimals = 0): number {
  const fraction = createHash("sha256").update(key).digest().readUInt16BE() / 0xffff;
  return roundNumber(value * (0.8 + 0.4 * fraction), decimals);
}
