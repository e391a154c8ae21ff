import type { LocationStatus, PositionSource } from "@rockhead/api-client";

import { type AgsGroup, type CellsByHeading, getCellsByHeading, type ParsedAgsRow } from "../ags";
import { parseGridCode } from "../ags-mapping/grid-codes";
import type { ImportedLocation, LocationRow } from "../import-plan/imported-location";
import { isNullMarker } from "../import-plan/null-markers";
import { parseAngle } from "../import-plan/parse-angle";
import { POSITION_SOURCE_LABELS } from "../project-data";
import { parseQuantity } from "./parse-cell";

const PROPERTY_BY_HEADING: Readonly<Record<string, keyof ImportedLocation>> = {
  LOCA_ID: "locId",
  LOCA_TYPE: "type",
  LOCA_STAT: "status",
  LOCA_NATE: "easting",
  LOCA_NATN: "northing",
  LOCA_GREF: "epsgCode",
  LOCA_GL: "groundLevel",
  LOCA_FDEP: "finalDepth",
  LOCA_LAT: "lat",
  LOCA_LON: "lon",
  LOCA_PDEP: "plannedDepth",
  LOCA_ACTV: "activityCode",
  LOCA_GACC: "gpsAccuracyM",
};
const POSITION_SOURCES = Object.keys(POSITION_SOURCE_LABELS) as PositionSource[];

/** `hasRecords` tells whether the file holds a log for a location ID. */
export function readLocationRows(
  { columns, rows }: AgsGroup<ParsedAgsRow>,
  hasRecords: (locId: string) => boolean,
): LocationRow[] {
  const unitByHeading = new Map(columns.map(({ heading, unit }) => [heading, unit]));
  return rows.map((row) => {
    const fileCells = getCellsByHeading(columns, row);
    const fields = readFields(fileCells, unitByHeading, hasRecords(fileCells.LOCA_ID ?? ""));
    const cells = Object.entries(fileCells)
      .filter(([, text]) => !isNullMarker(text))
      .map(([heading, text]) => ({ heading, text, property: PROPERTY_BY_HEADING[heading] }));
    // A LOCA_GREF without an EPSG code is valid: it names a local grid.
    const unreadableCells = cells
      .filter(
        ({ property }) => property && property !== "epsgCode" && fields[property] === undefined,
      )
      .map(({ heading, text }) => `${heading}: ${text}`);
    return { lineNumber: row.lineNumber, fields, cells, unreadableCells };
  });
}

function readFields(
  cells: CellsByHeading,
  unitByHeading: ReadonlyMap<string, string>,
  hasRecords: boolean,
): ImportedLocation {
  const readMetres = (heading: string): number | undefined =>
    parseQuantity(cells[heading] ?? "", unitByHeading.get(heading) ?? "", "m");
  const finalDepth = readMetres("LOCA_FDEP");
  const status = inferStatus(cells.LOCA_STAT ?? "", hasRecords, finalDepth);
  const statedSource = POSITION_SOURCES.find(
    (key) => POSITION_SOURCE_LABELS[key] === cells.LOCA_LOCM,
  );
  return {
    locId: cells.LOCA_ID ?? "",
    status,
    positionSource: statedSource ?? (status === "planned" ? "planned" : "survey"),
    type: cells.LOCA_TYPE,
    activityCode: cells.LOCA_ACTV,
    easting: readMetres("LOCA_NATE"),
    northing: readMetres("LOCA_NATN"),
    epsgCode: parseGridCode(cells.LOCA_GREF ?? "") ?? undefined,
    lat: parseAngle(cells.LOCA_LAT ?? "", "lat") ?? undefined,
    lon: parseAngle(cells.LOCA_LON ?? "", "lon") ?? undefined,
    gpsAccuracyM: readMetres("LOCA_GACC"),
    groundLevel: readMetres("LOCA_GL"),
    plannedDepth: readMetres("LOCA_PDEP"),
    finalDepth,
  };
}

/** LOCA_STAT is the status of the data, so it only hints at the status of the hole. */
function inferStatus(code: string, hasRecords: boolean, finalDepth = 0): LocationStatus {
  if (/^(proposed|planned)/i.test(code)) return hasRecords ? "active" : "planned";
  if (finalDepth > 0) return "complete";
  if (!hasRecords) return "planned";
  return /^draft/i.test(code) ? "active" : "complete";
}
