import type { Material } from "../geology";
import { roundNumber } from "../numbers";

/**
 * The screen maps these to its theme's colours, and the PDF to print colours. `hatch` is always
 * `HATCH_STROKE_COLOR`, since it is drawn on geology fills, which are the same in both themes.
 */
export type ColorRole =
  "ink" | "muted" | "grid" | "paper" | "accent" | "warning" | "critical" | "hatch";

/** Coordinates start at the top left, in pixels on the screen and in points in the PDF. */
export interface Box {
  readonly x: number;
  readonly y: number;
  readonly width: number;
  readonly height: number;
}

export type Point = readonly [x: number, y: number];

export interface HatchShape extends Box {
  readonly kind: "hatch";
  readonly material: Material;
  readonly opacity?: number;
}

export interface PathStyle {
  readonly stroke?: ColorRole;
  readonly fill?: ColorRole;
  /** A multiple of the renderer's normal line width. The default is 1. */
  readonly strokeWidth?: number;
  readonly isDashed?: boolean;
  readonly opacity?: number;
}

export interface PathShape extends PathStyle {
  readonly kind: "path";
  /** SVG path data. */
  readonly path: string;
  /** The vertical bounds of `path`, without its stroke. */
  readonly minY: number;
  readonly maxY: number;
}

export interface TextStyle {
  readonly fontSize: number;
  readonly color: ColorRole;
  readonly anchor: "start" | "middle" | "end";
  readonly isBold?: boolean;
}

export interface TextShape extends TextStyle {
  readonly kind: "text";
  readonly text: string;
  readonly x: number;
  /** The baseline. */
  readonly y: number;
}

/** A list of shapes is drawn in order. */
export type Shape = HatchShape | PathShape | TextShape;

const COORDINATE_DECIMALS = 2;
/** Half the height of a capital letter, as a fraction of the font size. */
export const BASELINE_OFFSET = 0.33;

export function createLine(points: readonly Point[], style: PathStyle): PathShape {
  const coordinates = points.map((point) =>
    point.map((value) => roundNumber(value, COORDINATE_DECIMALS)).join(" "),
  );
  const ys = points.map(([, y]) => y);
  return createPath(`M${coordinates.join("L")}`, ys, style);
}

export function createPolygon(points: readonly Point[], style: PathStyle): PathShape {
  const line = createLine(points, style);
  return { ...line, path: `${line.path}Z` };
}

// prettier-ignore
export function createRectangle({ x, y, width, height }: Box, style: PathStyle): PathShape {
  return createPolygon([[x, y], [x + width, y], [x + width, y + height], [x, y + height]], style);
}

/** A rectangle whose shorter sides are semicircles. */
export function createPill({ x, y, width, height }: Box, style: PathStyle): PathShape {
  const radius = Math.min(width, height) / 2;
  const arc = `a${radius} ${radius} 0 0 1`;
  const path =
    `M${x + radius} ${y}H${x + width - radius}${arc} ${radius} ${radius}` +
    `V${y + height - radius}${arc} ${-radius} ${radius}` +
    `H${x + radius}${arc} ${-radius} ${-radius}` +
    `V${y + radius}${arc} ${radius} ${-radius}Z`;
  return createPath(path, [y, y + height], style);
}

export function createHorizontalLine(
  start: Point,
  length: number,
  style: PathStyle = {},
): PathShape {
  return createLine([start, [start[0] + length, start[1]]], style);
}

export function createVerticalLine(start: Point, length: number, style: PathStyle): PathShape {
  return createLine([start, [start[0], start[1] + length]], style);
}

/** One shape that draws all of `paths` in `style`. */
export function mergePaths(paths: readonly PathShape[], style: PathStyle): PathShape {
  const ys = paths.flatMap(({ minY, maxY }) => [minY, maxY]);
  return createPath(paths.map(({ path }) => path).join(""), ys, style);
}

/** One line of `text` that is vertically centred on `y`. */
export function createText(text: string, [x, y]: Point, style: TextStyle): TextShape {
  return { kind: "text", text, x, y: y + style.fontSize * BASELINE_OFFSET, ...style };
}

function createPath(path: string, ys: readonly number[], style: PathStyle): PathShape {
  return { kind: "path", path, minY: Math.min(...ys), maxY: Math.max(...ys), ...style };
}
