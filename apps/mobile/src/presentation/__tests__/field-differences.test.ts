import { getStandardTable, STANDARD_PACK } from "@rockhead/dev/fixtures/pack-definitions";
import { buildLocation, buildRecord } from "@rockhead/dev/fixtures/synced-rows";

import { flattenRow, listFieldDifferences } from "../field-differences";
import type { FormatContext } from "../field-formatters";

const location = buildLocation("project");
const record = buildRecord(location);
const context: FormatContext = {
  pack: STANDARD_PACK,
  location,
  record,
  table: getStandardTable("strata"),
  depthUnit: "ft",
};

test("a record's fields are in form order, without metadata or mirrored depths", () => {
  const labels = listFieldDifferences({}, flattenRow(record), context).map(({ label }) => label);

  expect(labels).toEqual(["Top", "Base", "Description", "Location"]);
});

test.each([
  ["values.base", 3.048, "Base", "10.00 ft"],
  ["values.removedKey", "Wet", "Other value", "Wet"],
  ["groundLevel", 0, "Ground level", "0.00 ft"],
  ["activityCode", "RC", "Activity", "Rotary coring"],
  ["status", "complete", "Status", "Complete"],
  ["locationId", "other-id", "Location", "Another location"],
  [
    "overriddenWarnings",
    [{ ruleId: "id", message: "Too deep.", reason: "No rock" }],
    "Warnings overridden",
    "Too deep. Reason: No rock",
  ],
])("%s = %j reads as %s: %s", (path, value, label, afterText) => {
  expect(listFieldDifferences({}, { [path]: value }, { ...context, record: null })).toEqual([
    { path, label, beforeText: null, afterText },
  ]);
});

test("a cleared value is listed and an unchanged one is not", () => {
  expect(listFieldDifferences({ locId: "BH1", type: "CP" }, { locId: "BH1" }, context)).toEqual([
    { path: "type", label: "Type", beforeText: "CP", afterText: null },
  ]);
});
