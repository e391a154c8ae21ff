/** WGS 84, in degrees. */
export interface GeographicPosition {
  readonly lat: number;
  readonly lon: number;
}

/** In metres. */
export interface GridPosition {
  readonly easting: number;
  readonly northing: number;
}

const MEAN_EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** The great-circle distance by the haversine formula, within 0.6% of that on the ellipsoid. */
export function calculateDistanceM(from: GeographicPosition, to: GeographicPosition): number {
  const latitudeTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const longitudeTerm = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  const cosineProduct =
    Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = Math.min(1, latitudeTerm + cosineProduct * longitudeTerm);
  return 2 * MEAN_EARTH_RADIUS_M * Math.asin(Math.sqrt(haversine));
}

/** Wraps `degrees` into the range from -180 to 180. */
export function normalizeLongitude(degrees: number): number {
  return degrees - 360 * Math.round(degrees / 360);
}
