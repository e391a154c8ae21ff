import { getStandardTable, STANDARD_PACK } from "@rockhead/dev/fixtures/pack-definitions";
import { editTables, updateField } from "@rockhead/domain/pack-edits";
import { checkPack } from "@rockhead/domain/packs";
import { findField } from "@rockhead/domain/tables";

import { describeField } from "../field-presentation";
import { describeDraft, hasProblem, listDistinctProblems } from "../pack-presentation";

const PROBLEMS = checkPack(
  editTables(STANDARD_PACK, { tableKey: "spt" }, (table) =>
    updateField(table, "hammer", { label: "" }),
  ),
);

test("a problem in a shared table is listed once", () => {
  expect([PROBLEMS.length, listDistinctProblems(PROBLEMS).length]).toEqual([3, 1]);
});

test("a field's problem marks only the profiles that have its table", () => {
  expect(["CP", "TP"].map((profileCode) => hasProblem(PROBLEMS, { profileCode }))).toEqual([
    true,
    false,
  ]);
});

test.each([
  ["strata", "top", "Number · m · starts at previous base"],
  ["strata", "thickness", "base - top"],
  ["spt", "type", "Picklist · 2 options · starts as Spoon"],
])("the field %s.%s is summarized as %s", (tableKey, fieldKey, expected) => {
  expect(describeField(findField(getStandardTable(tableKey), fieldKey)!)).toBe(expected);
});

test.each([
  [1, 0, "Draft of v1"],
  [3, 0, "No changes since v2"],
  [3, 2, "2 changes since v2"],
])("version %i with %i changes reads %s", (version, changeCount, expected) => {
  expect(describeDraft(version, changeCount)).toBe(expected);
});
