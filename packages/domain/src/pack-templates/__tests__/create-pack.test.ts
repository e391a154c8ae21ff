import { getStandardTable, STANDARD_PACK } from "@rockhead/dev/fixtures/pack-definitions";

import { checkPack } from "../../packs";
import { FIELD_KEYS, TABLE_KEYS } from "../../tables";
import { createBlankPack } from "../create-pack";

test("the standard pack passes the checks for publishing", () => {
  expect(checkPack(STANDARD_PACK)).toEqual([]);
});

test("the standard pack has every table in TABLE_KEYS", () => {
  const tableKeys = STANDARD_PACK.profiles.flatMap(({ tables }) => tables.map(({ key }) => key));
  expect(new Set(tableKeys)).toEqual(new Set(Object.values(TABLE_KEYS)));
});

test.each(Object.entries(FIELD_KEYS))(
  "the standard %s table has every field in FIELD_KEYS",
  (tableKey, expectedKeys) => {
    const fieldKeys = getStandardTable(tableKey).fields.map(({ key }) => key);
    expect(fieldKeys).toEqual(expect.arrayContaining(Object.values(expectedKeys)));
  },
);

test("a blank pack lacks only a profile", () => {
  expect(checkPack(createBlankPack())).toMatchObject([
    { message: "Add at least one activity profile." },
  ]);
});
