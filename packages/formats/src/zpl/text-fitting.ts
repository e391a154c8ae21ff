import { clampNumber } from "@rockhead/domain/numbers";

const ELLIPSIS = "...";
const MIN_FONT_SCALE = 0.65;
/** 2 mm at 203 dpi. */
const MIN_FONT_SIZE = 16;

/** Matches runs of spaces and of C0 and C1 control characters. */
const NON_PRINTING_PATTERN = /[^!-~\u00a1-\uffff]+/g;

/** Generous advance widths of the printer's font 0, in ems. Any other character counts as 1. */
const CHARACTER_WIDTHS: readonly (readonly [pattern: RegExp, widthEm: number])[] = [
  [/[ .,:;'!/()·Ifijlrt]/, 0.34],
  [/[\da-ln-vx-z]/, 0.5],
  [/[A-LN-VX-Z]/, 0.61],
];

export interface FittedText {
  readonly text: string;
  readonly fontSize: number;
  /** An estimate that errs on the wide side. */
  readonly width: number;
}

/** Fits `text` on one line of `maxWidth` dots by shrinking it and then by truncating it. */
export function fitText(
  text: string,
  maxFontSize: number,
  maxWidth: number,
  minFontSize: number = Math.max(MIN_FONT_SIZE, Math.round(maxFontSize * MIN_FONT_SCALE)),
): FittedText {
  const line = text.replace(NON_PRINTING_PATTERN, " ").trim();
  const fittingFontSize = Math.floor(maxWidth / estimateWidthEm(line));
  const fontSize = clampNumber(fittingFontSize, minFontSize, maxFontSize);
  const fittedLine = fontSize <= fittingFontSize ? line : truncateText(line, maxWidth / fontSize);
  return { text: fittedLine, fontSize, width: Math.ceil(estimateWidthEm(fittedLine) * fontSize) };
}

function truncateText(text: string, maxWidthEm: number): string {
  let prefix = "";
  for (const character of text) {
    if (estimateWidthEm(prefix + character + ELLIPSIS) > maxWidthEm) break;
    prefix += character;
  }
  return prefix.trimEnd() + ELLIPSIS;
}

function estimateWidthEm(text: string): number {
  return Array.from(text).reduce((sum, character) => sum + getCharacterWidthEm(character), 0);
}

function getCharacterWidthEm(character: string): number {
  return CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? 1;
}
