import proj4, { type Converter } from "proj4";

import { findNationalGrid, type NationalGrid } from "./national-grids";
import {
  calculateGridDistanceM,
  normalizeLongitude,
  type GeographicPosition,
  type GridPosition,
} from "./positions";

const MAX_ROUND_TRIP_ERROR_M = 1;

const convertersByEpsgCode = new Map<number, Converter>();

/** Returns null if `epsgCode` names no supported grid or `position` is outside the grid's area. */
export function convertToGrid(
  position: GeographicPosition,
  epsgCode: number | null,
): GridPosition | null {
  const grid = findNationalGrid(epsgCode);
  if (!grid || !isWithinBounds(position, grid)) return null;
  const { x, y } = getConverter(grid).forward({ x: position.lon, y: position.lat });
  return { easting: x, northing: y };
}

/** Returns null if `epsgCode` names no supported grid or `position` is outside the grid's area. */
export function convertToGeographic(
  position: GridPosition,
  epsgCode: number | null,
): GeographicPosition | null {
  const { easting, northing } = position;
  const grid = findNationalGrid(epsgCode);
  if (!grid || !Number.isFinite(easting) || !Number.isFinite(northing)) return null;
  const { x: lon, y: lat } = getConverter(grid).inverse({ x: easting, y: northing });

  // The inverse projection is periodic, so a northing with an extra digit can land within bounds.
  const roundTrip = convertToGrid({ lat, lon }, epsgCode);
  if (!roundTrip) return null;
  const errorM = calculateGridDistanceM(position, roundTrip);
  return errorM <= MAX_ROUND_TRIP_ERROR_M ? { lat, lon } : null;
}

function getConverter(grid: NationalGrid): Converter {
  const converter = convertersByEpsgCode.get(grid.epsgCode) ?? proj4("WGS84", grid.proj4Definition);
  convertersByEpsgCode.set(grid.epsgCode, converter);
  return converter;
}

/** False for NaN, which proj4 can return without throwing. */
function isWithinBounds({ lat, lon }: GeographicPosition, { bounds }: NationalGrid): boolean {
  const longitudeOffset = normalizeLongitude(lon - (bounds.west + bounds.east) / 2);
  return (
    lat >= bounds.south &&
    lat <= bounds.north &&
    Math.abs(longitudeOffset) <= (bounds.east - bounds.west) / 2
  );
}
