import type { TableDef } from "@rockhead/api-client";
import { buildField, buildTable } from "@rockhead/dev/fixtures/pack-definitions";

import {
  addField,
  applyChanges,
  buildPicklistChanges,
  buildTypeChanges,
  buildTypeRestoration,
  listPicklistOptions,
  removeField,
  swapFields,
  updateField,
} from "..";
import { getOrderedFields } from "../../tables";

const TABLE = buildTable([
  buildField("base", { order: 5 }),
  buildField("top", { order: 2, unit: "m" }),
  buildField("blows", { order: 9 }),
]);
const BARREL = buildField("barrel", {
  type: "picklist",
  picklist: ["PQ", "HQ"],
  picklistLabels: { PQ: "Wireline PQ" },
});

function listKeys(table: TableDef) {
  return getOrderedFields(table).map(({ key }) => key);
}

test("an added field comes last on the form", () => {
  expect(listKeys(addField(TABLE, buildField("torque")))).toEqual([
    "top",
    "base",
    "blows",
    "torque",
  ]);
});

test("adding a key that the table has keeps the existing field", () => {
  expect(addField(TABLE, buildField("top", { label: "Other" }))).toEqual(TABLE);
});

test("removing a field keeps the order of the others", () => {
  expect(listKeys(removeField(TABLE, "blows"))).toEqual(["top", "base"]);
});

test("two fields swap in form order", () => {
  expect(listKeys(swapFields(TABLE, "base", "blows"))).toEqual(["top", "blows", "base"]);
});

test("a swap with a missing field keeps the order", () => {
  expect(listKeys(swapFields(TABLE, "base", "torque"))).toEqual(["top", "base", "blows"]);
});

test("a change to undefined removes the setting", () => {
  expect(updateField(TABLE, "top", { unit: undefined }).fields[1]).not.toHaveProperty("unit");
});

test("a new type clears the settings that it lacks", () => {
  const field = buildField("top", { unit: "m", decimals: 2, default: { kind: "previousBase" } });

  expect(applyChanges(field, buildTypeChanges(field, "text"))).toStrictEqual(
    buildField("top", { type: "text" }),
  );
});

test("a new type keeps the settings that suit it", () => {
  const settings = { unit: "mm", default: { kind: "carryForward" } } as const;

  expect(buildTypeChanges(buildField("diameter", settings), "int")).toMatchObject(settings);
});

test("restoring the published type brings back the picklist", () => {
  const changedField = applyChanges(BARREL, buildTypeChanges(BARREL, "text"));

  expect(applyChanges(changedField, buildTypeRestoration(changedField, BARREL))).toEqual(BARREL);
});

test("restoring the published unit changes nothing else", () => {
  const field = buildField("top", { unit: "mm", decimals: 0 });

  expect(buildTypeRestoration(field, buildField("top", { unit: "m" }))).toStrictEqual({
    unit: "m",
  });
});

test("a picklist is unchanged by conversion to options and back", () => {
  expect(applyChanges(BARREL, buildPicklistChanges(listPicklistOptions(BARREL)))).toEqual(BARREL);
});
