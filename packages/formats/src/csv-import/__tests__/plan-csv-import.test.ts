import type { Location } from "@rockhead/api-client";
import {
  applyImportPlan,
  buildProjectData,
  IMPORT_OPTIONS,
  unwrapResult,
} from "@rockhead/dev/fixtures/project-data";
import { buildLocation } from "@rockhead/dev/fixtures/synced-rows";

import type { ImportPlan } from "../../import-plan";
import type { ProjectData } from "../../project-data";
import { type CsvImportOptions, planCsvImport } from "../plan-csv-import";

const EMPTY_PROJECT = buildProjectData();
const HEADER = "Location ID,Easting,Northing,Ground level,Planned depth";
const ROW = "TP1,429157.25,433623.5,-1.125,3.5";
const CLEAN_FILE = `${HEADER}\n${ROW}\n`;
const EXPECTED_LOCATION = {
  locId: "TP1",
  activityCode: "TP",
  status: "planned",
  positionSource: "planned",
  easting: 429157.25,
  northing: 433623.5,
  groundLevel: -1.125,
  plannedDepth: 3.5,
};

async function importCsv(
  content: string | Uint8Array,
  locations: readonly Location[] = [],
  overrides: Partial<CsvImportOptions> = {},
): Promise<ImportPlan & ProjectData> {
  const data = { ...EMPTY_PROJECT, locations };
  const options: CsvImportOptions = { ...IMPORT_OPTIONS, positionSource: "planned", ...overrides };
  const plan = unwrapResult(await planCsvImport(Buffer.from(content), data, options));
  return { ...applyImportPlan(data, plan), ...plan };
}

test.each([
  ["a clean file", CLEAN_FILE],
  ["semicolons and decimal commas", CLEAN_FILE.replaceAll(",", ";").replaceAll(".", ",")],
  ["tabs in UTF-16", Buffer.from(`\uFEFF${CLEAN_FILE.replaceAll(",", "\t")}`, "utf16le")],
  [
    "a title in Windows-1252",
    Buffer.from(`Café site,,\nLocation,Leeds\n\n${CLEAN_FILE}`, "latin1"),
  ],
  ["blank rows and a repeated header", `${HEADER}\r\n,,,,\r\n${ROW}\r\n\r\n${HEADER}\r\n`],
  ["other header spellings", ` HOLE_ID ,Eastings (m),N,Level mAOD,Target Depth [m]\n${ROW}`],
  ["thousands separators and units", `${HEADER}\nTP1,"429,157.25",433 623.5,−1.125 mOD,3.5m`],
  ["a totals row", `${CLEAN_FILE}Total,,,,3.5\n`],
  ["a note below the table", `${CLEAN_FILE}\nSet out by the surveyor\n`],
])("reads %s", async (_name, content) => {
  const { locations, flags } = await importCsv(content);

  expect(locations).toMatchObject([EXPECTED_LOCATION]);
  expect(flags).toEqual([]);
});

test.each([
  ["the header", "ID,Depth (ft)\nBH1,10"],
  ["a row of units", "ID,Depth\n,(ft)\nBH1,10"],
  ["the cell", "ID,Depth\nBH1,10 ft"],
])("feet named in %s are converted", async (_name, content) => {
  const { locations } = await importCsv(content);

  expect(locations).toMatchObject([{ plannedDepth: 3.048 }]);
});

test("latitude and longitude also give the grid position", async () => {
  const { locations } = await importCsv("ID,Lat,Long\nBH1,53.8,1.55 W");

  expect(locations).toMatchObject([
    { lat: 53.8, lon: -1.55, easting: expect.closeTo(429_700, -3) },
  ]);
});

test("a position outside the project's grid is kept and flagged", async () => {
  const { locations, flags } = await importCsv("ID,Easting,Northing\nBH1,429157,4336230");

  expect(locations).toMatchObject([{ northing: 4336230, lat: null }]);
  expect(flags).toMatchObject([
    { message: expect.stringContaining("outside British National Grid") },
  ]);
});

test.each([
  ["Cable Percussion", "CP", "CP"],
  ["trial pit", "TP", "TP"],
  ["Rotary open hole", "RO", "RC"],
  ["cp/rc", "CP+RC", "RC"],
])("the type %s is stored as %s with the activity %s", async (text, type, activityCode) => {
  const { locations } = await importCsv(`ID,Type\nA1,${text}`);

  expect(locations).toMatchObject([{ type, activityCode }]);
});

test("a type that matches no activity is kept and flagged", async () => {
  const { locations, flags } = await importCsv("ID,Type\nHP1,Hand pit");

  expect(locations).toMatchObject([{ type: "Hand pit", activityCode: "CP" }]);
  expect(flags).toMatchObject([
    { message: "No activity matches “Hand pit”, so it is set to Cable percussion." },
  ]);
});

test("an unknown column is listed as not imported", async () => {
  const { groups } = await importCsv("ID,Notes\nBH1,By the gate");

  expect(groups[0]?.headings[1]).toMatchObject({ heading: "Notes", valueCounts: { skipped: 1 } });
});

test.each([
  [
    "ID;Level\nBH1;1.250",
    "Line 2: “1.250” under Level could mean 1.25 or 1250. Write 1.2500 or 1250.",
  ],
  ['ID,Depth\nBH1,"1,250"', "Line 2: “1,250” under Depth could mean 1.25 or 1250."],
  ["ID,Depth\n\nBH1,deep", "Line 3: “deep” under Depth is not a number."],
  ["ID,Depth\nBH1,-5", "Line 2: “-5” under Depth is out of range."],
  ["ID,Lat\nBH1,433623", "Line 2: “433623” under Lat is not a latitude."],
  ["ID,Depth\nBH1,3,5", "Line 2 has 3 values, but the header has 2 columns."],
  ['ID,Depth\n"BH1,3\nBH2,4', "Line 2 opens a quotation mark"],
  [`ID,Depth\nBH1,${"1".repeat(201)}`, "Line 2 has over 200 characters under Depth."],
  ["ID,Depth\n,3", "Line 2 has no location ID."],
  ["ID,Depth\nBH1,3\nBH1,4", "Line 3 repeats BH1 from line 2."],
])("a row of %j is skipped with a message", async (content, expectedText) => {
  const { skippedRows } = await importCsv(content);

  expect(skippedRows).toMatchObject([{ message: expect.stringContaining(expectedText) }]);
});

test.each([
  [ROW, "No column of location IDs"],
  [HEADER, "no locations"],
  ["ID,Easting,EASTING (m)\nBH1,1,2", "two columns for the same thing"],
  ["PK\u0003\u0004", "Save the sheet as CSV"],
])("the file %j is refused with a message", async (content, expectedText) => {
  await expect(importCsv(content)).rejects.toThrow(expectedText);
});

describe("existing locations", () => {
  const gpsLocation = buildLocation(EMPTY_PROJECT.project.id, {
    locId: "TP1",
    easting: 429150,
    northing: 433620,
    groundLevel: 2,
    positionSource: "gps",
    gpsAccuracyM: 4,
  });

  test("importing twice changes nothing", async () => {
    const { locations } = await importCsv(CLEAN_FILE);

    expect((await importCsv(CLEAN_FILE, locations)).changes).toEqual([]);
  });

  test("a planned depth that was edited after the import is kept", async () => {
    const { locations } = await importCsv(CLEAN_FILE);
    const editedLocations = locations.map((location) => ({ ...location, plannedDepth: 4 }));

    expect((await importCsv(CLEAN_FILE, editedLocations)).changes).toEqual([]);
  });

  test.each(["TP 1", "tp-01"])("the new ID %s is flagged as similar to TP1", async (locId) => {
    const { flags } = await importCsv(`ID\n${locId}`, [gpsLocation]);

    expect(flags).toMatchObject([{ message: expect.stringContaining("already has TP1.") }]);
  });

  test.each(["TP10", "TP1A", "TP1\nTP01"])("the IDs %j are not flagged", async (locIds) => {
    const { flags } = await importCsv(`ID\n${locIds}`, [gpsLocation]);

    expect(flags).toEqual([]);
  });

  test("a planned level that is not used is flagged", async () => {
    const { flags } = await importCsv("ID,Level\nTP1,2.15", [gpsLocation]);

    expect(flags).toMatchObject([{ message: expect.stringContaining("level was fixed on site") }]);
  });

  test("a survey replaces a GPS position", async () => {
    const { locations } = await importCsv(CLEAN_FILE, [gpsLocation], {
      positionSource: "survey",
      differencePolicy: "useFile",
    });

    expect(locations).toMatchObject([
      {
        id: gpsLocation.id,
        status: "active",
        easting: 429157.25,
        positionSource: "survey",
        gpsAccuracyM: null,
      },
    ]);
  });

  test("a plan does not replace a position that was fixed on site", async () => {
    const { locations, flags } = await importCsv(CLEAN_FILE, [gpsLocation]);

    expect(locations).toEqual([{ ...gpsLocation, plannedDepth: 3.5 }]);
    expect(flags).toMatchObject([{ message: expect.stringContaining("fixed on site") }]);
  });
});
