import type { Location, Project } from "@rockhead/api-client";
import { STANDARD_PACK } from "@rockhead/dev/fixtures/pack-definitions";
import { buildLocation, buildProject } from "@rockhead/dev/fixtures/synced-rows";
import { getPosition } from "@rockhead/domain/locations";

import type { FormEdits } from "../form-types";
import { evaluateDraft } from "../location-form";
import { createCoordinateEdits, createGpsEdits } from "../position-form";

const NATIONAL_GRID = buildProject({ crs: "local", epsgCode: 27700 });
const LOCAL_GRID = buildProject({ crs: "local" });
const AVERAGE = { lat: 53.7945, lon: -1.5476, accuracyM: 3.5, fixCount: 10 };
const GPS_POSITION = {
  easting: 429_900,
  northing: 433_100,
  lat: 53.79,
  lon: -1.55,
  gpsAccuracyM: 3.5,
  positionSource: "gps",
} as const;
const BLANK_POSITION = getPosition(buildLocation("project"));

function evaluateEdits(project: Project, position: Partial<Location>, edits: FormEdits = {}) {
  const before = buildLocation(project.id, position);
  return evaluateDraft(
    { before, edits, depthUnit: "m" },
    { project, pack: STANDARD_PACK, outlines: [] },
  );
}

test("typing a grid coordinate updates the longitude and drops the GPS accuracy", () => {
  const edits = createCoordinateEdits("easting", "400000", {}, NATIONAL_GRID);

  expect(evaluateEdits(NATIONAL_GRID, GPS_POSITION, edits).location).toMatchObject({
    lon: expect.closeTo(-2, 2),
    positionSource: "manual",
    gpsAccuracyM: null,
  });
});

test("coordinates outside the grid are kept without a stale latitude", () => {
  expect(
    evaluateEdits(NATIONAL_GRID, GPS_POSITION, { northing: "4331000" }).location,
  ).toMatchObject({ northing: 4_331_000, lat: null, lon: null });
});

test("clearing both coordinates clears the whole position", () => {
  expect(
    evaluateEdits(NATIONAL_GRID, GPS_POSITION, { easting: "", northing: "" }).location,
  ).toMatchObject(BLANK_POSITION);
});

test("a coordinate that is typed and removed leaves no position source", () => {
  const edits = createCoordinateEdits("easting", "", {}, NATIONAL_GRID);

  expect(evaluateEdits(NATIONAL_GRID, {}, edits).location).toMatchObject(BLANK_POSITION);
});

test("GPS outside the national grid's area changes nothing", () => {
  const { fields } = evaluateEdits(NATIONAL_GRID, {});

  expect(createGpsEdits({ ...AVERAGE, lon: 120 }, fields, NATIONAL_GRID)).toBeNull();
});

test("GPS on a local grid adds latitude and longitude beside surveyed coordinates", () => {
  const surveyed = { easting: 20.125, northing: -35, positionSource: "survey" } as const;
  const edits = createGpsEdits(AVERAGE, evaluateEdits(LOCAL_GRID, surveyed).fields, LOCAL_GRID)!;

  expect(evaluateEdits(LOCAL_GRID, surveyed, edits).location).toMatchObject({
    ...surveyed,
    lat: 53.7945,
    lon: -1.5476,
  });
});
