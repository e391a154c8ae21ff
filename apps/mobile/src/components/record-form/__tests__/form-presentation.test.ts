import { buildField, getStandardTable } from "@rockhead/dev/fixtures/pack-definitions";
import { buildLocation, buildRecord } from "@rockhead/dev/fixtures/synced-rows";

import {
  arrangeFieldRows,
  listRecentCodes,
  listSuggestedReasons,
  toggleReadingBound,
} from "../form-presentation";

const LOCATION = buildLocation("project");

test("numbers and a short choice pair up, and other fields take a row each", () => {
  const rows = arrangeFieldRows(getStandardTable("spt").fields);

  expect(rows.map((row) => row.map(({ key }) => key).join("+"))).toEqual([
    "top+type",
    "spt",
    "casingDepth+waterDepth",
    "hammer",
    "energyRatio",
    "remarks",
  ]);
});

test("recent codes are distinct and still in the picklist", () => {
  const field = buildField("code", { type: "picklist", picklist: ["A", "B", "C"] });
  const records = ["C", "removed", "A", "C"].map((code) =>
    buildRecord(LOCATION, { values: { code } }),
  );

  expect(listRecentCodes(field, records)).toEqual(["C", "A"]);
});

test("a recent reason is suggested before the standard ones", () => {
  const overriddenWarnings = [{ ruleId: "planned-depth", message: "", reason: "Chasing rock" }];

  expect(listSuggestedReasons([buildRecord(LOCATION, { overriddenWarnings })])).toEqual([
    "Chasing rock",
    "Engineer’s instruction",
    "Checked and correct",
  ]);
});

test.each([
  ["0.1", "<0.1"],
  [">0.1", "<0.1"],
  ["<0.1", "0.1"],
  ["Dry", "<"],
])("toggling < on %j gives %j", (text, expectedText) => {
  expect(toggleReadingBound(text, "<")).toBe(expectedText);
});
