import { capitalizeText } from "../text";
import type { SuggestionModel } from "./suggestion-model";
import { joinTokens, splitPartialWord, splitTokens, startsWithPunctuation } from "./tokens";

/** The most suggestions that a phone shows. Long ones leave space for fewer. */
export const PHONE_SUGGESTION_COUNT = 8;

/** Estimated sizes in pixels of wrapped chips with 15 px text, on a screen 360 px wide. */
const PHONE_LAYOUT = { rowCount: 3, rowWidth: 328, chipPadding: 24, gap: 8, characterWidth: 7.5 };
const MAX_PHRASE_LENGTH = 40;
/** A phrase is extended while the whole of it is more probable than not, given its first word. */
const MIN_PHRASE_PROBABILITY = 0.5;
const PHRASE_COUNT = 2;
// prettier-ignore
const NON_FINAL_WORDS = new Set([
  "a", "an", "and", "are", "as", "at", "by", "from", "in", "including", "is", "of", "on", "or",
  "the", "to", "with", "very", "slightly", "thinly", "thickly", "closely", "widely", "locally",
  "occasionally", "rare", "occasional", "frequent", "various", "light", "dark", "mottled",
]);

/** Phrases, next words and completions for the end of `text`, as many as fit on a phone. */
export function suggestText(model: SuggestionModel, text: string): string[] {
  const { completedText, partialWord } = splitPartialWord(text);
  const precedingTokens = splitTokens(completedText);
  const suggestions = model
    .predictTokens(precedingTokens, partialWord)
    .slice(0, PHONE_SUGGESTION_COUNT)
    .flatMap(({ token }, index) =>
      index < PHRASE_COUNT ? [extendPhrase(model, precedingTokens, token), token] : [token],
    )
    .map((suggestion) => (precedingTokens.length === 0 ? capitalizeText(suggestion) : suggestion));
  return fitPhoneRows([...new Set(suggestions)]).slice(0, PHONE_SUGGESTION_COUNT);
}

/** Replaces the partial word at the end of `text` with `suggestion` and a space. */
export function applySuggestion(text: string, suggestion: string): string {
  const { completedText } = splitPartialWord(text);
  if (startsWithPunctuation(suggestion)) return `${completedText.trimEnd()}${suggestion} `;
  const separator = /\S$/.test(completedText) ? " " : "";
  return `${completedText}${separator}${suggestion} `;
}

function extendPhrase(
  model: SuggestionModel,
  precedingTokens: readonly string[],
  firstToken: string,
): string {
  const tokens = [firstToken];
  let probability = 1;
  for (;;) {
    const next = model.predictContinuation([...precedingTokens, ...tokens]);
    if (!next || joinTokens([...tokens, next.token]).length > MAX_PHRASE_LENGTH) break;
    probability *= next.probability;
    if (probability < MIN_PHRASE_PROBABILITY) break;
    tokens.push(next.token);
  }
  while (tokens.length > 1 && needsFollowingWord(tokens.at(-1) ?? "")) tokens.pop();
  return joinTokens(tokens);
}

/** A tint such as "bluish" needs its colour. */
function needsFollowingWord(token: string): boolean {
  return NON_FINAL_WORDS.has(token.toLowerCase()) || token.endsWith("ish");
}

function fitPhoneRows(suggestions: readonly string[]): string[] {
  const { rowCount, rowWidth, chipPadding, gap, characterWidth } = PHONE_LAYOUT;
  let rowIndex = 0;
  let usedWidth = 0;
  return suggestions.filter((suggestion) => {
    const width = chipPadding + suggestion.length * characterWidth;
    if (usedWidth > 0 && usedWidth + width > rowWidth) {
      rowIndex += 1;
      usedWidth = 0;
    }
    usedWidth += width + gap;
    return rowIndex < rowCount;
  });
}
