import type { LogRecord } from "@rockhead/api-client";
import { getStandardTable } from "@rockhead/dev/fixtures/pack-definitions";
import { buildLocation, buildRecord } from "@rockhead/dev/fixtures/synced-rows";

import type { RecordValues } from "../../tables";
import { createDefaultValues } from "../default-values";

const LOCATION = buildLocation("project");
const NOW = new Date(2027, 0, 9, 0, 30);

test("the first sample gets ref S1, the time and the user", () => {
  expect(getDefaults("samples", [])).toEqual({
    ref: "S1",
    takenAt: NOW.toISOString(),
    sampler: "Asha",
  });
});

test("a date defaults to the local day", () => {
  expect(getDefaults("pid", []).testedOn).toBe("2027-01-09");
});

test("a constant default is applied", () => {
  expect(getDefaults("spt", [])).toEqual({ type: "S" });
});

test("the first stratum starts at ground level", () => {
  expect(getDefaults("strata", [buildSample({ top: 5 })])).toEqual({ top: 0 });
});

test("the next stratum starts at the deepest undeleted base", () => {
  const records = [
    buildRecord(LOCATION, { values: { top: 1.2, base: 3 } }),
    buildRecord(LOCATION, { values: { top: 3, base: 4 }, deleted: true }),
    buildRecord(LOCATION, { values: { top: 0, base: 1.2 } }),
  ];
  expect(getDefaults("strata", records).top).toBe(3);
});

test("carry forward breaks a depth tie by creation order", () => {
  const records = [
    buildSample({ top: 2, type: "U100" }, { createdAt: "2027-01-09T10:00:00Z" }),
    buildSample({ top: 2, type: "D" }, { createdAt: "2027-01-09T09:00:00Z" }),
  ];
  expect(getDefaults("samples", records).type).toBe("U100");
});

test("with a prefilled top, carry forward uses the record above it", () => {
  const records = [buildSample({ top: 1, type: "B" }), buildSample({ top: 5, type: "D" })];
  expect(getDefaults("samples", records, { top: 2 })).toMatchObject({ top: 2, type: "B" });
});

test("a code that the picklist does not offer is not carried forward", () => {
  expect(getDefaults("samples", [buildSample({ type: "AMAL" })]).type).toBeUndefined();
});

test.each([
  [["S9", "S10", "S2"], "S11"],
  [["007"], "008"],
  [["S1", "S2", "ES7"], "S3"],
  [["spare"], "S1"],
])("the ref after %j is %s", (refs, expected) => {
  const records = refs.map((ref) => buildSample({ ref }));
  expect(getDefaults("samples", records).ref).toBe(expected);
});

test("a deleted sample's ref is not reused", () => {
  expect(getDefaults("samples", [buildSample({ ref: "S1" }, { deleted: true })]).ref).toBe("S2");
});

function buildSample(values: RecordValues, overrides: Partial<LogRecord> = {}): LogRecord {
  return buildRecord(LOCATION, { tableKey: "samples", values, ...overrides });
}

function getDefaults(tableKey: string, records: LogRecord[], prefilledValues?: RecordValues) {
  const table = getStandardTable(tableKey);
  return createDefaultValues({ table, records, prefilledValues, now: NOW, userName: "Asha" });
}
