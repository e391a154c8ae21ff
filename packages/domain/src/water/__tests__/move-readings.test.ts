import { getStandardTable } from "@rockhead/dev/fixtures/pack-definitions";
import { buildLocation, buildProject, buildRecord } from "@rockhead/dev/fixtures/synced-rows";

import { listReadingMoves } from "..";

const TABLE = getStandardTable("waterReadings");
const LOCATION = buildLocation(buildProject().id);
const STRIKE = buildRecord(LOCATION, { tableKey: "waterStrikes", values: { top: 4.5 } });
const CORRECTED_STRIKE = { ...STRIKE, top: 4.6, values: { top: 4.6 } };
const READING = buildReading(4.5);

function buildReading(top: number) {
  return buildRecord(LOCATION, { tableKey: "waterReadings", values: { top, waterDepth: 3.9 } });
}

test("a reading moves to its strike's corrected depth", () => {
  expect(listReadingMoves(CORRECTED_STRIKE, [STRIKE, READING], TABLE)).toEqual([
    { before: READING, after: { ...READING, top: 4.6, values: { top: 4.6, waterDepth: 3.9 } } },
  ]);
});

test("a reading at another depth does not move", () => {
  expect(listReadingMoves(CORRECTED_STRIKE, [STRIKE, buildReading(8)], TABLE)).toEqual([]);
});

test("a strike whose depth is unchanged moves no reading", () => {
  expect(listReadingMoves(STRIKE, [STRIKE, READING], TABLE)).toEqual([]);
});

test("a new strike moves no reading", () => {
  expect(listReadingMoves(CORRECTED_STRIKE, [READING], TABLE)).toEqual([]);
});

test("a reading stays with a second strike at the previous depth", () => {
  const otherStrike = buildRecord(LOCATION, { tableKey: "waterStrikes", values: { top: 4.5 } });

  expect(listReadingMoves(CORRECTED_STRIKE, [STRIKE, otherStrike, READING], TABLE)).toEqual([]);
});
