import type { VerticalExtent } from "./labels";
import type { StripLogLayout, StripLogTarget } from "./screen-layout";
import type { Shape } from "./shapes";

/** A horizontal slice of a layout. Its shapes and targets keep the layout's coordinates. */
export interface StripLogTile extends VerticalExtent {
  /** Every shape that is at least partly inside the tile. */
  readonly shapes: readonly Shape[];
  /** The targets that start inside the tile, in order of `y`. */
  readonly targets: readonly StripLogTarget[];
}

const HEADING_TILE_HEIGHT = 22;
const TILE_HEIGHT = 540;
/** The furthest that a stroke extends beyond its path. */
const STROKE_MARGIN = 2;
/** The fraction of the font size that is above the baseline. */
const ASCENT = 0.75;

/**
 * Android rasterizes each SVG into one bitmap, so a deep log is drawn as a list of tiles.
 * The first tile holds only the column headings.
 */
export function splitIntoTiles(layout: StripLogLayout): StripLogTile[] {
  const bodyTileCount = Math.ceil((layout.height - HEADING_TILE_HEIGHT) / TILE_HEIGHT);
  const bodyExtents = Array.from({ length: bodyTileCount }, (_, index) => {
    const y = HEADING_TILE_HEIGHT + index * TILE_HEIGHT;
    return { y, height: Math.min(TILE_HEIGHT, layout.height - y) };
  });
  const sortedTargets = [...layout.targets].sort((left, right) => left.box.y - right.box.y);

  return [{ y: 0, height: HEADING_TILE_HEIGHT }, ...bodyExtents].map(({ y, height }) => ({
    y,
    height,
    shapes: layout.shapes.filter((shape) => {
      const [minY, maxY] = getVerticalBounds(shape);
      return minY - STROKE_MARGIN < y + height && maxY + STROKE_MARGIN > y;
    }),
    targets: sortedTargets.filter(({ box }) => {
      const startY = Math.max(box.y, HEADING_TILE_HEIGHT);
      return startY >= y && startY < y + height;
    }),
  }));
}

function getVerticalBounds(shape: Shape): readonly [minY: number, maxY: number] {
  switch (shape.kind) {
    case "hatch":
      return [shape.y, shape.y + shape.height];
    case "path":
      return [shape.minY, shape.maxY];
    case "text":
      return [shape.y - shape.fontSize * ASCENT, shape.y + shape.fontSize * (1 - ASCENT)];
  }
}
