import {
  type GeographicPosition,
  type GridPosition,
  MEAN_EARTH_RADIUS_M,
  RADIANS_PER_DEGREE,
} from "../coordinates";
import { clampNumber } from "../numbers";
import type { Point } from "./viewport";

const MAX_MERCATOR_LATITUDE = 89;

/**
 * Relates the map's plane, in metres, to Web Mercator, in which the world is a unit square. It is
 * exact at the anchor, and close enough around it for a coastline.
 */
export interface Georeference {
  readonly mercatorAnchor: Point;
  readonly planeAnchor: GridPosition;
  readonly metresPerUnit: number;
  /** The angle of true north, in radians clockwise from the plane's north. */
  readonly rotation: number;
}

export function createGeoreference(
  anchor: GeographicPosition,
  planeAnchor: GridPosition = { easting: 0, northing: 0 },
  rotation = 0,
): Georeference {
  return {
    mercatorAnchor: convertToMercator(anchor),
    planeAnchor,
    metresPerUnit: calculateParallelLengthM(anchor.lat),
    rotation,
  };
}

export function convertToMercator({ lat, lon }: GeographicPosition): Point {
  const northOffset = Math.asinh(Math.tan(clampLatitude(lat) * RADIANS_PER_DEGREE));
  return { x: 0.5 + lon / 360, y: 0.5 - northOffset / (2 * Math.PI) };
}

export function convertFromMercator({ x, y }: Point): GeographicPosition {
  const lat = Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE;
  return { lat, lon: (x - 0.5) * 360 };
}

export function convertMercatorToPlane(point: Point, georeference: Georeference): GridPosition {
  const { mercatorAnchor, planeAnchor, metresPerUnit, rotation } = georeference;
  const { x, y } = rotatePoint(
    { x: point.x - mercatorAnchor.x, y: point.y - mercatorAnchor.y },
    rotation,
  );
  return {
    easting: planeAnchor.easting + x * metresPerUnit,
    northing: planeAnchor.northing - y * metresPerUnit,
  };
}

export function convertPlaneToMercator(position: GridPosition, georeference: Georeference): Point {
  const { mercatorAnchor, planeAnchor, metresPerUnit, rotation } = georeference;
  const offset = {
    x: position.easting - planeAnchor.easting,
    y: planeAnchor.northing - position.northing,
  };
  const { x, y } = rotatePoint(offset, -rotation);
  return { x: mercatorAnchor.x + x / metresPerUnit, y: mercatorAnchor.y + y / metresPerUnit };
}

/** Ground metres per plane metre at `position`. Mercator stretches away from the anchor's latitude. */
export function calculateScaleFactor(position: GridPosition, georeference: Georeference): number {
  const { lat } = convertFromMercator(convertPlaneToMercator(position, georeference));
  return calculateParallelLengthM(lat) / georeference.metresPerUnit;
}

function calculateParallelLengthM(lat: number): number {
  return 2 * Math.PI * MEAN_EARTH_RADIUS_M * Math.cos(clampLatitude(lat) * RADIANS_PER_DEGREE);
}

function clampLatitude(lat: number): number {
  return clampNumber(lat, -MAX_MERCATOR_LATITUDE, MAX_MERCATOR_LATITUDE);
}

/** Clockwise, since `y` grows downwards. */
function rotatePoint({ x, y }: Point, radians: number): Point {
  const cosine = Math.cos(radians);
  const sine = Math.sin(radians);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}
