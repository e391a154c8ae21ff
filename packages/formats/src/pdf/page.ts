import type { PathStyle, Shape, TextStyle } from "@rockhead/domain/strip-log";

/** A drawn signature's `path`, scaled by `scale` with its origin at `x` and `y`. */
export interface SignatureShape {
  readonly kind: "signature";
  readonly path: string;
  readonly x: number;
  readonly y: number;
  readonly scale: number;
}

export type PageShape = Shape | SignatureShape;

/** A4 portrait, in points. */
export const PAGE_WIDTH = 595.28;
export const PAGE_HEIGHT = 841.89;
export const MARGIN = 28;
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN;
export const CELL_PADDING = 4;

export const FRAME_LINE: PathStyle = { stroke: "ink" };
export const BODY_TEXT: TextStyle = { fontSize: 8.5, color: "ink", anchor: "start" };
export const CAPTION_TEXT: TextStyle = { fontSize: 6.5, color: "muted", anchor: "start" };
