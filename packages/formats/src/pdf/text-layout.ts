import { createText, type Point, type Shape, type TextStyle } from "@rockhead/domain/strip-log";

export type TextMeasurer = (text: string, style: TextStyle) => number;

const LINE_SPACING = 1.2;

export function getLineHeight(style: TextStyle): number {
  return style.fontSize * LINE_SPACING;
}

/** Breaks `text` at line breaks, between words, and inside a word that is wider than `maxWidth`. */
export function wrapText(
  text: string,
  maxWidth: number,
  style: TextStyle,
  measureText: TextMeasurer,
): string[] {
  const isFitting = (line: string): boolean => measureText(line, style) <= maxWidth;
  return text.split("\n").flatMap((paragraph) => {
    const words = paragraph
      .split(/\s+/)
      .filter(Boolean)
      .flatMap((word) => (isFitting(word) ? word : fillLines([...word], "", isFitting)));
    return fillLines(words, " ", isFitting);
  });
}

/** Keeps at most `maxLineCount` of `lines`, and marks a cut with an ellipsis. */
export function truncateLines(lines: readonly string[], maxLineCount: number): string[] {
  const lastIndex = lines.length > maxLineCount ? maxLineCount - 1 : -1;
  return lines
    .slice(0, maxLineCount)
    .map((line, index) => (index === lastIndex ? `${line.replace(/ \S*$|.$/, "")}…` : line));
}

/** Splits `lines` into groups of `maxLineCount`. No lines give one empty group. */
export function chunkLines(lines: readonly string[], maxLineCount: number): string[][] {
  const chunkCount = Math.max(1, Math.ceil(lines.length / maxLineCount));
  return Array.from({ length: chunkCount }, (_, index) =>
    lines.slice(index * maxLineCount, (index + 1) * maxLineCount),
  );
}

/** `y` is the top of the first line. */
export function layOutLines(lines: readonly string[], [x, y]: Point, style: TextStyle): Shape[] {
  const lineHeight = getLineHeight(style);
  return lines.map((line, index) => createText(line, [x, y + (index + 0.5) * lineHeight], style));
}

function fillLines(
  parts: readonly string[],
  separator: string,
  isFitting: (line: string) => boolean,
): string[] {
  const lines: string[] = [];
  for (const part of parts) {
    const extendedLine = `${lines[lines.length - 1] ?? ""}${separator}${part}`;
    if (lines.length > 0 && isFitting(extendedLine)) lines[lines.length - 1] = extendedLine;
    else lines.push(part);
  }
  return lines;
}
