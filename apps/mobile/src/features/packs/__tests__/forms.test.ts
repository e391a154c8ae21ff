import { getStandardTable, STANDARD_PACK } from "@rockhead/dev/fixtures/pack-definitions";

import {
  normalizeOption,
  validateNewField,
  validateNewProfile,
  validateOption,
} from "../item-forms";
import { BLANK_SOURCE, getPackName, STANDARD_SOURCE, validateNewPack } from "../new-pack-form";

const PACKS = [{ id: "first", name: "UK standard", versions: [] }];

test("a second pack from the template gets a name of its own", () => {
  expect(getPackName({ source: STANDARD_SOURCE, name: null }, PACKS)).toBe("UK standard 2");
});

test("a copy is named after its source", () => {
  expect(getPackName({ source: "first", name: null }, PACKS)).toBe("Copy of UK standard");
});

test("a blank pack needs a typed name", () => {
  expect(validateNewPack({ source: BLANK_SOURCE, name: null }, [])).toHaveProperty("name");
});

test("a profile code is unique whatever its case", () => {
  expect(validateNewProfile({ name: "Probing", code: " cp" }, STANDARD_PACK)).toEqual({
    code: "Cable percussion already has this code.",
  });
});

test("a field label is unique in its table", () => {
  expect(
    validateNewField({ label: "top", type: "text" }, getStandardTable("strata")),
  ).toHaveProperty("label");
});

test("an option without a code uses its label", () => {
  expect(normalizeOption({ label: " Tub ", code: "" })).toEqual({ label: "Tub", code: "Tub" });
});

test("an option code is unique in its picklist", () => {
  expect(validateOption({ label: "Bag", code: "B" }, [{ label: "Bulk", code: "B" }])).toEqual({
    code: "Bulk already has the code B.",
  });
});
