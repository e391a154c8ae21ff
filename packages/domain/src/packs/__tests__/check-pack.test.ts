import type { FieldDef, TableDef } from "@rockhead/api-client";
import {
  buildField,
  buildPack,
  buildRule,
  buildTable,
} from "@rockhead/dev/fixtures/pack-definitions";

import { checkPack } from "../check-pack";

test.each<[string, Partial<FieldDef>]>([
  ["There is no field “missing”", { formula: "missing + 1" }],
  ["Show when: There is no field", { visibleWhen: "missing > 1" }],
  ["uses its own result", { formula: "b + 1" }],
  ["also called “a”", { key: "a" }],
  ["can’t be a name in formulas", { key: "__proto__" }],
  ["Add at least one option", { type: "picklist" }],
  ["listed twice", { type: "picklist", picklist: ["D", "D"] }],
  ["doesn’t suit this type", { default: { kind: "now" } }],
  ["isn’t a value that this field can hold", { default: { kind: "constant", value: "ten" } }],
  ["Write the AGS heading", { agsHeading: "depth" }],
])("a field is reported with %j", (expected, overrides) => {
  const field = buildField("b", overrides);
  expect(checkPack(buildPackWithFields(buildField("a"), field))).toEqual([
    {
      address: { kind: "field", profileCode: "CP", tableKey: "probes", fieldKey: field.key },
      subject: "Cable percussion › Probes › b",
      message: expect.stringContaining(expected),
    },
  ]);
});

test("a cycle is reported on its fields, not on those that depend on it", () => {
  const pack = buildPackWithFields(
    buildField("c", { formula: "a" }),
    buildField("a", { formula: "b" }),
    buildField("b", { formula: "a" }),
  );
  expect(checkPack(pack)).toMatchObject([
    { address: { fieldKey: "a" } },
    { address: { fieldKey: "b" } },
  ]);
});

test.each<[string, Partial<TableDef>]>([
  ["Add at least one field", { fields: [] }],
  ["no longer here", { depthKeys: { top: "missing" } }],
  ["must be a number in m", { depthKeys: { top: "a" } }],
  ["different fields", { depthKeys: { top: "a", base: "a" } }],
  ["so that overlaps can be checked", { forbidsOverlap: true }],
  ["no longer exists", { linkedRecordTemplates: [{ tableKey: "samples", values: {} }] }],
  ["has no field “b”", { linkedRecordTemplates: [{ tableKey: "probes", values: { b: "a" } }] }],
])("a table is reported with %j", (expected, overrides) => {
  expect(checkPack(buildPack([buildTable([buildField("a")], overrides)]))).toMatchObject([
    { address: { kind: "table", tableKey: "probes" }, message: expect.stringContaining(expected) },
  ]);
});

test.each([
  ["There is no field", buildRule("missing > 1")],
  ["true or false", buildRule("a + 1")],
  ["Use at least one field", buildRule("1 > 2")],
  ["Choose the table", buildRule("a > 1", { table: "missing" })],
  ["Write the message", buildRule("a > 1", { message: "" })],
])("a rule is reported with %j", (expected, rule) => {
  expect(checkPack(buildPack([buildTable([buildField("a")])], [rule]))).toMatchObject([
    { address: { kind: "rule", ruleId: rule.id }, message: expect.stringContaining(expected) },
  ]);
});

test.each([
  ["Add the ready-made field Ref", buildField("type")],
  ["can’t be calculated", buildField("ref", { formula: "1" })],
])("a samples table that gives no barcode is reported with %j", (expected, field) => {
  expect(checkPack(buildPack([buildTable([field], { key: "samples" })]))).toMatchObject([
    { address: { kind: "table" }, message: expect.stringContaining(expected) },
  ]);
});

test("a field's type must match across profiles", () => {
  const pack = buildPackWithFields(buildField("a"));
  const tables = [buildTable([buildField("a", { type: "text" })])];
  pack.profiles.push({ code: "TP", name: "Trial pitting", tables });
  expect(checkPack(pack)).toMatchObject([
    { address: { profileCode: "CP" } },
    { address: { profileCode: "TP" } },
  ]);
});

test("a field's unit must match every published version, not only the latest", () => {
  const publishedVersions = [
    buildPackWithFields(buildField("a", { unit: "m" })),
    buildPackWithFields(buildField("b")),
  ];
  const draft = buildPackWithFields(buildField("a", { unit: "mm" }));
  expect(checkPack(draft, publishedVersions)).toMatchObject([
    { message: expect.stringContaining("published as “Number” in m.") },
  ]);
});

function buildPackWithFields(...fields: FieldDef[]) {
  return buildPack([buildTable(fields)]);
}
