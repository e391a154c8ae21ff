import { countBy } from "../collections";

const NUMBERED_ID_PATTERN = /^(.*?)(\d{1,9})\D*$/;

interface NumberedId {
  readonly prefix: string;
  readonly digits: string;
}

/** The most frequent text before the last number in `ids`: "BH" for BH1, BH2A and TP1. */
export function findMostFrequentPrefix(ids: readonly string[]): string | undefined {
  const countByPrefix = countBy(parseNumberedIds(ids), ({ prefix }) => prefix);
  return [...countByPrefix].sort((left, right) => right[1] - left[1])[0]?.[0];
}

/** The ID after the highest of `ids` with `prefix` (in any case), with the same zero padding. */
export function getNextId(ids: readonly string[], prefix: string): string {
  const highestDigits = parseNumberedIds(ids)
    .filter((id) => id.prefix.toUpperCase() === prefix.toUpperCase())
    .reduce((highest, { digits }) => (Number(digits) > Number(highest) ? digits : highest), "0");
  return prefix + String(Number(highestDigits) + 1).padStart(highestDigits.length, "0");
}

function parseNumberedIds(ids: readonly string[]): NumberedId[] {
  return ids.flatMap((id) => {
    const [, prefix = "", digits] = NUMBERED_ID_PATTERN.exec(id.trim()) ?? [];
    return digits === undefined ? [] : [{ prefix, digits }];
  });
}
