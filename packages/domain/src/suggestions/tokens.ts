const PUNCTUATION_PATTERN = /^[.,:;](\s|$)/;

/** Splits `text` into words and the punctuation marks that end them. "0.5" stays one token. */
export function splitTokens(text: string): string[] {
  return text
    .replace(/[.,:;](?=\s|$)/g, " $&")
    .split(/\s+/)
    .filter(Boolean);
}

export function joinTokens(tokens: readonly string[]): string {
  return tokens
    .map((token) => (startsWithPunctuation(token) ? token : ` ${token}`))
    .join("")
    .trimStart();
}

export function startsWithPunctuation(text: string): boolean {
  return PUNCTUATION_PATTERN.test(text);
}

/** Separates the word that is still being typed, which is empty after a space or a sentence's end. */
export function splitPartialWord(text: string): { completedText: string; partialWord: string } {
  const lastWord = text.split(/\s/).pop() ?? "";
  const partialWord = /(^|\D)[.,:;]$/.test(lastWord) ? "" : lastWord;
  return { completedText: text.slice(0, text.length - partialWord.length), partialWord };
}
