import type { Location, LogRecord } from "@rockhead/api-client";
import { buildProjectData } from "@rockhead/dev/fixtures/project-data";
import { buildLocation, buildRecord } from "@rockhead/dev/fixtures/synced-rows";

import type { ProjectData } from "../../project-data";
import { buildGroup, importGroups } from "./import-helpers";

const EMPTY_PROJECT = buildProjectData();
const STRATA_GROUP = buildGroup("GEOL", [
  { GEOL_TOP: "0.00", GEOL_BASE: "1.20", GEOL_DESC: "Firm CLAY" },
]);
const LOCATION_GROUP = buildGroup("LOCA", [
  { LOCA_NATE: "429157.25", LOCA_NATN: "433623.50", LOCA_GL: "45.20", LOCA_FDEP: "20.00" },
]);
const FILE_FIELDS = { easting: 429157.25, northing: 433623.5, groundLevel: 45.2, finalDepth: 20 };

function buildProject(
  locationFields: Partial<Location>,
  ...strata: LogRecord["values"][]
): ProjectData {
  const location = buildLocation(EMPTY_PROJECT.project.id, locationFields);
  const records = strata.map((values) => buildRecord(location, { values }));
  return { ...EMPTY_PROJECT, locations: [location], records };
}

describe("a table that is already logged", () => {
  const editedProject = buildProject({}, { top: 0, base: 1.2, description: "Stiff CLAY" });

  test.each<[string, LogRecord["values"]]>([
    ["an edited value", { top: 0, base: 1.2, description: "Stiff CLAY" }],
    ["a cleared value", { top: 0, base: 1.2 }],
    ["a corrected depth", { top: 0, base: 1.5, description: "Firm CLAY" }],
    ["a deleted record", { top: 1.2, base: 3, description: "Dense SAND" }],
  ])("is not changed by a file that predates %s", async (_name, values) => {
    const { changes } = await importGroups([STRATA_GROUP], buildProject({}, values));

    expect(changes).toEqual([]);
  });

  test("has each difference listed with both values", async () => {
    const { differences } = await importGroups([STRATA_GROUP], editedProject);

    expect(differences.map(({ message }) => message)).toEqual([
      "Stratum at 0.00 – 1.20 m: Description: “Stiff CLAY” here, “Firm CLAY” in the file.",
    ]);
  });

  test("has the row that it keeps out counted as skipped", async () => {
    const { groups } = await importGroups([STRATA_GROUP], editedProject);

    expect(groups[1]?.rowCounts).toEqual({ added: 0, updated: 0, unchanged: 0, skipped: 1 });
  });

  test("does not stop the location's other tables from being filled", async () => {
    const samplesGroup = buildGroup("SAMP", [{ SAMP_TOP: "1.00" }]);
    const { changes } = await importGroups([STRATA_GROUP, samplesGroup], editedProject);

    expect(changes).toMatchObject([{ before: null, after: { tableKey: "samples" } }]);
  });
});

test("a group that a joined file repeats is imported whole", async () => {
  const secondGroup = buildGroup("GEOL", [{ LOCA_ID: "bh1", GEOL_TOP: "1.20", GEOL_BASE: "3.00" }]);
  const { records } = await importGroups([STRATA_GROUP, secondGroup]);

  expect(records).toHaveLength(2);
});

describe("a stored location", () => {
  const editedProject = buildProject({
    ...FILE_FIELDS,
    positionSource: "gps",
    easting: 429160,
    groundLevel: 45.35,
  });

  test("keeps its position and level", async () => {
    const { changes } = await importGroups([LOCATION_GROUP], editedProject);

    expect(changes).toEqual([]);
  });

  test("has its differences listed with both values", async () => {
    const { differences } = await importGroups([LOCATION_GROUP], editedProject);

    expect(differences.map(({ message }) => message)).toEqual([
      "Position: “429160, 433623.5” here, “429157.25, 433623.5” in the file. " +
        "Ground level: 45.35 here, 45.2 in the file.",
    ]);
  });

  test("takes the file's values under useFile", async () => {
    const { locations } = await importGroups([LOCATION_GROUP], editedProject, "useFile");

    expect(locations).toMatchObject([FILE_FIELDS]);
  });

  test("has its blanks filled beside a value that it keeps", async () => {
    const { locations } = await importGroups([LOCATION_GROUP], buildProject({ groundLevel: 46 }));

    expect(locations).toMatchObject([{ ...FILE_FIELDS, groundLevel: 46 }]);
  });

  test("has a planned position and level replaced by measured ones", async () => {
    const plannedFields = { easting: 429100, northing: 433600, groundLevel: 45 };
    const data = buildProject({ ...plannedFields, status: "planned", positionSource: "planned" });
    const { locations } = await importGroups([LOCATION_GROUP], data);

    expect(locations).toMatchObject([FILE_FIELDS]);
  });
});
