import type { Project } from "@rockhead/api-client";
import {
  convertToGeographic,
  convertToGrid,
  findNationalGrid,
  getGeographicPosition,
  getGridPosition,
  type GpsAverage,
} from "@rockhead/domain/coordinates";
import { hasCoordinates, type LocationPosition } from "@rockhead/domain/locations";
import { formatNumber } from "@rockhead/domain/numbers";

import type { FieldErrors, FormEdits, FormFields } from "./form-types";
import { type CoordinateKey, NUMBER_FIELDS } from "./number-fields";

type CoordinateSystem = Pick<Project, "crs" | "epsgCode">;

const GRID_KEYS = ["easting", "northing"] as const;
const GEOGRAPHIC_KEYS = ["lat", "lon"] as const;
export const COORDINATE_KEYS = [...GRID_KEYS, ...GEOGRAPHIC_KEYS];

const GRID_DECIMALS = 2;

/** A site's own grid has no known relation to latitude and longitude. */
export function usesLocalGrid({ crs, epsgCode }: CoordinateSystem): boolean {
  return crs === "local" && !findNationalGrid(epsgCode);
}

/** With a national grid, one pair is entered and the other derived. Without, they are independent. */
export function listEnteredCoordinateKeys(
  { crs, epsgCode }: CoordinateSystem,
  storedPosition: LocationPosition | null,
): readonly CoordinateKey[] {
  if (findNationalGrid(epsgCode)) return crs === "local" ? GRID_KEYS : GEOGRAPHIC_KEYS;
  const hasGridPair = crs === "local" || (storedPosition && getGridPosition(storedPosition));
  return hasGridPair ? COORDINATE_KEYS : GEOGRAPHIC_KEYS;
}

/** A typed coordinate is no longer the GPS result, nor from the survey unless the user says so. */
export function createCoordinateEdits(
  key: CoordinateKey,
  text: string,
  { positionSource }: FormEdits,
  system: CoordinateSystem,
): FormEdits {
  const keepsGpsResult = usesLocalGrid(system) && (key === "easting" || key === "northing");
  return {
    [key]: text,
    positionSource: positionSource && positionSource !== "gps" ? positionSource : "manual",
    ...(!keepsGpsResult && { gpsAccuracyM: null }),
  };
}

/** Returns null if `average` is outside the area of the project's national grid. */
export function createGpsEdits(
  average: GpsAverage,
  fields: FormFields,
  system: CoordinateSystem,
): FormEdits | null {
  const provenance = { positionSource: "gps", gpsAccuracyM: average.accuracyM } as const;
  const geographicEdits = {
    ...provenance,
    lat: formatNumber(average.lat),
    lon: formatNumber(average.lon),
  };
  if (system.crs === "latlong") return geographicEdits;
  if (usesLocalGrid(system)) {
    // Local coordinates stay as they are, and so does their source.
    return fields.easting === ""
      ? geographicEdits
      : { ...geographicEdits, positionSource: fields.positionSource };
  }
  const gridPosition = convertToGrid(average, system.epsgCode);
  if (!gridPosition) return null;
  return {
    ...provenance,
    easting: formatNumber(gridPosition.easting, GRID_DECIMALS),
    northing: formatNumber(gridPosition.northing, GRID_DECIMALS),
  };
}

export function wouldGpsReplaceSurvey(fields: FormFields, system: CoordinateSystem): boolean {
  const replacedKeys = usesLocalGrid(system) ? GEOGRAPHIC_KEYS : COORDINATE_KEYS;
  return fields.positionSource === "survey" && replacedKeys.some((key) => fields[key] !== "");
}

/** Reports the blank half of each coordinate pair whose other half is filled. */
export function findIncompletePairs(fields: FormFields): FieldErrors {
  const errors: FieldErrors = {};
  for (const keys of [GRID_KEYS, GEOGRAPHIC_KEYS]) {
    const [blankKey, otherBlankKey] = keys.filter((key) => fields[key].trim() === "");
    if (blankKey && !otherBlankKey) {
      errors[blankKey] = `Enter the ${NUMBER_FIELDS[blankKey].label.toLowerCase()} too.`;
    }
  }
  return errors;
}

/** The fields of `position` that follow from its entered coordinates. */
export function derivePositionFields(
  position: LocationPosition,
  system: CoordinateSystem,
): Partial<LocationPosition> {
  const derivedPair = deriveCoordinatePair(position, system);
  if (hasCoordinates({ ...position, ...derivedPair })) return derivedPair;
  return { ...derivedPair, positionSource: null, gpsAccuracyM: null };
}

function deriveCoordinatePair(
  position: LocationPosition,
  { crs, epsgCode }: CoordinateSystem,
): Partial<LocationPosition> {
  if (!findNationalGrid(epsgCode)) return {};
  if (crs === "local") {
    const entered = getGridPosition(position);
    return (entered && convertToGeographic(entered, epsgCode)) ?? { lat: null, lon: null };
  }
  const entered = getGeographicPosition(position);
  return (entered && convertToGrid(entered, epsgCode)) ?? { easting: null, northing: null };
}
