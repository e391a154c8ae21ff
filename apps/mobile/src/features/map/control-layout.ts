/** The areas of the map that `MapControls`, `LocatorInset` and `MapScale` cover, margins included. */
import type { MapSize } from "@rockhead/domain/map";
import type { Box } from "@rockhead/domain/strip-log";

export const INSET_SIZE = 64;

const EDGE_MARGIN = 8;
const BOTTOM_ROW_HEIGHT = 60;
const CONTROLS_WIDTH = 212;
const SCALE_WIDTH = 150;
const CONTENT_PADDING = 32;

export function listControlBoxes({ width, height }: MapSize): Box[] {
  const insetExtent = INSET_SIZE + EDGE_MARGIN;
  const bottomRow = { y: height - BOTTOM_ROW_HEIGHT, height: BOTTOM_ROW_HEIGHT };
  return [
    { x: width - insetExtent, y: 0, width: insetExtent, height: insetExtent },
    { ...bottomRow, x: width - CONTROLS_WIDTH, width: CONTROLS_WIDTH },
    { ...bottomRow, x: 0, width: SCALE_WIDTH },
  ];
}

/** Where pins are clear of every control. */
export function getContentBox({ width, height }: MapSize): Box {
  const top = INSET_SIZE + 3 * EDGE_MARGIN;
  const bottom = BOTTOM_ROW_HEIGHT + 2 * EDGE_MARGIN;
  return {
    x: CONTENT_PADDING,
    y: top,
    width: Math.max(CONTENT_PADDING, width - 2 * CONTENT_PADDING),
    height: Math.max(CONTENT_PADDING, height - top - bottom),
  };
}
