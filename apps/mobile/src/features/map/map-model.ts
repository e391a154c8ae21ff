import type { Project } from "@rockhead/api-client";
import type { LocationOutline } from "@rockhead/client-core/locations";
import {
  createMapProjection,
  type MapPin,
  type MapProjection,
  projectCoordinates,
} from "@rockhead/domain/map";

export interface MapModel {
  readonly projection: MapProjection;
  /** Never empty. */
  readonly pins: readonly MapPin[];
}

/** Returns null if no location has a position. */
export function buildMapModel(
  project: Pick<Project, "crs" | "epsgCode">,
  locations: readonly LocationOutline[],
): MapModel | null {
  const projection = createMapProjection(project, locations);
  if (!projection) return null;
  const pins: MapPin[] = [];
  for (const location of locations) {
    const { id, locId, status } = location;
    const position = projectCoordinates(location, projection);
    if (position) pins.push({ id, locId, status, position });
  }
  return { projection, pins };
}
