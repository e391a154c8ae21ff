/**
 * The composer has no state: it reads the selected chips from the description's text. A chip
 * rewrites only wording that the chips reproduce exactly, so it never overwrites a manual edit.
 * Where it cannot, it appends its term, as typing would.
 */

import { capitalizeText } from "../text";
import { composeText } from "./compose";
import type { DescriptionSlotKey, DescriptionTerms } from "./default-terms";
import { parseSelection } from "./parse";
import { continueText, findPhrases } from "./phrases";
import { toggleSelection } from "./selection";
import { DESCRIPTION_SLOTS } from "./slots";

export interface DescriptionChipGroup {
  readonly slotKey: DescriptionSlotKey;
  readonly label: string;
  readonly chips: readonly DescriptionChip[];
}

export interface DescriptionChip {
  readonly term: string;
  readonly label: string;
  readonly isSelected: boolean;
}

/** The groups that apply to the principal type of `text`. Soil lists rock last, and rock soil. */
export function listChipGroups(text: string, terms: DescriptionTerms): DescriptionChipGroup[] {
  const selection = parseSelection(text, terms);
  const groups = DESCRIPTION_SLOTS.filter(
    (slot) => slot.isApplicable(selection) && terms[slot.key].length > 0,
  ).map(({ key, label }) => ({
    slotKey: key,
    label,
    chips: terms[key].map((term) => ({
      term,
      label: capitalizeText(term),
      isSelected: selection[key]?.includes(term) ?? false,
    })),
  }));
  const isListedLast = ({ slotKey }: DescriptionChipGroup): boolean =>
    (slotKey === "rock" && Boolean(selection.soil?.length)) ||
    (slotKey === "soil" && Boolean(selection.rock?.length));
  return [...groups.filter((group) => !isListedLast(group)), ...groups.filter(isListedLast)];
}

/**
 * The description after a tap on the chip `term` of the slot `slotKey`. The geological unit stays
 * last, after any typed sentences.
 */
export function toggleDescriptionTerm(
  text: string,
  slotKey: DescriptionSlotKey,
  term: string,
  terms: DescriptionTerms,
): string {
  const [unit] = parseSelection(text, terms).geologicalUnit ?? [];
  const unitSuffix = unit === undefined ? "" : ` (${unit})`;
  if (!text.endsWith(unitSuffix)) return rewriteSentences(text, slotKey, term, terms);

  const sentences = text.slice(0, text.length - unitSuffix.length);
  if (slotKey !== "geologicalUnit") {
    return rewriteSentences(sentences, slotKey, term, terms) + unitSuffix;
  }
  return term === unit ? sentences : `${sentences.trimEnd()} (${term})`;
}

function rewriteSentences(
  text: string,
  slotKey: DescriptionSlotKey,
  term: string,
  terms: DescriptionTerms,
): string {
  const selection = parseSelection(text, terms);
  const before = composeText(selection);
  const after = composeText(toggleSelection(selection, slotKey, term, terms));
  if (slotKey === "origin" && !selection.origin?.length) return continueText(`${term}: `, text);
  const isFirstPrincipal = before.tail === "" && after.tail !== "";
  if (isFirstPrincipal) return appendPhrase(text, `${term}.`);

  return (
    replacePhrase(text, before.head + before.tail, after.head + after.tail) ??
    (before.tail === after.tail ? replacePhrase(text, before.head, after.head) : null) ??
    (selection[slotKey]?.includes(term) ? text : appendPhrase(text, term))
  );
}

function replacePhrase(text: string, phrase: string, replacement: string): string | null {
  const [match] = findPhrases(text, [phrase]);
  if (!match) return null;
  const followingText = text.slice(match.index + phrase.length);
  return (continueText(text.slice(0, match.index), replacement) + followingText).trimStart();
}

function appendPhrase(text: string, phrase: string): string {
  return continueText(/\S$/.test(text) ? `${text} ` : text, phrase);
}
