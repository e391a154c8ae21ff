import { randomUUID } from "node:crypto";

import type { LogRecord } from "@rockhead/api-client";
import { buildLocation, buildProject, buildRecord } from "@rockhead/dev/fixtures/synced-rows";
import { readPageTexts, readPdfFonts } from "@rockhead/dev/node/documents/pdf";
import { createUkStandardPack } from "@rockhead/domain/pack-templates";
import { buildDailyRecord } from "@rockhead/domain/shifts";

import { writeChainOfCustodyPdf, writeDailyRecordPdf, writeLogSheetsPdf } from "..";

const fonts = readPdfFonts();
const project = { ...buildProject(), contractorName: "Test Drilling" };
const location = buildLocation(project.id);
const pack = { ...createUkStandardPack(randomUUID), version: 1 };
const signature = { signerName: "Tom Hartley", signedAt: location.updatedAt, path: "M9 9L90 60" };

describe("log sheets", () => {
  const input = {
    project,
    packs: [pack],
    locations: [location, buildLocation(project.id, { locId: "TP2" })],
    records: [
      buildRecord(location, { values: { top: 0, base: 1, description: "Dip ≥ 45° (Łódź)" } }),
    ],
    depthUnit: "m",
  } as const;

  test("each location starts its own sheet", async () => {
    const pages = await readPageTexts(await writeLogSheetsPdf(input, { fonts }));
    expect(pages).toEqual([expect.arrayContaining(["BH1"]), expect.arrayContaining(["TP2"])]);
  });

  test("the title block names the contractor", async () => {
    const [texts] = await readPageTexts(await writeLogSheetsPdf(input, { fonts }));
    expect(texts).toContain("Test Drilling");
  });

  test("text outside Latin-1 is kept", async () => {
    const [texts] = await readPageTexts(await writeLogSheetsPdf(input, { fonts }));
    expect(texts).toContain("Dip ≥ 45° (Łódź)");
  });

  async function readSheetTexts(tableKey: string, rows: LogRecord["values"][]): Promise<string[]> {
    const records = rows.map((values) => buildRecord(location, { tableKey, values }));
    return (await readPageTexts(await writeLogSheetsPdf({ ...input, records }, { fonts }))).flat();
  }

  test("the remark on a core run is printed with its depths", async () => {
    const texts = await readSheetTexts("coreRuns", [
      { top: 0, base: 1.5 },
      { top: 1.5, base: 3, remarks: "Core lost" },
    ]);
    expect(texts).toContain("Core: 1.50 – 3.00 m (Core lost).");
  });

  test("tests with the same remark share one entry", async () => {
    const rows = [1, 2].map((top) => ({ top, remarks: "On spoil" }));
    expect(await readSheetTexts("handVane", rows)).toContain(
      "Hand vane: 1.00 m, 2.00 m (On spoil).",
    );
  });

  test("the abbreviations explain only the fracture codes that are used", async () => {
    const texts = await readSheetTexts("fractures", [{ top: 0, base: 1, fractureIndex: "NI" }]);
    expect(texts).toContain("Abbreviations: Fracture index (FI); Non-intact (NI).");
  });

  test("progress ends at 1", async () => {
    const onProgress = jest.fn();
    await writeLogSheetsPdf(input, { fonts, onProgress });
    expect(onProgress).toHaveBeenLastCalledWith(1);
  });
});

test("a daily record shows the total standing time and the signer", async () => {
  const values = { startedAt: location.updatedAt, drillerSignature: signature };
  const shift = buildRecord(location, { tableKey: "shifts", values });
  const records = [45, 30].map((durationMinutes) =>
    buildRecord(location, { tableKey: "standingTime", values: { durationMinutes } }),
  );
  const dailyRecord = buildDailyRecord(shift, { records, pack, depthUnit: "m" });
  const bytes = await writeDailyRecordPdf({ project, locId: "BH1", dailyRecord }, { fonts });
  expect(await readPageTexts(bytes)).toEqual([
    expect.arrayContaining(["1 h 15 min", "Tom Hartley"]),
  ]);
});

test("a daily record that changed after signing says so", async () => {
  const values = {
    startedAt: location.updatedAt,
    drillerSignature: { ...signature, contentChecksum: "0" },
  };
  const shift = buildRecord(location, { tableKey: "shifts", values });
  const dailyRecord = buildDailyRecord(shift, { records: [], pack, depthUnit: "m" });

  const bytes = await writeDailyRecordPdf({ project, locId: "BH1", dailyRecord }, { fonts });

  expect((await readPageTexts(bytes)).flat()).toContainEqual(
    expect.stringMatching(/^Changed after Tom Hartley signed/),
  );
});

test.each(["not a path", "M9", "M9 9L90", "L1 1", "M1e999 0L5 5", ""])(
  "a signature with the malformed path %j still shows its signer",
  async (path) => {
    const values = { startedAt: location.updatedAt, drillerSignature: { ...signature, path } };
    const shift = buildRecord(location, { tableKey: "shifts", values });
    const dailyRecord = buildDailyRecord(shift, { records: [], pack, depthUnit: "m" });
    const bytes = await writeDailyRecordPdf({ project, locId: "BH1", dailyRecord }, { fonts });
    expect(await readPageTexts(bytes)).toEqual([expect.arrayContaining(["Tom Hartley"])]);
  },
);

test.each([
  ["renamed", "P01-BH1-S1", null, ["Label reads P01-BH1-S1"]],
  ["reprinted", "P01-BH1-S1", location.updatedAt, []],
  ["only a depth corrected", "P01-RC1-S1", null, []],
])(
  "a chain of custody gives the code of a label only while it differs: %s",
  async (_, printedBarcode, labelPrintedAt, expectedTexts) => {
    const record = buildRecord(location, {
      tableKey: "samples",
      barcode: "P01-RC1-S1",
      previousBarcodes: [printedBarcode],
      labelPrintedAt,
    });
    const input = {
      project,
      signature,
      dispatchRef: "D1",
      dispatchedAt: location.updatedAt,
      laboratory: "Lab",
      carrier: "",
      changeWarning: null,
      samples: [{ locId: "RC1", record }],
      depthUnit: "m",
    } as const;
    const pages = await readPageTexts(await writeChainOfCustodyPdf(input, { fonts }));
    expect(pages.flat().filter((text) => text.startsWith("Label reads"))).toEqual(expectedTexts);
  },
);

describe("a chain of custody longer than a page", () => {
  const barcodes = Array.from({ length: 60 }, (_, index) => `P01-BH1-S${index}`);
  let pages: string[][];

  beforeAll(async () => {
    const samples = barcodes.map((barcode) => ({
      locId: "BH1",
      record: buildRecord(location, {
        tableKey: "samples",
        barcode,
        values: { containerCount: 2 },
      }),
    }));
    const dispatch = {
      dispatchRef: "D1",
      dispatchedAt: location.updatedAt,
      laboratory: "Lab",
      carrier: "",
      changeWarning: "Changed after signing.",
    };
    const input = { ...dispatch, project, signature, samples, depthUnit: "m" } as const;
    pages = await readPageTexts(await writeChainOfCustodyPdf(input, { fonts }));
  });

  test("lists every sample once", () => {
    expect(pages.flat().filter((text) => text.startsWith("P01-"))).toEqual(barcodes);
  });

  test("repeats its warning on each page", () => {
    expect(pages).toEqual(Array(2).fill(expect.arrayContaining(["Changed after signing."])));
  });

  test("repeats the column headings and the container total on each page", () => {
    expect(pages).toEqual(Array(2).fill(expect.arrayContaining(["Tests requested", "120"])));
  });
});
