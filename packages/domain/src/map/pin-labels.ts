import { type Box, estimateTextWidth } from "../strip-log";
import { type MapMarker, MARKER_RADIUS } from "./markers";
import { containsPoint, type MapSize, type Point } from "./viewport";

export const PIN_LABEL_FONT_SIZE = 14;

const LABEL_HEIGHT = 16;
const LABEL_PADDING = 3;
const LABEL_OFFSET = MARKER_RADIUS + 1;

export interface PinLabel extends Box {
  readonly pinId: string;
  readonly text: string;
}

/**
 * Labels single pins in the order of `markers`. A label lies within `size` and is clear of markers,
 * other labels and `obstacles`. A pin with no such space gets none.
 */
export function layOutPinLabels(
  markers: readonly MapMarker[],
  size: MapSize,
  obstacles: readonly Box[],
): PinLabel[] {
  const occupiedBoxes = [...obstacles, ...markers.map(getMarkerBox)];
  return markers.flatMap((marker) => {
    if (marker.pins.length > 1) return [];
    const [{ id, locId }] = marker.pins;
    const box = listCandidateBoxes(marker, locId).find(
      (candidate) =>
        isWithinSize(candidate, size) &&
        !occupiedBoxes.some((other) => areBoxesOverlapping(candidate, other)),
    );
    if (!box) return [];
    occupiedBoxes.push(box);
    return [{ ...box, pinId: id, text: locId }];
  });
}

export function areBoxesOverlapping(left: Box, right: Box): boolean {
  return (
    left.x < right.x + right.width &&
    right.x < left.x + left.width &&
    left.y < right.y + right.height &&
    right.y < left.y + left.height
  );
}

export function getMarkerBox({ x, y }: Point): Box {
  return {
    x: x - MARKER_RADIUS,
    y: y - MARKER_RADIUS,
    width: 2 * MARKER_RADIUS,
    height: 2 * MARKER_RADIUS,
  };
}

export function isWithinSize(box: Box, { width, height }: MapSize): boolean {
  return containsPoint({ x: 0, y: 0, width: width - box.width, height: height - box.height }, box);
}

/** Right, left, above and below, then the four corners. */
function listCandidateBoxes({ x, y }: Point, text: string): Box[] {
  const width = estimateTextWidth(text, PIN_LABEL_FONT_SIZE) + 2 * LABEL_PADDING;
  const [left, center, right] = [x - LABEL_OFFSET - width, x - width / 2, x + LABEL_OFFSET];
  const [above, middle, below] = [
    y - LABEL_OFFSET - LABEL_HEIGHT,
    y - LABEL_HEIGHT / 2,
    y + LABEL_OFFSET,
  ];
  return [
    { x: right, y: middle },
    { x: left, y: middle },
    { x: center, y: above },
    { x: center, y: below },
    { x, y: above },
    { x, y: below },
    { x: x - width, y: above },
    { x: x - width, y: below },
  ].map((origin) => ({ ...origin, width, height: LABEL_HEIGHT }));
}
