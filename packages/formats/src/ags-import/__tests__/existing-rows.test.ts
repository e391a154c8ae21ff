import type { LogRecord } from "@rockhead/api-client";
import {
  applyImportPlan,
  buildProjectData,
  IMPORT_OPTIONS,
  unwrapResult,
} from "@rockhead/dev/fixtures/project-data";
import { buildLocation, buildRecord } from "@rockhead/dev/fixtures/synced-rows";
import { createSptValue } from "@rockhead/domain/spt";

import { exportAgs } from "../../ags-export";
import type { ProjectData } from "../../project-data";
import { planAgsImport } from "../plan-ags-import";
import { buildGroup, importGroups } from "./import-helpers";

const EMPTY_PROJECT = buildProjectData();
const LOCATION = buildLocation(EMPTY_PROJECT.project.id, {
  easting: 429157.2549,
  northing: 433623.5012,
  lat: 53.79812345678,
  lon: -1.55887654321,
  positionSource: "gps",
  gpsAccuracyM: 3.2,
  plannedDepth: 20,
});
const SPT = createSptValue([2, 3, 3, 4, 4, 5]);

function buildLoggedProject(
  ...entries: [tableKey: string, values: LogRecord["values"]][]
): ProjectData {
  const records = entries.map(([tableKey, values]) => buildRecord(LOCATION, { tableKey, values }));
  return { ...EMPTY_PROJECT, locations: [LOCATION], records };
}

test("importing twice changes nothing, even with repeated and blank keys", async () => {
  const groups = [
    buildGroup("SAMP", [
      { SAMP_TOP: "1" },
      { SAMP_TOP: "1" },
      { SAMP_TOP: "1", SAMP_REM: "Wet" },
      {},
    ]),
  ];
  const firstImport = await importGroups(groups);
  const records = [...firstImport.records].reverse();

  const secondImport = await importGroups(groups, { ...firstImport, records }, "useFile");

  expect(records).toHaveLength(4);
  expect(secondImport.changes).toEqual([]);
});

test("a changed cell updates its record, and a blank cell keeps the logged value", async () => {
  const data = buildLoggedProject([
    "strata",
    { top: 0, base: 1, description: "CLAY", remarks: "Wet" },
  ]);
  const row = { GEOL_TOP: "0.00", GEOL_BASE: "1.00", GEOL_DESC: "Firm CLAY", GEOL_REM: "" };

  const { changes } = await importGroups([buildGroup("GEOL", [row])], data, "useFile");

  expect(changes).toMatchObject([
    { before: data.records[0], after: { values: { description: "Firm CLAY", remarks: "Wet" } } },
  ]);
});

test("an N value without increments keeps the logged increments", async () => {
  const data = buildLoggedProject(["spt", { top: 1.2, spt: SPT }]);

  const { records } = await importGroups(
    [buildGroup("ISPT", [{ ISPT_TOP: "1.2", ISPT_NVAL: "17" }])],
    data,
    "useFile",
  );

  expect(records).toMatchObject([{ values: { spt: { ...SPT, imported: { nValue: 17 } } } }]);
});

test("a logged sample takes the ID that the office gave it", async () => {
  const data = buildLoggedProject(["samples", { top: 1, ref: "S1", type: "D" }]);
  const row = { SAMP_TOP: "1.00", SAMP_REF: "S1", SAMP_TYPE: "D", SAMP_ID: "L77" };

  const { records } = await importGroups([buildGroup("SAMP", [row])], data, "useFile");

  expect(records).toMatchObject([{ id: data.records[0]?.id, values: { sampleId: "L77" } }]);
});

test("samples with different IDs are different samples", async () => {
  const data = buildLoggedProject(["samples", { top: 1, type: "D", sampleId: "L76" }]);
  const row = { SAMP_TOP: "1.00", SAMP_TYPE: "D", SAMP_ID: "L77" };

  const { records } = await importGroups([buildGroup("SAMP", [row])], data, "useFile");

  expect(records.map((record) => record.values.sampleId)).toEqual(["L76", "L77"]);
});

test("a location is matched ignoring case and keeps its position", async () => {
  const group = buildGroup("LOCA", [{ LOCA_ID: "bh1", LOCA_NATE: "", LOCA_GL: "45.20" }]);

  const { locations } = await importGroups([group], buildLoggedProject());

  expect(locations).toEqual([{ ...LOCATION, groundLevel: 45.2 }]);
});

describe("a file that Rockhead exported", () => {
  const data = buildLoggedProject(
    ["strata", { top: 0, base: 1.2, description: "“Soft” CLAY,\ndipping 45°" }],
    ["spt", { top: 1.2, spt: SPT, waterDepth: 1.1 }],
    ["shifts", { startedAt: "2026-03-02T08:00:41.000Z", rig: "Dando 2000" }],
    ["coreRuns", { top: 2, base: 3.5, recovered: 1.25 }],
  );
  const exportBytes = async (): Promise<Uint8Array> =>
    (await exportAgs(data, { producer: "Erin Walsh", now: IMPORT_OPTIONS.now })).bytes;

  test("does not overwrite its own project with rounded or transliterated values", async () => {
    const plan = unwrapResult(
      await planAgsImport(await exportBytes(), data, {
        ...IMPORT_OPTIONS,
        differencePolicy: "useFile",
      }),
    );

    expect(plan.changes).toEqual([]);
  });

  test("brings its custom headings into another project, without calculated values", async () => {
    const plan = unwrapResult(
      await planAgsImport(await exportBytes(), EMPTY_PROJECT, IMPORT_OPTIONS),
    );

    const { locations, records } = applyImportPlan(EMPTY_PROJECT, plan);
    expect(locations).toMatchObject([
      { status: "active", plannedDepth: 20, positionSource: "gps" },
    ]);
    expect(records[2]?.values).toMatchObject({ rig: "Dando 2000" });
    expect(records[3]?.values).toEqual({ top: 2, base: 3.5, recovered: 1.25 });
  });
});
