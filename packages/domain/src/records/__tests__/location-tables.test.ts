import {
  buildPack,
  buildTable,
  getStandardTable,
  STANDARD_PACK,
} from "@rockhead/dev/fixtures/pack-definitions";

import { getLocationTables } from "../location-tables";

const PROFILE_TABLES = getLocationTables(STANDARD_PACK, "TP", []);

test("another profile's table that holds records follows the profile's own tables", () => {
  const tables = getLocationTables(STANDARD_PACK, "TP", ["coreRuns", "strata", "coreRuns"]);
  expect(tables).toEqual([...PROFILE_TABLES, getStandardTable("coreRuns")]);
});

test("a table that only an earlier version has stays while it holds records", () => {
  const removedTable = buildTable([]);
  const tables = getLocationTables(STANDARD_PACK, "TP", ["probes"], [buildPack([removedTable])]);
  expect(tables).toEqual([...PROFILE_TABLES, removedTable]);
});
