import { buildField, buildTable, getStandardTable } from "@rockhead/dev/fixtures/pack-definitions";

import type { RecordValues } from "../../tables";
import { resolveFormState } from "../form-state";

const CORE_RUNS = getStandardTable("coreRuns");
const SAMPLES = getStandardTable("samples");

test("formulas run in dependency order, whatever the field order", () => {
  const table = buildTable([
    buildField("c", { formula: "b * 2" }),
    buildField("b", { formula: "a + 0.2" }),
    buildField("a"),
  ]);
  expect(resolveFormState(table, { a: 0.1 }).values).toEqual({ a: 0.1, b: 0.3, c: 0.6 });
});

test("cyclic formulas are blank", () => {
  const table = buildTable([buildField("a", { formula: "b" }), buildField("b", { formula: "a" })]);
  expect(resolveFormState(table, {}).values).toEqual({});
});

test("an imported result is shown until the formula has its inputs", () => {
  const stored = { top: 2, base: 3.5, recovery_pct: 95 };
  expect(resolveFormState(CORE_RUNS, stored, stored).values.recovery_pct).toBe(95);
  expect(
    resolveFormState(CORE_RUNS, { ...stored, recovered: 1.2 }, stored).values.recovery_pct,
  ).toBe(80);
});

test("a conditional field is visible only while its condition is true", () => {
  expect(getVisibleSampleKeys({ type: "U100" })).toContain("blowCount");
  expect(getVisibleSampleKeys({ type: "D" })).not.toContain("blowCount");
  expect(getVisibleSampleKeys({})).not.toContain("blowCount");
});

test("unsaved input in a field that became hidden is not stored", () => {
  expect(resolveFormState(SAMPLES, { type: "D", blowCount: 32 }).valuesToStore).toEqual({
    type: "D",
  });
});

test("a field with a stored value stays visible whatever its condition", () => {
  const stored = { type: "U", blowCount: 32 };
  expect(getVisibleSampleKeys(stored, stored)).toContain("blowCount");
});

test("hiding a field also hides the fields that depend on it", () => {
  const table = buildTable([
    buildField("a"),
    buildField("b", { visibleWhen: "a > 0" }),
    buildField("c", { visibleWhen: "b > 0" }),
  ]);
  expect(resolveFormState(table, { a: 0, b: 1, c: 1 }).valuesToStore).toEqual({ a: 0 });
});

function getVisibleSampleKeys(values: RecordValues, storedValues?: RecordValues): string[] {
  return resolveFormState(SAMPLES, values, storedValues).visibleFields.map((field) => field.key);
}
