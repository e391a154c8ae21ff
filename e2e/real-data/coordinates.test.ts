import { readFileSync } from "node:fs";
import path from "node:path";

import {
  calculateDistanceM,
  convertToGeographic,
  convertToGrid,
  findNationalGrid,
  type GeographicPosition,
  type GridPosition,
} from "@rockhead/domain/coordinates";
import { parse } from "papaparse";

interface ControlPoint extends GeographicPosition, GridPosition {
  readonly id: string;
  readonly epsgCode: number;
  readonly statedErrorM: number;
}

const INPUT_DIRECTORY = process.env.COORDINATES_INPUT_DIRECTORY ?? "";
const BRITISH_GRID_EPSG_CODE = 27700;
const TEXAS_SOUTH_CENTRAL_EPSG_CODE = 32040;
/** Stated errors are rounded to the millimetre. */
const ROUNDING_TOLERANCE_M = 0.001;
/** Inverting a Helmert transformation by negation, and measuring on a sphere, both add error. */
const INVERSE_TOLERANCE_M = 0.01;

const describeWithInput = INPUT_DIRECTORY ? describe : describe.skip;

describeWithInput("control points in COORDINATES_INPUT_DIRECTORY", () => {
  let allPoints: ControlPoint[];
  let supportedPoints: ControlPoint[];

  beforeAll(() => {
    allPoints = ["bng-test-points.csv", "other-grid-test-points.csv"].flatMap(readControlPoints);
    supportedPoints = allPoints.filter((point) => findNationalGrid(point.epsgCode));
  });

  test("only the point on a Texas state plane grid is not converted", () => {
    const unconvertedPoints = allPoints.filter((point) => !convertToGrid(point, point.epsgCode));

    expect(unconvertedPoints).toMatchObject([{ epsgCode: TEXAS_SOUTH_CENTRAL_EPSG_CODE }]);
  });

  test("each point converts to its grid within its stated error", () => {
    const failedPoints = supportedPoints.filter(
      (point) => !(measureForwardErrorM(point) <= point.statedErrorM + ROUNDING_TOLERANCE_M),
    );

    expect(failedPoints).toEqual([]);
  });

  test("each point converts from its grid within its stated error", () => {
    const failedPoints = supportedPoints.filter(
      (point) => !(measureInverseErrorM(point) <= point.statedErrorM + INVERSE_TOLERANCE_M),
    );

    expect(failedPoints).toEqual([]);
  });

  test("the British grid's conversion error covers its worst point", () => {
    const britishPoints = allPoints.filter((point) => point.epsgCode === BRITISH_GRID_EPSG_CODE);
    const worstErrorM = Math.max(...britishPoints.map(measureForwardErrorM));

    expect(findNationalGrid(BRITISH_GRID_EPSG_CODE)?.conversionErrorM).toBe(Math.ceil(worstErrorM));
  });
});

function readControlPoints(fileName: string): ControlPoint[] {
  const text = readFileSync(path.join(INPUT_DIRECTORY, fileName), "utf8");
  const rows = parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data;
  return rows.map((row) => ({
    id: String(row.id),
    epsgCode: Number(row.epsg ?? BRITISH_GRID_EPSG_CODE),
    lat: Number(row.lat ?? row.etrs89_lat),
    lon: Number(row.lon ?? row.etrs89_lon),
    easting: Number(row.easting),
    northing: Number(row.northing),
    statedErrorM: Number(row.proj4_error_grid_units ?? row.err_helmert_m),
  }));
}

function measureForwardErrorM(point: ControlPoint): number {
  const actual = convertToGrid(point, point.epsgCode);
  if (!actual) return Infinity;
  return Math.hypot(actual.easting - point.easting, actual.northing - point.northing);
}

function measureInverseErrorM(point: ControlPoint): number {
  const actual = convertToGeographic(point, point.epsgCode);
  return actual ? calculateDistanceM(actual, point) : Infinity;
}
