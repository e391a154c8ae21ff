import { clampNumber } from "../numbers";
import { createText, type Point, type TextShape, type TextStyle } from "./shapes";

/** `y` is the top edge. */
export interface VerticalExtent {
  readonly y: number;
  readonly height: number;
}

/** The mean width of a digit or capital letter, as a fraction of the font size. */
const CHARACTER_WIDTH = 0.56;
const MIN_FONT_SCALE = 0.8;

/**
 * Moves `labels`, which are in order of `y`, down until none overlap, and then up until none ends
 * below `maxY`. They stay below `minY` if their total height fits.
 */
export function spreadLabels<Label extends VerticalExtent>(
  labels: readonly Label[],
  minY: number,
  maxY: number,
): Label[] {
  let remainingHeight = labels.reduce((sum, label) => sum + label.height, 0);
  let previousEndY = minY;
  return labels.map((label) => {
    const y = clampNumber(label.y, previousEndY, maxY - remainingHeight);
    previousEndY = y + label.height;
    remainingHeight -= label.height;
    return { ...label, y };
  });
}

export function estimateTextWidth(text: string, fontSize: number): number {
  return text.length * fontSize * CHARACTER_WIDTH;
}

/** Shrinks `text`, and then truncates it, until its estimated width is at most `maxWidth`. */
export function createFittedText(
  text: string,
  position: Point,
  maxWidth: number,
  style: TextStyle,
): TextShape {
  const fittingSize = maxWidth / estimateTextWidth(text, 1);
  const fontSize = clampNumber(fittingSize, style.fontSize * MIN_FONT_SCALE, style.fontSize);
  const maxLength = Math.max(1, Math.floor(maxWidth / (fontSize * CHARACTER_WIDTH)));
  const fittedText = fontSize > fittingSize ? `${text.slice(0, maxLength - 1)}…` : text;
  return createText(fittedText, position, { ...style, fontSize });
}
