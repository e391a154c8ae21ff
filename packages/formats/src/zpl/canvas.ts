import type { LabelSize } from "@rockhead/domain/labels";

/** 203 dpi, the resolution of Zebra's mobile printers. */
const DOTS_PER_MM = 8;

/** A 2-inch head prints 48 mm of a 50 mm label, and a 3-inch head 72 mm of 75 mm. */
const PRINTABLE_FRACTION = 0.96;

/** The printable area in dots, turned so that `width` is its longer side. */
export interface Canvas {
  readonly width: number;
  readonly height: number;
  /** ZPL's code: normal, or rotated 90° clockwise. */
  readonly orientation: "N" | "R";
}

export interface FieldPlacement {
  readonly x: number;
  readonly y: number;
  readonly height: number;
}

export function createCanvas({ widthMm, heightMm }: LabelSize): Canvas {
  return {
    width: convertToPrintableDots(Math.max(widthMm, heightMm)),
    height: convertToPrintableDots(Math.min(widthMm, heightMm)),
    orientation: heightMm > widthMm ? "R" : "N",
  };
}

/** `^FO` takes the field's top left corner after rotation. */
export function buildFieldOrigin(canvas: Canvas, { x, y, height }: FieldPlacement): string {
  const origin = canvas.orientation === "N" ? [x, y] : [canvas.height - y - height, x];
  return `^FO${origin.map(Math.round).join(",")}`;
}

/** One label in UTF-8. Printers keep the width, length and home of the last job, so all are set. */
export function buildLabelFormat(canvas: Canvas, fields: readonly string[]): string {
  const { width, height, orientation } = canvas;
  const dimensions = orientation === "N" ? `^PW${width}^LL${height}` : `^PW${height}^LL${width}`;
  return ["^XA", `^CI28${dimensions}^LH0,0`, ...fields.filter(Boolean), "^XZ"].join("\n");
}

function convertToPrintableDots(lengthMm: number): number {
  return Math.round(lengthMm * DOTS_PER_MM * PRINTABLE_FRACTION);
}
