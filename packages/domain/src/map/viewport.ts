import type { GridPosition } from "../coordinates";
import { clampNumber } from "../numbers";
import type { Box } from "../strip-log";

const MIN_METRES_PER_PIXEL = 0.01;
const MAX_METRES_PER_PIXEL = 5000;
/** Fitting a single position shows its surroundings, not the ground at its feet. */
const SINGLE_POSITION_METRES_PER_PIXEL = 0.25;

export type Point = Pick<Box, "x" | "y">;
export type MapSize = Pick<Box, "width" | "height">;

export interface Viewport extends MapSize {
  readonly center: GridPosition;
  readonly metresPerPixel: number;
}

export function convertToScreen({ easting, northing }: GridPosition, viewport: Viewport): Point {
  const { center, metresPerPixel, width, height } = viewport;
  return {
    x: width / 2 + (easting - center.easting) / metresPerPixel,
    y: height / 2 - (northing - center.northing) / metresPerPixel,
  };
}

export function convertFromScreen({ x, y }: Point, viewport: Viewport): GridPosition {
  const { center, metresPerPixel, width, height } = viewport;
  return {
    easting: center.easting + (x - width / 2) * metresPerPixel,
    northing: center.northing - (y - height / 2) * metresPerPixel,
  };
}

/** The closest view that has all of `positions`, which must not be empty, within `contentBox`. */
export function fitViewport(
  positions: readonly GridPosition[],
  size: MapSize,
  contentBox: Box,
): Viewport {
  const eastings = measureExtent(positions.map(({ easting }) => easting));
  const northings = measureExtent(positions.map(({ northing }) => northing));
  const metresPerPixel = clampScale(
    Math.max(eastings.span / contentBox.width, northings.span / contentBox.height) ||
      SINGLE_POSITION_METRES_PER_PIXEL,
  );
  const center = { easting: eastings.middle, northing: northings.middle };
  return panViewport(
    { ...size, center, metresPerPixel },
    {
      x: contentBox.x + (contentBox.width - size.width) / 2,
      y: contentBox.y + (contentBox.height - size.height) / 2,
    },
  );
}

/** Moves the content by `offset` pixels. */
export function panViewport(viewport: Viewport, offset: Point): Viewport {
  const centerPoint = { x: viewport.width / 2 - offset.x, y: viewport.height / 2 - offset.y };
  return { ...viewport, center: convertFromScreen(centerPoint, viewport) };
}

/** Magnifies by `factor`. The content under `focus`, by default the centre, does not move. */
export function zoomViewport(viewport: Viewport, factor: number, focus?: Point): Viewport {
  const zoomed = { ...viewport, metresPerPixel: clampScale(viewport.metresPerPixel / factor) };
  if (!focus) return zoomed;
  const movedFocus = convertToScreen(convertFromScreen(focus, viewport), zoomed);
  return panViewport(zoomed, { x: focus.x - movedFocus.x, y: focus.y - movedFocus.y });
}

export function containsPoint(box: Box, { x, y }: Point): boolean {
  return x >= box.x && x <= box.x + box.width && y >= box.y && y <= box.y + box.height;
}

function measureExtent(values: readonly number[]): { middle: number; span: number } {
  const min = values.reduce((left, right) => Math.min(left, right));
  const max = values.reduce((left, right) => Math.max(left, right));
  return { middle: (min + max) / 2, span: max - min };
}

function clampScale(metresPerPixel: number): number {
  return clampNumber(metresPerPixel, MIN_METRES_PER_PIXEL, MAX_METRES_PER_PIXEL);
}
