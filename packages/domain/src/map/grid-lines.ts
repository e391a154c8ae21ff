import { type GeographicPosition, normalizeLongitude } from "../coordinates";
import { floorToRoundNumber, formatNumber } from "../numbers";
import {
  convertFromMercator,
  convertMercatorToPlane,
  convertPlaneToMercator,
  convertToMercator,
  type Georeference,
} from "./georeference";
import type { MapProjection } from "./map-projection";
import { convertFromScreen, convertToScreen, type Point, type Viewport } from "./viewport";

const MAX_LINE_SPACING = 190;

export interface GridLine {
  readonly isVertical: boolean;
  /** In pixels from the left edge if `isVertical`, or else from the top edge. */
  readonly offset: number;
  readonly text: string;
}

/** Lines at round values of the coordinates that `projection` uses. */
export function layOutGridLines(viewport: Viewport, projection: MapProjection): GridLine[] {
  return projection.kind === "grid"
    ? layOutMetricGrid(viewport)
    : layOutGraticule(viewport, projection.georeference);
}

function layOutMetricGrid(viewport: Viewport): GridLine[] {
  const min = convertFromScreen({ x: 0, y: viewport.height }, viewport);
  const max = convertFromScreen({ x: viewport.width, y: 0 }, viewport);
  const step = floorToRoundNumber(MAX_LINE_SPACING * viewport.metresPerPixel);
  return [
    ...listMultiples(step, min.easting, max.easting).map((easting) => ({
      isVertical: true,
      offset: convertToScreen({ ...min, easting }, viewport).x,
      text: `${formatNumber(easting)} E`,
    })),
    ...listMultiples(step, min.northing, max.northing).map((northing) => ({
      isVertical: false,
      offset: convertToScreen({ ...min, northing }, viewport).y,
      text: `${formatNumber(northing)} N`,
    })),
  ];
}

function layOutGraticule(viewport: Viewport, georeference: Georeference): GridLine[] {
  const { width, height } = viewport;
  const getPosition = (point: Point): GeographicPosition =>
    convertFromMercator(convertPlaneToMercator(convertFromScreen(point, viewport), georeference));
  const getPoint = (position: GeographicPosition): Point =>
    convertToScreen(convertMercatorToPlane(convertToMercator(position), georeference), viewport);
  const min = getPosition({ x: 0, y: height });
  const max = getPosition({ x: width, y: 0 });
  const lonStep = floorToRoundNumber((MAX_LINE_SPACING * (max.lon - min.lon)) / width);
  const latStep = floorToRoundNumber((MAX_LINE_SPACING * (max.lat - min.lat)) / height);
  return [
    ...listMultiples(lonStep, min.lon, max.lon).map((lon) => ({
      isVertical: true,
      offset: getPoint({ ...min, lon }).x,
      text: formatDegrees(normalizeLongitude(lon), lonStep),
    })),
    ...listMultiples(latStep, min.lat, max.lat).map((lat) => ({
      isVertical: false,
      offset: getPoint({ ...min, lat }).y,
      text: formatDegrees(lat, latStep),
    })),
  ];
}

function formatDegrees(degrees: number, step: number): string {
  const decimals = formatNumber(step).split(".")[1]?.length ?? 0;
  return `${formatNumber(degrees, decimals)}°`;
}

function listMultiples(step: number, min: number, max: number): number[] {
  const firstIndex = Math.ceil(min / step);
  const length = Math.floor(max / step) - firstIndex + 1;
  return Array.from({ length }, (_, index) => (firstIndex + index) * step);
}
