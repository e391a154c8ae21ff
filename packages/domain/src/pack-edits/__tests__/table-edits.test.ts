import { randomUUID } from "node:crypto";

import type { PackDefinition, TableDef } from "@rockhead/api-client";
import {
  buildPack,
  getStandardTable,
  STANDARD_PACK,
} from "@rockhead/dev/fixtures/pack-definitions";

import {
  addProfile,
  addTable,
  createLinkedRecordTemplate,
  editTables,
  isTableUniform,
  removeProfile,
  removeTable,
} from "..";
import { createBlankPack, STANDARD_PROFILES } from "../../pack-templates";
import { checkPack } from "../../packs";
import { getTableVariants } from "../../tables";

const renameTable = (table: TableDef) => ({ ...table, label: "Tests" });

function listSptLabels(pack: PackDefinition) {
  return getTableVariants(pack, "spt").map(({ label }) => label);
}

function countRules(pack: PackDefinition, tableKey: string) {
  return pack.rules.filter(({ table }) => table === tableKey).length;
}

test("an edit in one profile leaves the profiles that share the table object", () => {
  const pack = editTables(STANDARD_PACK, { tableKey: "spt", profileCode: "RC" }, renameTable);

  expect(listSptLabels(pack)).toEqual(["SPT", "Tests", "SPT"]);
});

test("an edit without a profile reaches every profile that has the table", () => {
  const pack = editTables(STANDARD_PACK, { tableKey: "spt" }, renameTable);

  expect(listSptLabels(pack)).toEqual(["Tests", "Tests", "Tests"]);
});

test("a table edited in one profile is not uniform", () => {
  const pack = editTables(STANDARD_PACK, { tableKey: "spt", profileCode: "RC" }, renameTable);
  expect(isTableUniform(pack, "spt")).toBe(false);
});

test("a table edited in every profile stays uniform", () => {
  const pack = editTables(STANDARD_PACK, { tableKey: "spt" }, renameTable);
  expect(isTableUniform(pack, "spt")).toBe(true);
});

test("a table's rules stay while another profile has the table", () => {
  expect(removeTable(STANDARD_PACK, "CP", "spt").rules).toEqual(STANDARD_PACK.rules);
});

test("removing the last profile that has a table removes the table's rules", () => {
  expect(countRules(removeProfile(STANDARD_PACK, "RC"), "coreRuns")).toBe(0);
});

test("removing a table removes the linked records that offer it", () => {
  const pack = buildPack([getStandardTable("spt"), getStandardTable("samples")]);

  expect(checkPack(removeTable(pack, "CP", "samples"))).toEqual([]);
});

test("a standard table that is new to the pack brings its rules", () => {
  const pack = addTable(buildPack([]), "CP", getStandardTable("coreRuns"), randomUUID);

  expect(pack.rules).toHaveLength(countRules(STANDARD_PACK, "coreRuns"));
});

test("a table that another profile has brings no rules", () => {
  const pack = addTable(STANDARD_PACK, "CP", getStandardTable("coreRuns"), randomUUID);

  expect(pack.rules).toEqual(STANDARD_PACK.rules);
});

test.each(STANDARD_PROFILES)("a blank pack with only $name can be published", (profile) => {
  expect(checkPack(addProfile(createBlankPack(), profile, randomUUID))).toEqual([]);
});

test("a new linked record copies the depths that both tables have", () => {
  expect(createLinkedRecordTemplate(getStandardTable("spt"), getStandardTable("samples"))).toEqual({
    tableKey: "samples",
    values: { top: "top" },
  });
});
