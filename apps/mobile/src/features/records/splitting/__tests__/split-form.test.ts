import { randomUUID } from "node:crypto";

import { getStandardTable, STANDARD_PACK } from "@rockhead/dev/fixtures/pack-definitions";
import { buildLocation, buildRecord } from "@rockhead/dev/fixtures/synced-rows";
import type { DepthUnit } from "@rockhead/domain/units";

import { parseSplitDepth } from "../split-form";

const STRATUM = buildRecord(buildLocation(randomUUID()), { values: { top: 1, base: 4 } });

function parseText(text: string, depthUnit: DepthUnit = "m") {
  return parseSplitDepth(text, getStandardTable("strata"), {
    records: [STRATUM],
    pack: STANDARD_PACK,
    depthUnit,
  });
}

test("a depth in feet splits at its length in metres", () => {
  expect(parseText("10", "ft")).toEqual({ ok: true, layer: STRATUM, depth: 3.048 });
});

test("the displayed number of a boundary in feet is not inside the stratum", () => {
  expect(parseText("13.12", "ft")).toMatchObject({ ok: false });
});

test.each([
  ["abc", "Enter a number."],
  ["4,5", "4.50 m isn’t inside any stratum."],
])("%s is refused", (text, message) => {
  expect(parseText(text)).toEqual({ ok: false, message });
});
