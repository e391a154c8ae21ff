import { findMetresPerUnit } from "../import-plan/length-units";

/** Whether a file's positions are where holes are meant to be, or where a surveyor found them. */
export type CsvPositionSource = "planned" | "survey";

export interface CsvColumn {
  readonly header: string;
  /** Absent if the column is not imported. */
  readonly property: CsvProperty | undefined;
  /** From a unit in the header, such as "(ft)". */
  readonly metresPerUnit: number;
}

export type CsvProperty = keyof typeof ALIASES;

/** Header spellings, as lower-case letters and digits. An earlier one is preferred to a later one. */
const ALIASES = {
  locId: `locationid locaid locid holeid boreholeid bhid exploratoryholeid exploratoryhole
    locationname locationref locationno holename holeref holeno holenumber boreholeno boreholenumber
    bhno borehole hole pointid pointname id location ref reference name point`,
  type: "locationtype locatype holetype type method",
  activityCode: "activity activitycode locaactv",
  easting: "easting eastings locanate nationalgrideasting oseasting east xcoordinate xcoord e x",
  northing:
    "northing northings locanatn nationalgridnorthing osnorthing north ycoordinate ycoord n y",
  lat: "latitude localat lat",
  lon: "longitude localon lon long lng",
  groundLevel:
    "groundlevel locagl groundelevation reducedlevel elevation level gl rl elev height z",
  plannedDepth: "planneddepth locapdep proposeddepth targetdepth scheduleddepth",
  finalDepth: "finaldepth locafdep totaldepth achieveddepth",
};
/** These mean the planned depth in a plan and the final depth in a survey. */
const DEPTH_ALIASES = ["holedepth", "depth"];
const PROPERTIES = Object.keys(ALIASES) as CsvProperty[];

const BRACKETED_TEXT = /[([]([^()[\]]*)[)\]]/;
const TRAILING_UNIT = /[\s_/,]((?:m|ft|feet|met(?:re|er)s)(?:[\s_]?(?:a?od|bgl))?)$/i;

export function recognizeColumns(
  headerCells: readonly string[],
  positionSource: CsvPositionSource,
): CsvColumn[] {
  const headers = headerCells.map(parseHeader);
  const depthProperty = positionSource === "planned" ? "plannedDepth" : "finalDepth";
  const propertyByName = new Map<string, CsvProperty>();
  for (const property of PROPERTIES) {
    const aliases = ALIASES[property].split(/\s+/);
    if (property === depthProperty) aliases.push(...DEPTH_ALIASES);
    const name = aliases.find((alias) => headers.some((header) => header.name === alias));
    if (name !== undefined) propertyByName.set(name, property);
  }
  return headers.map(({ header, name, unit }) => ({
    header,
    property: propertyByName.get(name),
    metresPerUnit: findMetresPerUnit(unit) ?? 1,
  }));
}

function parseHeader(cell: string): { header: string; name: string; unit: string } {
  const header = cell.trim().replace(/\s+/g, " ");
  const [unitText = "", unit = ""] =
    BRACKETED_TEXT.exec(header) ?? TRAILING_UNIT.exec(header) ?? [];
  const name = header
    .replace(unitText, "")
    .toLowerCase()
    .replace(/[^a-z\d]/g, "");
  return { header, name, unit };
}
