import type { LogRecord } from "@rockhead/api-client";

import { findNearestTarget, getDepthY } from "..";
import { buildTableRecord, buildStratum, layOutRecords } from "./layout-fixtures";

/** Taps the column of the first of `records`, `offsetY` pixels below `depth`. */
function findTappedId(records: LogRecord[], depth: number, offsetY = 0) {
  const { targets, scale } = layOutRecords(records);
  const { box } = targets.find(({ recordId }) => recordId === records[0]!.id)!;
  return findNearestTarget(targets, [box.x + 1, getDepthY(scale, depth) + offsetY])?.recordId;
}

test("a tap beside a 10 mm layer selects it instead of the thick layer under the finger", () => {
  const layers = [buildStratum(2, 2.01), buildStratum(0, 2), buildStratum(2.01, 5)];
  expect(findTappedId(layers, 2, 15)).toBe(layers[0]!.id);
});

test("a tap that just misses a sample selects it", () => {
  const records = [buildTableRecord("samples", { top: 2, ref: "S1" }), buildStratum(0, 5)];
  expect(findTappedId(records, 2, 27)).toBe(records[0]!.id);
});

test("a tap anywhere along a core run selects it", () => {
  const run = buildTableRecord("coreRuns", { top: 0, base: 3 });
  expect(findTappedId([run], 0.1)).toBe(run.id);
});

test("a tap far from every target selects nothing", () => {
  expect(findTappedId([buildTableRecord("samples", { top: 4, ref: "S1" })], 1)).toBeUndefined();
});
