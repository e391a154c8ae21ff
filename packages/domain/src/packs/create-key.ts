import { isReferenceableKey } from "../expressions";
import { capitalizeText } from "../text";

const FALLBACK_WORD = "field";

/**
 * A camelCase key for a new field or table that expressions can reference. Include the keys of
 * published versions in `usedKeys`, since a key keeps its type and unit across versions.
 */
export function createKeyFromLabel(label: string, usedKeys: readonly string[]): string {
  const plainLabel = label
    .normalize("NFD")
    .replace(/[\u0300-\u036f'’]/g, "")
    .toLowerCase();
  const words: string[] = plainLabel.match(/[a-z0-9]+/g) ?? [];
  const startsWithLetter = /^[a-z]/.test(words[0] ?? "");
  const baseKey = (startsWithLetter ? words : [FALLBACK_WORD, ...words])
    .map((word, index) => (index === 0 ? word : capitalizeText(word)))
    .join("");

  let key = baseKey;
  for (let suffix = 2; usedKeys.includes(key) || !isReferenceableKey(key); suffix += 1) {
    key = `${baseKey}${suffix}`;
  }
  return key;
}
