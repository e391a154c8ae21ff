import { buildField, buildTable, getStandardTable } from "@rockhead/dev/fixtures/pack-definitions";

import { createSptValue } from "../../spt";
import type { RecordValues } from "../../tables";
import { summarizeRecord } from "../record-summary";

test.each<[string, string, RecordValues]>([
  [
    "strata",
    "Firm CLAY. Wet.",
    { top: 0, base: 1, description: "Firm CLAY.\nWet.", legendCode: "201" },
  ],
  ["samples", "S3 · U100 · Liner", { top: 2, ref: "S3", type: "U100", container: "Liner" }],
  ["spt", "Spoon · N=16 (2,3/3,4,4,5)", { type: "S", spt: createSptValue([2, 3, 3, 4, 4, 5]) }],
  ["coreRuns", "Recovery 80.0% · SCR 60.0%", { top: 2, base: 3.5, recovered: 1.2, solidCore: 0.9 }],
  ["casing", "Diameter 150 mm", { top: 6, diameter: 150 }],
  ["casing", "", { top: 6 }],
])("a record in %s is summarised as %j", (tableKey, expected, values) => {
  expect(summarizeRecord(getStandardTable(tableKey), values, "m")).toBe(expected);
});

test("a calculated value is listed however many fields precede it", () => {
  const fields = [
    buildField("a"),
    buildField("b"),
    buildField("c"),
    buildField("sum", { formula: "a + b + c" }),
  ];
  expect(summarizeRecord(buildTable(fields), { a: 1, b: 2, c: 3 }, "m")).toBe("sum 6 · a 1 · b 2");
});
