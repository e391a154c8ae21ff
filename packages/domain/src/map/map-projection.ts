import type { Project } from "@rockhead/api-client";

import {
  convertToGeographic,
  convertToGrid,
  type Coordinates,
  type GeographicPosition,
  getGeographicPosition,
  getGridPosition,
  type GridPosition,
} from "../coordinates";
import {
  convertMercatorToPlane,
  convertToMercator,
  createGeoreference,
  type Georeference,
} from "./georeference";

const NORTH_PROBE_DEGREES = 0.001;

/** How coordinates become positions on the map's plane. A local grid has no `georeference`. */
export type MapProjection =
  | {
      readonly kind: "grid";
      readonly epsgCode: number | null;
      readonly georeference: Georeference | null;
    }
  | { readonly kind: "geographic"; readonly georeference: Georeference };

/**
 * Uses the project's kind of coordinates, or the other kind if `locations` have only that.
 * Returns null if no location has a position.
 */
export function createMapProjection(
  { crs, epsgCode }: Pick<Project, "crs" | "epsgCode">,
  locations: readonly Coordinates[],
): MapProjection | null {
  return crs === "local"
    ? (createGridProjection(locations, epsgCode) ?? createGeographicProjection(locations))
    : (createGeographicProjection(locations) ?? createGridProjection(locations, epsgCode));
}

export function projectCoordinates(
  coordinates: Coordinates,
  projection: MapProjection,
): GridPosition | null {
  const gridPosition = projection.kind === "grid" && getGridPosition(coordinates);
  if (gridPosition) return gridPosition;
  const position = getGeographicPosition(coordinates);
  return position && projectGeographicPosition(position, projection);
}

export function projectGeographicPosition(
  position: GeographicPosition,
  projection: MapProjection,
): GridPosition | null {
  if (projection.kind === "grid") return convertToGrid(position, projection.epsgCode);
  const { georeference } = projection;
  const { x, y } = convertToMercator(position);
  // The nearest copy of the world keeps a site on the antimeridian in one piece.
  const worldOffset = Math.round(x - georeference.mercatorAnchor.x);
  return convertMercatorToPlane({ x: x - worldOffset, y }, georeference);
}

function createGeographicProjection(locations: readonly Coordinates[]): MapProjection | null {
  const location = locations.find(getGeographicPosition);
  const anchor = location && getGeographicPosition(location);
  return anchor ? { kind: "geographic", georeference: createGeoreference(anchor) } : null;
}

function createGridProjection(
  locations: readonly Coordinates[],
  epsgCode: number | null,
): MapProjection | null {
  if (!locations.some(getGridPosition)) return null;
  for (const location of locations) {
    const planeAnchor = getGridPosition(location);
    const georeference = planeAnchor && createGridGeoreference(planeAnchor, epsgCode);
    if (georeference) return { kind: "grid", epsgCode, georeference };
  }
  return { kind: "grid", epsgCode, georeference: null };
}

function createGridGeoreference(
  planeAnchor: GridPosition,
  epsgCode: number | null,
): Georeference | null {
  const anchor = convertToGeographic(planeAnchor, epsgCode);
  const probe =
    anchor && convertToGrid({ ...anchor, lat: anchor.lat + NORTH_PROBE_DEGREES }, epsgCode);
  if (!anchor || !probe) return null;
  const rotation = Math.atan2(
    probe.easting - planeAnchor.easting,
    probe.northing - planeAnchor.northing,
  );
  return createGeoreference(anchor, planeAnchor, rotation);
}
