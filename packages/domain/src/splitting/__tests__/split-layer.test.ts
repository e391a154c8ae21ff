import { buildRule, getStandardTable } from "@rockhead/dev/fixtures/pack-definitions";
import { buildLocation, buildProject, buildRecord } from "@rockhead/dev/fixtures/synced-rows";

import { findLayerAtDepth, isSplittableTable, splitLayer, type SplitInput } from "..";

const PROJECT = buildProject();
const LOCATION = buildLocation(PROJECT.id);
const LAYER = buildRecord(LOCATION, { values: { top: 1, base: 4, description: "Firm CLAY." } });
const THICKNESS_RULE = buildRule("thickness >= 0.5", { table: "strata", message: "Too thin." });

function splitAtDepth(depth: number, overrides: Partial<SplitInput> = {}) {
  return splitLayer({
    layer: LAYER,
    depth,
    lowerId: "lower",
    table: getStandardTable("strata"),
    rules: [],
    project: { ...PROJECT, packVersion: 2 },
    location: LOCATION,
    depthUnit: "m",
    userId: "user",
    now: new Date("2027-01-08T10:00:00Z"),
    ...overrides,
  });
}

test("the parts meet at the depth and share the description", () => {
  expect(splitAtDepth(2.5)).toMatchObject({
    upper: { id: LAYER.id, base: 2.5, values: { top: 1, base: 2.5, description: "Firm CLAY." } },
    lower: { id: "lower", top: 2.5, values: { top: 2.5, base: 4, description: "Firm CLAY." } },
  });
});

test("the lower part keeps the pack version and creation time of the layer", () => {
  expect(splitAtDepth(2.5)).toMatchObject({
    lower: { packVersion: 1, createdAt: LAYER.createdAt },
  });
});

test("a part that fails a critical rule refuses the split", () => {
  expect(splitAtDepth(3.9, { rules: [THICKNESS_RULE] })).toEqual({
    ok: false,
    message: "Too thin.",
  });
});

test("a part that raises a warning stores the split as its reason", () => {
  expect(splitAtDepth(3.9, { rules: [{ ...THICKNESS_RULE, severity: "warning" }] })).toMatchObject({
    upper: { overriddenWarnings: [] },
    lower: { overriddenWarnings: [{ message: "Too thin.", reason: "Split at 3.90 m" }] },
  });
});

test("a stored override stays only with the part that it applies to", () => {
  const overriddenWarnings = [{ ruleId: "planned-depth", message: "Deep.", reason: "Instructed" }];
  const result = splitAtDepth(2.5, {
    layer: { ...LAYER, overriddenWarnings },
    location: { ...LOCATION, plannedDepth: 2 },
  });
  expect(result).toMatchObject({
    upper: { overriddenWarnings: [] },
    lower: { overriddenWarnings },
  });
});

test.each([0.5, 1, 4, 5])("a depth of %d m is not inside a layer from 1 to 4 m", (depth) => {
  expect(findLayerAtDepth([LAYER], depth)).toBeUndefined();
});

test("core runs cannot be split, since their lengths would be counted twice", () => {
  expect(isSplittableTable(getStandardTable("coreRuns"))).toBe(false);
});
