import type { Location, Project } from "@rockhead/api-client";
import { convertToGeographic, convertToGrid, findNationalGrid } from "@rockhead/domain/coordinates";
import { roundNumber } from "@rockhead/domain/numbers";

import type { ImportedLocation } from "./imported-location";

interface PositionPlan {
  readonly fields: Partial<Location>;
  readonly flagMessage?: string;
}

/** Differences up to these come from the rounding in an export, not from a move. */
const TOLERANCES = [
  ["easting", 0.0051],
  ["northing", 0.0051],
  ["lat", 5e-8],
  ["lon", 5e-8],
] as const;

/** The position and ground level that `location` gets from `imported`. */
export function planPosition(
  project: Project,
  location: Location,
  imported: ImportedLocation,
): PositionPlan {
  const statedAxes = TOLERANCES.filter(([axis]) => imported[axis] !== undefined);
  const isMoved = statedAxes.some(
    ([axis, tolerance]) =>
      Math.abs((imported[axis] ?? 0) - (location[axis] ?? Infinity)) > tolerance,
  );
  const isMeasured = location.positionSource !== null && location.positionSource !== "planned";
  if (isMeasured && imported.positionSource === "planned") {
    const keptLevel = location.groundLevel ?? imported.groundLevel ?? null;
    const isIgnored = isMoved || (imported.groundLevel ?? keptLevel) !== keptLevel;
    return {
      fields: { groundLevel: keptLevel },
      flagMessage: isIgnored
        ? `Its ${isMoved ? "position" : "level"} was fixed on site, so the planned one is not used.`
        : undefined,
    };
  }

  const groundLevel = imported.groundLevel ?? location.groundLevel;
  const { positionSource } = imported;
  if (isMoved) {
    const { fields, flagMessage } = planMove(project, location, imported);
    return { fields: { ...fields, groundLevel, positionSource }, flagMessage };
  }
  const isConfirmed = statedAxes.length > 0 && !isMeasured;
  return { fields: isConfirmed ? { groundLevel, positionSource } : { groundLevel } };
}

/** Derives whichever of the grid and the geographic coordinates the file lacks. */
function planMove(project: Project, location: Location, imported: ImportedLocation): PositionPlan {
  const { easting, northing, lat, lon } = imported;
  const epsgCode = imported.epsgCode ?? project.epsgCode;
  const hasGrid = easting !== undefined && northing !== undefined;
  const hasGeographic = lat !== undefined && lon !== undefined;
  const derivedGeographic = hasGrid ? convertToGeographic({ easting, northing }, epsgCode) : null;
  const derivedGrid = hasGeographic ? convertToGrid({ lat, lon }, project.epsgCode) : null;
  return {
    fields: {
      easting: easting ?? (derivedGrid ? roundNumber(derivedGrid.easting, 2) : location.easting),
      northing:
        northing ?? (derivedGrid ? roundNumber(derivedGrid.northing, 2) : location.northing),
      lat: lat ?? derivedGeographic?.lat ?? location.lat,
      lon: lon ?? derivedGeographic?.lon ?? location.lon,
      gpsAccuracyM: imported.gpsAccuracyM ?? null,
    },
    flagMessage: describeProblem(project, imported, Boolean(derivedGeographic ?? derivedGrid)),
  };
}

function describeProblem(
  project: Project,
  { easting, northing, lat, lon, epsgCode }: ImportedLocation,
  isConverted: boolean,
): string | undefined {
  if ([easting, northing, lat, lon].filter((value) => value !== undefined).length % 2 === 1) {
    return "The file gives only one of its two coordinates.";
  }
  const projectGrid = findNationalGrid(project.epsgCode);
  const fileGrid = findNationalGrid(epsgCode ?? null) ?? projectGrid;
  if (projectGrid && fileGrid && fileGrid !== projectGrid) {
    return `Its coordinates are on ${fileGrid.name}, but the project uses ${projectGrid.name}.`;
  }
  if (fileGrid && !isConverted) {
    return `Its position is outside ${fileGrid.name}. Check the grid and the column order.`;
  }
  if (project.crs === "latlong" && !isConverted && lat === undefined) {
    return "It has an easting and northing, but the project uses latitude and longitude.";
  }
  return undefined;
}
