import type { LogRecord } from "@rockhead/api-client";

import { findNearestTarget, getDepthY } from "..";
import { createRow, createStratum, layOutRecords } from "./layout-fixtures";

/** Taps the column of the first of `records`, `offsetY` pixels below `depth`. */
function findTappedId(records: LogRecord[], depth: number, offsetY = 0) {
  const { targets, scale } = layOutRecords(records);
  const { box } = targets.find(({ recordId }) => recordId === records[0]!.id)!;
  return findNearestTarget(targets, [box.x + 1, getDepthY(scale, depth) + offsetY])?.recordId;
}

test("a tap beside a 10 mm layer selects it instead of the thick layer under the finger", () => {
  const layers = [createStratum(2, 2.01), createStratum(0, 2), createStratum(2.01, 5)];
  expect(findTappedId(layers, 2, 15)).toBe(layers[0]!.id);
});

test("a tap that just misses a sample selects it", () => {
  const records = [createRow("samples", { top: 2, ref: "S1" }), createStratum(0, 5)];
  expect(findTappedId(records, 2, 27)).toBe(records[0]!.id);
});

test("a tap anywhere along a core run selects it", () => {
  const run = createRow("coreRuns", { top: 0, base: 3 });
  expect(findTappedId([run], 0.1)).toBe(run.id);
});

test("a tap far from every target selects nothing", () => {
  expect(findTappedId([createRow("samples", { top: 4, ref: "S1" })], 1)).toBeUndefined();
});
