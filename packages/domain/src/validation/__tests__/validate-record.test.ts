import {
  buildField,
  buildRule,
  buildTable,
  getStandardTable,
} from "@rockhead/dev/fixtures/pack-definitions";
import { buildRecord } from "@rockhead/dev/fixtures/synced-rows";

import { validateRecord } from "../validate-record";
import { buildInput, LOCATION } from "./validation-fixtures";

test("a blank required field is critical, and zero is not blank", () => {
  expect(validateRecord(buildInput({ top: 0 }))).toMatchObject([
    { severity: "critical", fieldKey: "base", message: "Base is required." },
  ]);
});

test("a hidden field is not required", () => {
  const table = buildTable([
    buildField("a"),
    buildField("b", { required: true, visibleWhen: "a > 0" }),
  ]);
  expect(validateRecord(buildInput({ a: 0 }, { table }))).toEqual([]);
});

test("a required field that an edit reveals blocks the save", () => {
  const table = buildTable([
    buildField("a"),
    buildField("b", { required: true, visibleWhen: "a > 0" }),
  ]);
  const storedRecord = buildRecord(LOCATION, { tableKey: table.key, values: { a: 0 } });
  expect(validateRecord(buildInput({ a: 1 }, { table, storedRecord }))).toMatchObject([
    { fieldKey: "b", isPreexisting: false },
  ]);
});

test("a required field that was imported blank is preexisting", () => {
  const storedRecord = buildRecord(LOCATION, { values: { top: 0 } });
  expect(validateRecord(buildInput({ top: 1 }, { storedRecord }))).toMatchObject([
    { fieldKey: "base", isPreexisting: true },
  ]);
});

test("a base above the top is critical", () => {
  expect(validateRecord(buildInput({ top: 2, base: 1 }))).toMatchObject([
    { ruleId: "depth-order", severity: "critical" },
  ]);
});

test("a base equal to the top is valid", () => {
  expect(validateRecord(buildInput({ top: 2, base: 2 }))).toEqual([]);
});

test("a depth more than 50% past the planned depth is a warning", () => {
  expect(validateRecord(buildInput({ top: 14.5, base: 16 }))).toMatchObject([
    {
      severity: "warning",
      fieldKey: "base",
      message: "16.00 m is more than 50% past the planned depth of 10.00 m.",
    },
  ]);
});

test.each([
  [1.2, 1.8],
  [null, 100],
])("with planned depth %p, a base of %d is valid", (plannedDepth, base) => {
  const location = { ...LOCATION, plannedDepth };
  expect(validateRecord(buildInput({ top: 0, base }, { location }))).toEqual([]);
});

test("a division by zero is a warning on the calculated field", () => {
  const input = buildInput(
    { top: 2, base: 2, recovered: 0 },
    { table: getStandardTable("coreRuns") },
  );
  expect(validateRecord(input)).toMatchObject([{ severity: "warning", fieldKey: "recovery_pct" }]);
});

test("text past the length limit is critical", () => {
  const input = buildInput({ top: 0, base: 1, description: "x".repeat(4001) });
  expect(validateRecord(input)).toMatchObject([{ severity: "critical", fieldKey: "description" }]);
});

describe("a pack rule", () => {
  const table = buildTable([buildField("a"), buildField("b")]);
  const rule = buildRule("b > a");

  test("that is false is reported under the first field it references", () => {
    expect(validateRecord(buildInput({ a: 2, b: 1 }, { table, rules: [rule] }))).toMatchObject([
      { ruleId: rule.id, fieldKey: "b", message: rule.message },
    ]);
  });

  test("passes when its result is blank", () => {
    expect(validateRecord(buildInput({ a: 2 }, { table, rules: [rule] }))).toEqual([]);
  });

  test("is skipped when this profile's table lacks one of its fields", () => {
    const rules = [buildRule("a < 1 or not isBlank(barrel)")];
    expect(validateRecord(buildInput({ a: 2 }, { table, rules }))).toEqual([]);
  });
});

describe("a sample's barcode", () => {
  const table = getStandardTable("samples");
  const values = { top: 1, type: "D", ref: "S1" };
  const sample = buildRecord(LOCATION, { tableKey: "samples", values, barcode: "P01-BH1-S1" });

  test("that is a duplicate is critical and offers an unused ref", () => {
    expect(validateRecord(buildInput(values, { table, records: [sample] }))).toMatchObject([
      {
        severity: "critical",
        isPreexisting: false,
        fix: { label: "Use S2", values: { ref: "S2" } },
      },
    ]);
  });

  test("is compared across locations", () => {
    const records = [{ ...sample, locationId: "other" }];
    expect(validateRecord(buildInput(values, { table, records }))).toMatchObject([
      { ruleId: "duplicate-barcode" },
    ]);
  });

  test("is a duplicate of a sample whose barcode predates a rename of the location", () => {
    const records = [{ ...sample, barcode: "P01-OLD-S1" }];
    expect(validateRecord(buildInput(values, { table, records }))).toMatchObject([
      { ruleId: "duplicate-barcode" },
    ]);
  });

  test("is not a duplicate of itself", () => {
    const input = buildInput(values, { table, records: [sample], storedRecord: sample });
    expect(validateRecord(input)).toEqual([]);
  });

  test("that was already stored as a duplicate is preexisting", () => {
    const storedRecord = { ...sample, id: "synced" };
    const input = buildInput(values, { table, records: [sample], storedRecord });
    expect(validateRecord(input)).toMatchObject([{ isPreexisting: true }]);
  });

  test("must be encodable in Code 128", () => {
    expect(validateRecord(buildInput({ ...values, ref: "É1" }, { table }))).toMatchObject([
      { ruleId: "barcode-characters" },
    ]);
  });
});
