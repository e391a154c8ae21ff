import type { Location, LocationStatus } from "@rockhead/api-client";
import { findNationalGrid } from "@rockhead/domain/coordinates";
import { roundNumber } from "@rockhead/domain/numbers";

import { type CellValues, createCells, MAX_WIDENED_DECIMALS } from "../ags-mapping/cell-values";
import { type ColumnDefinition, parseColumns } from "../ags-mapping/dictionary";
import { formatGridCode } from "../ags-mapping/grid-codes";
import type { GroupMapping } from "../ags-mapping/group-mappings";
import {
  formatLocalTime,
  listLiveLocations,
  POSITION_SOURCE_LABELS,
  type ProjectData,
} from "../project-data";
import type { DraftGroup } from "./draft-group";

const COLUMNS = parseColumns(`*LOCA_ID(ID) LOCA_TYPE(PA) LOCA_STAT(PA) LOCA_NATE(2DP,m)
  LOCA_NATN(2DP,m) LOCA_GREF(PA) LOCA_GL(2DP,m) LOCA_FDEP(2DP,m) LOCA_LAT(DMS) LOCA_LON(DMS)
  LOCA_LLZ LOCA_LOCM LOCA_PDEP(2DP,m) LOCA_ACTV(PA) LOCA_GACC(1DP,m) LOCA_REVD(DT,yyyy-mm-dd)`);
const CUSTOM_DESCRIPTIONS: Readonly<Record<string, string>> = {
  LOCA_PDEP: "Planned depth",
  LOCA_ACTV: "Current activity",
  LOCA_GACC: "Accuracy of the GPS position",
  LOCA_REVD: "Date reviewed",
};
const STATUS_CODES: Readonly<Record<LocationStatus, string>> = {
  planned: "PROPOSED",
  active: "DRAFT",
  complete: "PRELIM",
};
const STATUS_LABELS = {
  PROPOSED: "Planned",
  DRAFT: "In progress",
  PRELIM: "Complete, not reviewed",
  FINAL: "Complete and reviewed",
};
const GPS_DECIMALS = 2;
const SECONDS_PER_DEGREE = 3600;

export function buildLocationGroup(
  data: ProjectData,
  mappings: readonly GroupMapping[],
): DraftGroup {
  const labelsByHeading = buildCodeLabels(data, mappings);
  return {
    name: "LOCA",
    columns: COLUMNS.map((column) => ({
      ...column,
      customDescription: CUSTOM_DESCRIPTIONS[column.heading],
      codeLabels: labelsByHeading[column.heading],
    })),
    rows: listLiveLocations(data).map((location) => buildRow(location, data.project.epsgCode)),
  };
}

function buildRow(location: Location, epsgCode: number | null): CellValues {
  const { status, easting, lat, lon, positionSource, reviewedAt } = location;
  const coordinateDecimals = positionSource === "gps" ? GPS_DECIMALS : MAX_WIDENED_DECIMALS;
  return createCells({
    LOCA_ID: location.locId,
    LOCA_TYPE: location.type,
    LOCA_STAT: status === "complete" && reviewedAt ? "FINAL" : STATUS_CODES[status],
    LOCA_NATE: roundNullable(easting, coordinateDecimals),
    LOCA_NATN: roundNullable(location.northing, coordinateDecimals),
    LOCA_GREF: easting === null || epsgCode === null ? null : formatGridCode(epsgCode),
    LOCA_GL: roundNullable(location.groundLevel),
    LOCA_FDEP: roundNullable(location.finalDepth),
    LOCA_LAT: lat === null ? null : formatDegreesMinutesSeconds(lat),
    LOCA_LON: lon === null ? null : formatDegreesMinutesSeconds(lon),
    LOCA_LLZ: lat === null ? null : "WGS84",
    LOCA_LOCM: positionSource && POSITION_SOURCE_LABELS[positionSource],
    LOCA_PDEP: roundNullable(location.plannedDepth),
    LOCA_ACTV: location.activityCode,
    LOCA_GACC: roundNullable(location.gpsAccuracyM, 1),
    LOCA_REVD: reviewedAt && formatLocalTime(reviewedAt, "yyyy-MM-dd"),
  });
}

/** Location types share their codes with the drilling methods and the profiles. */
function buildCodeLabels(
  { project, packs }: ProjectData,
  mappings: readonly GroupMapping[],
): Record<string, ColumnDefinition["codeLabels"]> {
  const profiles = packs.flatMap((pack) => pack.profiles);
  const profileLabels = Object.fromEntries(profiles.map(({ code, name }) => [code, name]));
  const methodColumn = mappings
    .flatMap((mapping) => mapping.columns)
    .find((column) => column.heading === "HDPH_TYPE");
  const grid = findNationalGrid(project.epsgCode);
  return {
    LOCA_TYPE: { ...profileLabels, ...methodColumn?.codeLabels },
    LOCA_STAT: STATUS_LABELS,
    LOCA_GREF: grid && { [formatGridCode(grid.epsgCode)]: grid.name },
    LOCA_ACTV: profileLabels,
  };
}

function roundNullable(value: number | null, decimals = MAX_WIDENED_DECIMALS): number | null {
  return value === null ? null : roundNumber(value, decimals);
}

/** "-0:07:39.1234". Rounding comes first, so the seconds never read 60. */
function formatDegreesMinutesSeconds(angle: number): string {
  const totalSeconds = roundNumber(Math.abs(angle) * SECONDS_PER_DEGREE, 4);
  const degrees = Math.floor(totalSeconds / SECONDS_PER_DEGREE);
  const minutes = String(Math.floor((totalSeconds % SECONDS_PER_DEGREE) / 60)).padStart(2, "0");
  const seconds = (totalSeconds % 60).toFixed(4).padStart(7, "0");
  return `${angle < 0 ? "-" : ""}${degrees}:${minutes}:${seconds}`;
}
