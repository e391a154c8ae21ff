import { randomUUID } from "node:crypto";

import type { Location, LogRecord } from "@rockhead/api-client";
import { STANDARD_PACK } from "@rockhead/dev/fixtures/pack-definitions";
import { buildLocation, buildRecord } from "@rockhead/dev/fixtures/synced-rows";

import { getCompletionStatus } from "..";

const LOCATION = buildLocation(randomUUID());

function buildInterval(tableKey: string, top: number, base: number): LogRecord {
  return buildRecord(LOCATION, { tableKey, values: { top, base } });
}

function getStatus(records: LogRecord[], location: Partial<Location> = {}) {
  return getCompletionStatus({ ...LOCATION, ...location }, records, STANDARD_PACK);
}

test("gaps are listed between strata and down to the final depth", () => {
  const strata = [buildInterval("strata", 0, 1), buildInterval("strata", 2, 3)];
  expect(getStatus(strata, { finalDepth: 5 }).gaps).toEqual([
    { tableKey: "strata", top: 1, base: 2 },
    { tableKey: "strata", top: 3, base: 5 },
  ]);
});

test("a hole with samples and no description is one gap", () => {
  expect(getStatus([buildInterval("samples", 1, 2)]).gaps).toEqual([
    { tableKey: "strata", top: 0, base: 2 },
  ]);
});

test("the driller's log covers a hole without strata", () => {
  expect(getStatus([buildInterval("drillersLog", 0, 2)]).gaps).toEqual([]);
});

test.each([
  [null, false],
  [2.9, false],
  [3, true],
])("a final depth of %s under a log to 3 m is valid: %s", (finalDepth, isValid) => {
  expect(getStatus([buildInterval("strata", 0, 3)], { finalDepth }).hasValidFinalDepth).toBe(
    isValid,
  );
});

test.each<[Partial<Location>, string]>([
  [{}, "missing"],
  [{ easting: 100, northing: 200, positionSource: "planned" }, "planned"],
  [{ lat: 0, lon: 0, positionSource: "gps" }, "measured"],
])("the position %j is %s", (location, expectedPosition) => {
  expect(getStatus([], location).position).toBe(expectedPosition);
});

test("only samples without a printed label are listed", () => {
  const unprintedSample = buildInterval("samples", 1, 2);
  const printedSample = {
    ...buildInterval("samples", 2, 3),
    labelPrintedAt: "2027-01-08T10:00:00Z",
  };
  expect(getStatus([unprintedSample, printedSample]).unprintedSamples).toEqual([unprintedSample]);
});
