import type { Location } from "@rockhead/api-client";

/** The fields that are always stored, replaced and merged together. */
export type LocationPosition = Pick<
  Location,
  "lat" | "lon" | "easting" | "northing" | "gpsAccuracyM" | "positionSource"
>;

export const BLANK_POSITION: LocationPosition = {
  lat: null,
  lon: null,
  easting: null,
  northing: null,
  gpsAccuracyM: null,
  positionSource: null,
};

export function getPosition(location: LocationPosition): LocationPosition {
  const { lat, lon, easting, northing, gpsAccuracyM, positionSource } = location;
  return { lat, lon, easting, northing, gpsAccuracyM, positionSource };
}

export function hasCoordinates({ lat, lon, easting, northing }: LocationPosition): boolean {
  return (lat ?? lon ?? easting ?? northing) !== null;
}
