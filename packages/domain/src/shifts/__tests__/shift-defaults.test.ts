import { randomUUID } from "node:crypto";

import type { LogRecord } from "@rockhead/api-client";
import { getStandardTable } from "@rockhead/dev/fixtures/pack-definitions";
import { buildLocation, buildRecord } from "@rockhead/dev/fixtures/synced-rows";

import {
  findOpenShift,
  getCarriedShiftValues,
  getLastProgressValues,
  supportsOpenShifts,
} from "..";

const LOCATION = buildLocation(randomUUID());
const MONDAY = "2027-01-04T08:00:00Z";
const TUESDAY = "2027-01-05T08:00:00Z";
const PROGRESS_TABLE = getStandardTable("progress");

function buildTableRecord(
  tableKey: string,
  values: LogRecord["values"],
  createdAt = MONDAY,
): LogRecord {
  return buildRecord(LOCATION, { tableKey, values, createdAt });
}

test("the latest shift is open while it has no end", () => {
  const shift = buildTableRecord("shifts", { startedAt: TUESDAY });
  expect(findOpenShift([shift, buildTableRecord("shifts", { startedAt: MONDAY })])).toBe(shift);
});

test("a shift without an end is not open once a later one has ended", () => {
  const shifts = [
    buildTableRecord("shifts", { startedAt: MONDAY }),
    buildTableRecord("shifts", { startedAt: TUESDAY, endedAt: TUESDAY }),
  ];
  expect(findOpenShift(shifts)).toBeUndefined();
});

test("only the rig and crew of the latest shift are carried", () => {
  const shifts = [
    buildTableRecord("shifts", {
      startedAt: TUESDAY,
      rig: "Dando 3000",
      crew: "Tom",
      weather: "Fine",
    }),
    buildTableRecord("shifts", { startedAt: MONDAY, rig: "Dando 2000" }),
  ];
  expect(getCarriedShiftValues(shifts)).toEqual({ rig: "Dando 3000", crew: "Tom" });
});

test("progress in a new hole starts at ground level", () => {
  expect(getLastProgressValues(PROGRESS_TABLE, [])).toEqual({ top: 0 });
});

test("progress takes the greatest depth and the newest casing and water depths of any table", () => {
  const records = [
    buildTableRecord("progress", { top: 2, casingDepth: 1.5, waterDepth: "Dry" }),
    buildTableRecord("strata", { top: 0, base: 6.5 }),
    buildTableRecord("casing", { top: 6 }, TUESDAY),
    buildTableRecord("waterReadings", { top: 3.4, waterDepth: 2.7 }, TUESDAY),
  ];
  expect(getLastProgressValues(PROGRESS_TABLE, records)).toEqual({
    top: 6.5,
    casingDepth: 6,
    waterDepth: 2.7,
  });
});

test.each([
  ["rig", true],
  ["endedAt", false],
  ["drillerSignature", false],
])("a Shifts table that requires %s supports open shifts: %s", (requiredKey, isSupported) => {
  const table = getStandardTable("shifts");
  const fields = table.fields.map((field) => ({ ...field, required: field.key === requiredKey }));
  expect(supportsOpenShifts([{ ...table, fields }])).toBe(isSupported);
});
