import { buildLocation, buildRecord } from "@rockhead/dev/fixtures/synced-rows";
import { createSptValue } from "@rockhead/domain/spt";

import { buildTableRecord, exportProject, LOCATION } from "./export-helpers";

test("the file names its project, edition, producer and date", async () => {
  const file = await exportProject({});

  expect(file.listRows("PROJ")).toEqual([{ PROJ_ID: "P01", PROJ_NAME: "Mill Lane Flood Wall" }]);
  expect(file.listRows("TRAN")).toMatchObject([
    { TRAN_AGS: "4.1.1", TRAN_PROD: "Erin Walsh", TRAN_DATE: "2026-03-03" },
  ]);
});

test.each([
  ["active", "Draft"],
  ["complete", "Final"],
] as const)("the file of a reviewed, %s location is %s", async (status, expected) => {
  const file = await exportProject({
    locations: [{ ...LOCATION, status, reviewedAt: "2026-03-02T16:00:00.000Z" }],
  });

  expect(file.listRows("TRAN")).toMatchObject([{ TRAN_STAT: expected }]);
});

test("only the chosen locations and their undeleted records are written", async () => {
  const otherLocation = buildLocation(LOCATION.projectId, { locId: "BH2" });
  const deletedLocation = buildLocation(LOCATION.projectId, { locId: "BH3", deleted: true });

  const file = await exportProject({
    locations: [LOCATION, deletedLocation],
    records: [
      buildRecord(LOCATION),
      buildRecord(LOCATION, { deleted: true }),
      buildRecord(otherLocation),
    ],
  });

  expect(file.listRows("LOCA")).toMatchObject([{ LOCA_ID: "BH1" }]);
  expect(file.listRows("GEOL")).toMatchObject([
    { LOCA_ID: "BH1", GEOL_TOP: "0.00", GEOL_BASE: "1.20" },
  ]);
});

test.each([
  [-0.1275, "-0:07:39.0000"],
  [1.99999999999, "2:00:00.0000"],
])("longitude %d is written in degrees, minutes and seconds", async (lon, expected) => {
  const file = await exportProject({ locations: [{ ...LOCATION, lat: 51.5, lon }] });

  expect(file.listRows("LOCA")[0]?.LOCA_LON).toBe(expected);
});

test("planned depth is written under a heading that DICT declares", async () => {
  const file = await exportProject({ locations: [{ ...LOCATION, plannedDepth: 20 }] });

  expect(file.listRows("LOCA")[0]?.LOCA_PDEP).toBe("20.00");
  expect(file.listRows("DICT")).toContainEqual(
    expect.objectContaining({ DICT_HDNG: "LOCA_PDEP", DICT_DESC: "Planned depth", DICT_UNIT: "m" }),
  );
});

test("each code of a joined type is declared in ABBR", async () => {
  const file = await exportProject({ locations: [{ ...LOCATION, type: "CP+RC" }] });

  expect(file.listRows("ABBR").filter((row) => row.ABBR_HDNG === "LOCA_TYPE")).toMatchObject([
    { ABBR_CODE: "CP", ABBR_DESC: "Cable percussion" },
    { ABBR_CODE: "RC", ABBR_DESC: "Rotary coring" },
  ]);
});

test("a calculated value is derived and rounded to its heading's decimals", async () => {
  const file = await exportProject({
    records: [buildTableRecord("coreRuns", { top: 2, base: 3.5, recovered: 1.25 })],
  });

  expect(file.listRows("CORE")).toMatchObject([{ CORE_PREC: "83", CORE_RECO: "1.25" }]);
});

test("a column gains a decimal rather than round a stored depth", async () => {
  const file = await exportProject({
    records: [buildTableRecord("strata", { top: 0, base: 0.125 })],
  });

  expect(file.listRows("GEOL")[0]?.GEOL_BASE).toBe("0.125");
  expect(file.findColumn("GEOL_BASE")?.type).toBe("3DP");
});

test("a child's key has the decimals of its parent's", async () => {
  const file = await exportProject({
    records: [
      buildTableRecord("waterStrikes", { top: 2 }),
      buildTableRecord("waterStrikes", { top: 3.125 }),
      buildTableRecord("waterReadings", { top: 2, elapsedMinutes: 5 }),
    ],
  });

  expect(file.listRows("WSTD")[0]?.WSTG_DPTH).toBe("2.000");
});

test("a short SPT has a report and no N value", async () => {
  const spt = createSptValue([8, 12, 30, 20], [null, null, null, 35]);

  const file = await exportProject({ records: [buildTableRecord("spt", { top: 1.2, spt })] });

  const [row] = file.listRows("ISPT");
  expect(row).toMatchObject({
    ISPT_NPEN: "260",
    ISPT_REP: "50 (8,12/50 for 110mm)",
    ISPT_PEN4: "35",
  });
  expect(row).not.toHaveProperty("ISPT_NVAL");
});

test("readings keep their text", async () => {
  const file = await exportProject({
    records: [
      buildTableRecord("progress", { top: 5, waterDepth: "Dry" }),
      buildTableRecord("handVane", { top: 1, peakStrength: ">140", residualStrength: 42 }),
    ],
  });

  expect(file.listRows("PTIM")).toMatchObject([{ PTIM_WAT: "Dry" }]);
  expect(file.listRows("IVAN")).toMatchObject([{ IVAN_IVAN: ">140", IVAN_IVAR: "42" }]);
});

test("times are local and durations are in hours and minutes", async () => {
  const startedAt = new Date(2026, 6, 1, 9, 30).toISOString();

  const file = await exportProject({
    records: [buildTableRecord("chiselling", { top: 4, durationMinutes: 75, startedAt })],
  });

  expect(file.listRows("CHIS")).toMatchObject([
    { CHIS_TIME: "01:15", CHIS_STAR: "2026-07-01T09:30" },
  ]);
});

test("a sample's barcode and overridden warnings are written", async () => {
  const overriddenWarnings = [
    { ruleId: "planned-depth", message: "Too deep.", reason: "Instructed" },
  ];

  const file = await exportProject({
    records: [
      buildTableRecord("samples", { top: 16 }, { barcode: "P01-BH1-S3", overriddenWarnings }),
    ],
  });

  expect(file.listRows("SAMP")).toMatchObject([
    { SAMP_BARC: "P01-BH1-S3", SAMP_WARN: "Too deep. Reason: Instructed" },
  ]);
});

test("a warning without a full stop is separated from its reason", async () => {
  const overriddenWarnings = [{ ruleId: "custom", message: "Too deep", reason: "Instructed" }];

  const file = await exportProject({
    records: [buildTableRecord("samples", { top: 16 }, { overriddenWarnings })],
  });

  expect(file.listRows("SAMP")).toMatchObject([{ SAMP_WARN: "Too deep. Reason: Instructed" }]);
});

describe("data that breaks an AGS rule", () => {
  test("records with the same keys are both written and both flagged", async () => {
    const records = [buildRecord(LOCATION), buildRecord(LOCATION)];

    const file = await exportProject({ records });

    expect(file.listRows("GEOL")).toHaveLength(2);
    expect(file.flags).toEqual(
      records.map((record) => ({
        locationId: LOCATION.id,
        locId: "BH1",
        recordId: record.id,
        message: "Stratum at 0.00 – 1.20 m: Another stratum has the same top and base.",
      })),
    );
  });

  test("a water reading without its strike is flagged", async () => {
    const reading = buildTableRecord("waterReadings", { top: 2, elapsedMinutes: 5 });

    const { flags } = await exportProject({ records: [reading] });

    expect(flags).toMatchObject([
      { recordId: reading.id, message: expect.stringContaining("no matching water strike") },
    ]);
  });

  test("samples that share an ID are flagged", async () => {
    const records = [1, 2].map((top) => buildTableRecord("samples", { top, sampleId: "L77" }));

    const { flags } = await exportProject({ records });

    expect(flags.map((flag) => flag.recordId)).toEqual(records.map((record) => record.id));
  });

  test("locations that share an ID are flagged", async () => {
    const locations = [LOCATION, buildLocation(LOCATION.projectId)];

    const { flags } = await exportProject({ locations });

    expect(flags).toMatchObject(locations.map(({ id }) => ({ locationId: id, recordId: null })));
  });
});
