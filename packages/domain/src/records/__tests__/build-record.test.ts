import { getStandardTable } from "@rockhead/dev/fixtures/pack-definitions";
import { buildLocation, buildProject, buildRecord } from "@rockhead/dev/fixtures/synced-rows";

import type { RecordValues } from "../../tables";
import { createRecord, updateRecord, type RecordInput } from "../build-record";
import { assignBarcode, isLabelOutdated } from "../sample-barcodes";

const PROJECT = buildProject({ packVersion: 2 });
const LOCATION = buildLocation(PROJECT.id);
const SAMPLE = createRecord("sample", buildInput("samples", { top: 2, ref: "S3" }));
const PRINTED_SAMPLE = { ...SAMPLE, labelPrintedAt: "2027-01-09T10:25:00.000Z" };

test("a new record mirrors its depths and takes the project's pack version", () => {
  expect(SAMPLE).toMatchObject({ top: 2, base: null, packVersion: 2, activityCode: "CP" });
});

test("calculated and blank values are not stored", () => {
  const input = buildInput("strata", { top: 0, base: 1, thickness: 1, description: " " });
  expect(createRecord("stratum", input).values).toEqual({ top: 0, base: 1 });
});

test("an imported result is stored and survives an edit", () => {
  const input = buildInput("coreRuns", { top: 2, base: 3, recovery_pct: 95 });
  const record = createRecord("run", { ...input, isImported: true });
  const { values } = updateRecord(record, buildInput("coreRuns", { top: 2, base: 3.5 }));
  expect(values).toEqual({ top: 2, base: 3.5, recovery_pct: 95 });
});

test("an edit clears omitted fields but keeps values whose field the table lacks", () => {
  const record = buildRecord(LOCATION, { values: { top: 0, remarks: "Wet", odour: "Diesel" } });
  expect(updateRecord(record, buildInput("strata", { top: 0 })).values).toEqual({
    top: 0,
    odour: "Diesel",
  });
});

test("an edit keeps the record's pack version and activity", () => {
  const record = buildRecord(LOCATION, { packVersion: 1, activityCode: "IP" });
  expect(updateRecord(record, buildInput("strata", { top: 0 }))).toMatchObject({
    packVersion: 1,
    activityCode: "IP",
  });
});

test("a sample gets a barcode", () => {
  expect(SAMPLE.barcode).toBe("P01-BH1-S3");
});

test("another record with a ref gets no barcode", () => {
  expect(createRecord("reading", buildInput("pid", { ref: "P1" })).barcode).toBeNull();
});

test("changing a printed sample's ref keeps the old barcode and outdates the label", () => {
  const record = updateRecord(PRINTED_SAMPLE, buildInput("samples", { ref: "S4" }));
  expect(record).toMatchObject({ barcode: "P01-BH1-S4", previousBarcodes: ["P01-BH1-S3"] });
  expect(isLabelOutdated(record)).toBe(true);
});

test("an edit that keeps the barcode keeps the print time", () => {
  const record = updateRecord(
    PRINTED_SAMPLE,
    buildInput("samples", { ...SAMPLE.values, remarks: "Wet" }),
  );
  expect(record.labelPrintedAt).toBe(PRINTED_SAMPLE.labelPrintedAt);
});

test("renaming a location replaces a barcode that was never printed", () => {
  expect(assignBarcode(SAMPLE, "P01", "BH1A")).toMatchObject({
    barcode: "P01-BH1A-S3",
    previousBarcodes: [],
  });
});

function buildInput(tableKey: string, values: RecordValues): RecordInput {
  const table = getStandardTable(tableKey);
  return { project: PROJECT, location: LOCATION, table, values, userId: "user", now: new Date(0) };
}
