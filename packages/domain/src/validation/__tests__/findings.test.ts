import { buildOverriddenWarnings, getBlockingFindings } from "../findings";
import { validateRecord } from "../validate-record";
import { buildInput, buildStratum } from "./validation-fixtures";

const OVERRIDE = {
  ruleId: "planned-depth",
  message: "16.00 m is more than 50% past the planned depth of 10.00 m.",
  reason: "Engineer’s instruction",
};
const REASONS = { [OVERRIDE.ruleId]: OVERRIDE.reason };
const NEW_WARNINGS = validateRecord(buildInput({ top: 0, base: 16 }));

test("a warning blocks the save until it has a reason", () => {
  expect(getBlockingFindings(NEW_WARNINGS, { [OVERRIDE.ruleId]: " " })).toHaveLength(1);
  expect(getBlockingFindings(NEW_WARNINGS, REASONS)).toEqual([]);
});

test("a reason is stored with the warning's message", () => {
  expect(buildOverriddenWarnings(NEW_WARNINGS, REASONS)).toEqual([OVERRIDE]);
});

test("a reason does not override a critical finding", () => {
  const findings = validateRecord(buildInput({ top: 2, base: 1 }));
  expect(getBlockingFindings(findings, { "depth-order": "Checked" })).toHaveLength(1);
});

test("an imported violation is reported but does not block an edit of another field", () => {
  const input = buildInput(
    { top: 2, base: 1, remarks: "Wet" },
    { storedRecord: buildStratum(2, 1) },
  );
  const findings = validateRecord(input);
  expect(findings).toMatchObject([{ ruleId: "depth-order" }]);
  expect(getBlockingFindings(findings)).toEqual([]);
});

describe("a stored override", () => {
  const storedRecord = buildStratum(0, 16);
  const validateBase = (base: number) =>
    validateRecord(buildInput({ top: 1, base }, { storedRecord }));

  test("is kept while the offending value is unchanged", () => {
    expect(getBlockingFindings(validateBase(16))).toEqual([]);
    expect(buildOverriddenWarnings(validateBase(16), {}, [OVERRIDE])).toEqual([OVERRIDE]);
  });

  test("is asked for again when the offending value changes", () => {
    expect(getBlockingFindings(validateBase(15.5))).toHaveLength(1);
  });

  test("is removed once the warning no longer applies", () => {
    expect(buildOverriddenWarnings(validateBase(12), {}, [OVERRIDE])).toEqual([]);
  });
});
