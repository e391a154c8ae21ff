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

/** The coordinates of a location, any of which may be blank. */
export type Coordinates = Readonly<
  Record<keyof GeographicPosition | keyof GridPosition, number | null>
>;

export const MEAN_EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;

export function getGeographicPosition({ lat, lon }: Coordinates): GeographicPosition | null {
  return lat === null || lon === null ? null : { lat, lon };
}

export function getGridPosition({ easting, northing }: Coordinates): GridPosition | null {
  return easting === null || northing === null ? null : { easting, northing };
}

/** The great-circle distance by the haversine formula, within 0.6% of that on the ellipsoid. */
export function calculateDistanceM(from: GeographicPosition, to: GeographicPosition): number {
  const latitudeTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const longitudeTerm = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  const cosineProduct =
    Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = Math.min(1, latitudeTerm + cosineProduct * longitudeTerm);
  return 2 * MEAN_EARTH_RADIUS_M * Math.asin(Math.sqrt(haversine));
}

export function calculateGridDistanceM(from: GridPosition, to: GridPosition): number {
  return Math.hypot(to.easting - from.easting, to.northing - from.northing);
}

/** Prefers grid coordinates. Returns null if `left` and `right` share no kind of coordinates. */
export function calculateSeparationM(left: Coordinates, right: Coordinates): number | null {
  const [leftGrid, rightGrid] = [left, right].map(getGridPosition);
  if (leftGrid && rightGrid) return calculateGridDistanceM(leftGrid, rightGrid);
  const [from, to] = [left, right].map(getGeographicPosition);
  return from && to ? calculateDistanceM(from, to) : null;
}

/** The initial great-circle bearing, in degrees clockwise from true north. */
export function calculateBearing(from: GeographicPosition, to: GeographicPosition): number {
  const fromLatitude = from.lat * RADIANS_PER_DEGREE;
  const toLatitude = to.lat * RADIANS_PER_DEGREE;
  const longitudeOffset = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  const eastComponent = Math.sin(longitudeOffset) * Math.cos(toLatitude);
  const northComponent =
    Math.cos(fromLatitude) * Math.sin(toLatitude) -
    Math.sin(fromLatitude) * Math.cos(toLatitude) * Math.cos(longitudeOffset);
  return (Math.atan2(eastComponent, northComponent) / RADIANS_PER_DEGREE + 360) % 360;
}

/** Wraps `degrees` into the range from -180 to 180. */
export function normalizeLongitude(degrees: number): number {
  return degrees - 360 * Math.round(degrees / 360);
}
