import { buildGroup, importGroups } from "./import-helpers";

const STRATUM = { GEOL_TOP: "0.00", GEOL_BASE: "1.20", GEOL_DESC: "Firm CLAY" };

describe("locations", () => {
  test("a finished hole is complete, surveyed and on the activity of its last method", async () => {
    const row = {
      LOCA_TYPE: "CP+RC",
      LOCA_NATE: "429157.25",
      LOCA_NATN: "433623.50",
      LOCA_FDEP: "20",
    };

    const { locations } = await importGroups([buildGroup("LOCA", [row])]);

    expect(locations).toMatchObject([
      {
        type: "CP+RC",
        activityCode: "RC",
        status: "complete",
        positionSource: "survey",
        easting: 429157.25,
        lat: expect.closeTo(53.8, 1),
        finalDepth: 20,
      },
    ]);
  });

  test("coordinates on another grid than the project's are kept and flagged", async () => {
    const row = { LOCA_NATE: "333000", LOCA_NATN: "374000", LOCA_GREF: "OSI" };

    const { locations, flags } = await importGroups([buildGroup("LOCA", [row])]);

    expect(locations).toMatchObject([{ easting: 333000, lon: expect.closeTo(-5.94, 1) }]);
    expect(flags).toMatchObject([{ message: expect.stringContaining("on Irish Grid") }]);
  });

  test("records of a location without a LOCA row get a flagged location", async () => {
    const result = await importGroups([buildGroup("GEOL", [{ ...STRATUM, LOCA_ID: "BH9" }])]);

    expect(result.flags).toMatchObject([
      { locId: "BH9", locationId: result.records[0]?.locationId },
    ]);
  });

  test("a level that is not a number is flagged", async () => {
    const { flags } = await importGroups([buildGroup("LOCA", [{ LOCA_GL: "approx 45" }])]);

    expect(flags).toMatchObject([{ message: expect.stringContaining("“LOCA_GL: approx 45”") }]);
  });

  test("IDs that differ only in case stay two flagged locations", async () => {
    const result = await importGroups([
      buildGroup("LOCA", [{ LOCA_ID: "BH1a" }, { LOCA_ID: "BH1A" }]),
    ]);

    expect(result.flags.map((flag) => flag.locId)).toEqual(["BH1a", "BH1A"]);
  });
});

describe("values", () => {
  test("a sample keeps its keys, blank ones included", async () => {
    const row = { SAMP_TOP: "1.50", SAMP_REF: "", SAMP_TYPE: "UT", SAMP_ID: "007" };

    const { records } = await importGroups([buildGroup("SAMP", [row])]);

    expect(records[0]?.values).toEqual({ top: 1.5, type: "UT", sampleId: "007" });
  });

  test("a sample keeps its description", async () => {
    const row = { SAMP_TOP: "1.50", SAMP_DESC: "Brown sandy CLAY" };
    const { records } = await importGroups([buildGroup("SAMP", [row])]);

    expect(records[0]?.values.description).toBe("Brown sandy CLAY");
  });

  test("a recovery given only as a percentage is stored", async () => {
    const row = { CORE_TOP: "2.00", CORE_BASE: "3.50", CORE_PREC: "104" };

    const { records } = await importGroups([buildGroup("CORE", [row])]);

    expect(records[0]?.values).toEqual({ top: 2, base: 3.5, recovery_pct: 104 });
  });

  test("an SPT without increments keeps its N value and report", async () => {
    const row = { ISPT_TOP: "1.20", ISPT_NVAL: "0", ISPT_REP: "Sank under own weight" };

    const { records } = await importGroups([buildGroup("ISPT", [row])]);

    expect(records[0]?.values.spt).toMatchObject({
      imported: { nValue: 0, reportText: "Sank under own weight" },
    });
  });

  test("lengths are converted from the file's unit", async () => {
    const group = buildGroup("GEOL", [{ GEOL_TOP: "0", GEOL_BASE: "10" }], { GEOL_BASE: "ft" });

    expect((await importGroups([group])).records).toMatchObject([{ base: 3.048 }]);
  });

  test("times are read as local time and durations as minutes", async () => {
    const row = { CHIS_FROM: "4.00", CHIS_TIME: "01:15", CHIS_STAR: "2026-07-01T09:30" };

    const { records } = await importGroups([buildGroup("CHIS", [row])]);

    expect(records[0]?.values).toMatchObject({
      durationMinutes: 75,
      startedAt: new Date(2026, 6, 1, 9, 30).toISOString(),
    });
  });

  test.each(["seepage", "1,250"])(
    "%j in a number column is flagged and kept in the remarks",
    async (text) => {
      const row = { WSTG_DPTH: "2.00", WSTG_CAS: text, WSTG_REM: "Slow" };

      const { records, flags } = await importGroups([buildGroup("WSTG", [row])]);

      expect(records[0]?.values).toEqual({ top: 2, remarks: `Slow; WSTG_CAS: ${text}` });
      expect(flags).toMatchObject([{ message: expect.stringContaining("kept in the remarks") }]);
    },
  );

  test("another program's custom heading does not fill a field that abbreviates alike", async () => {
    const row = { CORE_TOP: "2.00", CORE_BASE: "3.50", CORE_RECO: "95" };

    const { records } = await importGroups([buildGroup("CORE", [row])]);

    expect(records[0]?.values).toEqual({ top: 2, base: 3.5 });
  });
});

describe("preview", () => {
  test.each([
    ["Overlaps", { GEOL_TOP: "1.00", GEOL_BASE: "2.00" }],
    ["above the top", { GEOL_TOP: "3.00", GEOL_BASE: "2.00" }],
  ])("a stratum flagged with %j is kept", async (expectedText, row) => {
    const { records, flags } = await importGroups([buildGroup("GEOL", [STRATUM, row])]);

    expect(flags).toMatchObject([
      { recordId: records[1]?.id, message: expect.stringContaining(expectedText) },
    ]);
  });

  test("a group that the pack has no table for is listed as not imported", async () => {
    const { groups } = await importGroups([buildGroup("LNMC", [{ LNMC_MC: "21" }])]);

    expect(groups).toMatchObject([
      { name: "LOCA", label: "Locations", rowCounts: { added: 1 } },
      { name: "LNMC", label: null, rowCounts: { added: 0, skipped: 1 } },
    ]);
  });

  test("a heading that the table has no field for is listed as not imported", async () => {
    const { groups } = await importGroups([buildGroup("GEOL", [{ ...STRATUM, GEOL_BGS: "TILL" }])]);

    expect(groups[1]?.headings.filter(({ valueCounts }) => valueCounts.skipped > 0)).toMatchObject([
      { heading: "GEOL_BGS" },
    ]);
  });

  test("a damaged row is listed by line and the others are imported", async () => {
    const group = buildGroup("GEOL", [STRATUM]);

    const result = await importGroups([{ ...group, rows: [{ cells: ["BH1"] }, ...group.rows] }]);

    expect(result.records).toHaveLength(1);
    expect(result.skippedRows).toEqual([
      { lineNumber: 11, message: "Line 11 is damaged: GEOL has 4 headings, but this row fills 1." },
    ]);
  });

  test.each([
    ["no usable location ID", { LOCA_ID: "" }],
    ["10,000 characters", { GEOL_DESC: "x".repeat(10_001) }],
  ])("a row is skipped with the reason %j", async (expectedText, cells) => {
    const result = await importGroups([buildGroup("GEOL", [{ ...STRATUM, ...cells }])]);

    expect(result.skippedRows).toMatchObject([{ message: expect.stringContaining(expectedText) }]);
  });
});
