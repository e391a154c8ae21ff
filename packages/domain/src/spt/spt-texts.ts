import type { SptValue } from "@rockhead/api-client";
import isEqual from "fast-deep-equal";

import { parseDecimal } from "../numbers";
import { createSptValue, SPT_INCREMENT_COUNT, SPT_INCREMENT_MM } from "./spt-value";

/** One increment as typed. A blank `penetration` is the full length. */
export interface IncrementText {
  readonly blows: string;
  readonly penetration: string;
}

const BLOW_COUNT_PATTERN = /^\d{0,3}$/;

export function formatSptTexts(value: SptValue | undefined): IncrementText[] {
  return Array.from({ length: SPT_INCREMENT_COUNT }, (_, index) => {
    const { blows, penetrationMm } = value?.increments[index] ?? {};
    return {
      blows: String(blows ?? ""),
      penetration: penetrationMm === SPT_INCREMENT_MM ? "" : String(penetrationMm ?? ""),
    };
  });
}

/** The inverse of `formatSptTexts`. Unchanged `texts` give `initialValue`, imported results included. */
export function parseSptTexts(
  texts: readonly IncrementText[],
  initialValue?: SptValue,
): { readonly value?: SptValue; readonly error?: string } {
  const initialTexts = formatSptTexts(initialValue);
  const changedTexts = texts.filter((text, index) => !isEqual(text, initialTexts[index]));
  if (changedTexts.length === 0) return { value: initialValue };
  const error = changedTexts.map(describeProblem).find(Boolean);
  if (error) return { error };

  const blowCounts = texts.map(({ blows }) => parseDecimal(blows));
  if (blowCounts.every((blowCount) => blowCount === null)) return {};
  return {
    value: createSptValue(
      blowCounts,
      texts.map(({ penetration }) => parseDecimal(penetration)),
    ),
  };
}

function describeProblem({ blows, penetration }: IncrementText): string | undefined {
  if (!BLOW_COUNT_PATTERN.test(blows.trim())) return "Enter blows as a whole number up to 999.";
  if (penetration.trim() === "") return undefined;
  const penetrationMm = parseDecimal(penetration);
  if (penetrationMm === null || penetrationMm < 0 || penetrationMm > SPT_INCREMENT_MM) {
    return `Enter a penetration from 0 to ${SPT_INCREMENT_MM} mm.`;
  }
  return blows.trim() === "" ? "Enter the blows for the short drive." : undefined;
}
