import type { Location } from "@rockhead/api-client";

import { groupBy } from "../collections";
import type { GridPosition } from "../coordinates";
import { containsPoint, convertToScreen, type Point, type Viewport } from "./viewport";

export const MARKER_RADIUS = 10;

const MAX_UNCLUSTERED_PIN_COUNT = 120;
const MAX_CLUSTER_CELL_COUNT = 48;
const CULLING_MARGIN = 32;
const MAX_TAP_DISTANCE = 32;

export interface MapPin extends Pick<Location, "id" | "locId" | "status"> {
  readonly position: GridPosition;
}

/** One pin, or a cluster of several, in screen pixels. */
export interface MapMarker extends Point {
  readonly pins: readonly [MapPin, ...MapPin[]];
}

type PinGroup = [MapPin, ...MapPin[]];

/** Markers for the visible `pins`. They never overlap, and their number is bounded. */
export function layOutMarkers(pins: readonly MapPin[], viewport: Viewport): MapMarker[] {
  const visibleBox = {
    x: -CULLING_MARGIN,
    y: -CULLING_MARGIN,
    width: viewport.width + 2 * CULLING_MARGIN,
    height: viewport.height + 2 * CULLING_MARGIN,
  };
  const visiblePins = pins.filter((pin) =>
    containsPoint(visibleBox, convertToScreen(pin.position, viewport)),
  );
  const groups =
    visiblePins.length > MAX_UNCLUSTERED_PIN_COUNT
      ? groupByCell(visiblePins, viewport)
      : visiblePins.map((pin): PinGroup => [pin]);
  return mergeOverlappingMarkers(groups.map((group) => createMarker(group, viewport)));
}

export function createMarker(pins: MapMarker["pins"], viewport: Viewport): MapMarker {
  const centroid = {
    easting: pins.reduce((sum, { position }) => sum + position.easting, 0) / pins.length,
    northing: pins.reduce((sum, { position }) => sum + position.northing, 0) / pins.length,
  };
  return { ...convertToScreen(centroid, viewport), pins };
}

/** The marker nearest to `point`, if one is within reach of a gloved finger. */
export function findTappedMarker(
  markers: readonly MapMarker[],
  point: Point,
): MapMarker | undefined {
  return markers
    .filter((marker) => measureDistance(marker, point) <= MAX_TAP_DISTANCE)
    .sort((left, right) => measureDistance(left, point) - measureDistance(right, point))[0];
}

/** Cells are fixed to the ground and sized in steps, so that clusters are stable during a gesture. */
function groupByCell(
  pins: readonly MapPin[],
  { width, height, metresPerPixel }: Viewport,
): PinGroup[] {
  const minCellSizeM = Math.sqrt((width * height) / MAX_CLUSTER_CELL_COUNT) * metresPerPixel;
  const cellSizeM = 2 ** Math.ceil(Math.log2(minCellSizeM));
  const groupsByCell = groupBy(pins, ({ position: { easting, northing } }) => {
    // Unique among visible cells, since the view has fewer columns of cells than of pixels.
    return Math.floor(northing / cellSizeM) * Math.ceil(width) + Math.floor(easting / cellSizeM);
  });
  return [...groupsByCell.values()];
}

function mergeOverlappingMarkers(markers: readonly MapMarker[]): MapMarker[] {
  const mergedMarkers: (Point & { pins: PinGroup })[] = [];
  for (const marker of markers) {
    const neighbor = mergedMarkers.find(
      (other) => measureDistance(other, marker) < 2 * MARKER_RADIUS,
    );
    if (neighbor) neighbor.pins = [...neighbor.pins, ...marker.pins];
    else mergedMarkers.push({ ...marker, pins: [...marker.pins] });
  }
  return mergedMarkers;
}

function measureDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}
