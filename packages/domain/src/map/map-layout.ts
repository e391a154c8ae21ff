import { floorToRoundNumber } from "../numbers";
import { type Box, estimateTextWidth } from "../strip-log";
import { calculateScaleFactor } from "./georeference";
import { type GridLine, layOutGridLines } from "./grid-lines";
import type { MapProjection } from "./map-projection";
import { createMarker, layOutMarkers, type MapMarker, type MapPin } from "./markers";
import {
  areBoxesOverlapping,
  getMarkerBox,
  isWithinSize,
  layOutPinLabels,
  type PinLabel,
} from "./pin-labels";
import type { Viewport } from "./viewport";

export const GRID_LABEL_FONT_SIZE = 12;

const GRID_LABEL_HEIGHT = 16;
const GRID_LABEL_MARGIN = 4;
const MAX_SCALE_BAR_WIDTH = 104;
/** Closer than this, the tiles' generalised coastline could show a site on the wrong side of it. */
const MIN_REGIONAL_METRES_PER_PIXEL = 60;

export interface MapLayoutInput {
  readonly viewport: Viewport;
  readonly projection: MapProjection;
  readonly pins: readonly MapPin[];
  readonly selectedId: string | null;
  /** The areas that controls cover. */
  readonly obstacles: readonly Box[];
}

export interface MapLayout {
  /** At regional scale, tiles replace the grid. */
  readonly isRegional: boolean;
  readonly gridLines: readonly GridLine[];
  readonly gridLabels: readonly (Box & { readonly text: string })[];
  readonly markers: readonly MapMarker[];
  /** The first of `markers`. At site scale, the selected pin is never part of a cluster. */
  readonly selectedMarker: MapMarker | undefined;
  readonly pinLabels: readonly PinLabel[];
  readonly scaleBar: { readonly lengthM: number; readonly width: number };
}

export function layOutMap({
  viewport,
  projection,
  pins,
  selectedId,
  obstacles,
}: MapLayoutInput): MapLayout {
  const isRegional =
    projection.georeference !== null && viewport.metresPerPixel >= MIN_REGIONAL_METRES_PER_PIXEL;
  const selectedPin = isRegional ? undefined : pins.find(({ id }) => id === selectedId);
  const selectedMarker = selectedPin && createMarker([selectedPin], viewport);
  const otherMarkers = layOutMarkers(
    pins.filter((pin) => pin !== selectedPin),
    viewport,
  );
  const markers = selectedMarker ? [selectedMarker, ...otherMarkers] : otherMarkers;
  const pinLabels = layOutPinLabels(markers, viewport, obstacles);

  const gridLines = isRegional ? [] : layOutGridLines(viewport, projection);
  const occupiedBoxes = [...obstacles, ...pinLabels, ...markers.map(getMarkerBox)];
  const gridLabels = layOutGridLabels(gridLines, viewport, occupiedBoxes);
  const scaleBar = layOutScaleBar(viewport, projection, isRegional);
  return { isRegional, gridLines, gridLabels, markers, selectedMarker, pinLabels, scaleBar };
}

/** Labels run along the top and left edges, wherever nothing else is drawn. */
function layOutGridLabels(
  lines: readonly GridLine[],
  viewport: Viewport,
  occupiedBoxes: readonly Box[],
): MapLayout["gridLabels"] {
  const labels: MapLayout["gridLabels"][number][] = [];
  for (const { isVertical, offset, text } of lines) {
    const label = {
      x: isVertical ? offset : GRID_LABEL_MARGIN,
      y: isVertical ? GRID_LABEL_MARGIN : offset - GRID_LABEL_HEIGHT,
      width: estimateTextWidth(text, GRID_LABEL_FONT_SIZE),
      height: GRID_LABEL_HEIGHT,
      text,
    };
    const isCovered = [...occupiedBoxes, ...labels].some((box) => areBoxesOverlapping(box, label));
    if (!isCovered && isWithinSize(label, viewport)) labels.push(label);
  }
  return labels;
}

function layOutScaleBar(
  viewport: Viewport,
  { kind, georeference }: MapProjection,
  isRegional: boolean,
): MapLayout["scaleBar"] {
  const isMercator = georeference !== null && (isRegional || kind === "geographic");
  const groundMetresPerPixel =
    viewport.metresPerPixel *
    (isMercator ? calculateScaleFactor(viewport.center, georeference) : 1);
  const lengthM = floorToRoundNumber(MAX_SCALE_BAR_WIDTH * groundMetresPerPixel);
  return { lengthM, width: lengthM / groundMetresPerPixel };
}
