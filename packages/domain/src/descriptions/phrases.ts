import { capitalizeText } from "../text";

/** Finds whole-word occurrences of `phrases` in `text`, preferring the longest at each index. */
export function findPhrases(
  text: string,
  phrases: readonly string[],
  { isCaseSensitive = false } = {},
): RegExpExecArray[] {
  const alternatives = phrases
    .filter((phrase) => phrase !== "")
    .sort((left, right) => right.length - left.length)
    .map((phrase) => phrase.replace(/[.*+?^${}()|[\]\\]/g, "\\$&"));
  if (alternatives.length === 0) return [];
  const source = `\\b(?:${alternatives.join("|")})(?!\\w)`;
  return [...text.matchAll(new RegExp(source, isCaseSensitive ? "g" : "gi"))];
}

/** Joins the two texts, with a capital letter if `addition` starts a sentence. */
export function continueText(precedingText: string, addition: string): string {
  const startsSentence = ["", ".", ":"].includes(precedingText.trim().slice(-1));
  return precedingText + (startsSentence ? capitalizeText(addition) : addition);
}
