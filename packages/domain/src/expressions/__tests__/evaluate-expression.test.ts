import * as fc from "fast-check";

import { createSptValue } from "../../spt";
import { evaluateExpression } from "../evaluate-expression";

const VALUES = {
  top: 2,
  base: 3.5,
  recovered: 1.2,
  type: "U100",
  diameter: "150",
  waterDepth: "Dry",
  notes: "Wet",
  order: 1,
  startedAt: "2027-01-09T08:00:00.000Z",
  endedAt: "2027-01-09T17:00:00.000Z",
  fullDrive: createSptValue([2, 3, 3, 4, 4, 5]),
  shortDrive: createSptValue([8, 12, 50]),
};

test.each([
  ["round(recovered/(base-top)*100,1)", 80],
  ["1 + 2 * -3", -5],
  ["min(top, base, 9) + max(1, abs(-4))", 6],
  ["round(1.005, 2)", 1.01],
  ["round(2.5)", 3],
  ["1.8 > 1.2 * 1.5", false],
  ["0.1 + 0.2 = 0.3", true],
  ["type == “U100”", true],
  ["type != 'D' and not (top > base)", true],
  ["true or false and false", true],
  ['if(top > 1, "deep", "shallow")', "deep"],
  ["diameter / 2", 75],
  ["endedAt > startedAt", true],
  ["isBlank(absent) or absent > 0", true],
  ["top > 5 and absent > 0", false],
  ['notes == "Wet" and order == 1', true],
  ["fullDrive", 16],
  ["isBlank(shortDrive)", false],
])("%s evaluates to %p", (source, expected) => {
  expect(evaluateExpression(source, VALUES).value).toBe(expected);
});

test.each([
  "absent + 1",
  "absent / 0",
  "absent == 1",
  "not absent",
  "if(absent, 1, 2)",
  "top > 1 and absent > 0",
  "waterDepth > 1",
  "shortDrive > 1",
  "1e308 * 10",
  "top +",
])("%s is blank without a warning", (source) => {
  expect(evaluateExpression(source, VALUES)).toEqual({ value: null, hasDivisionByZero: false });
});

test.each(["1 / 0", "round(1 / (0.3 - 0.1 - 0.2)) + 1"])("%s is blank with a warning", (source) => {
  expect(evaluateExpression(source, VALUES)).toEqual({ value: null, hasDivisionByZero: true });
});

test("a division by zero in the branch not taken is ignored", () => {
  expect(evaluateExpression("if(true, 1, 1 / 0)", {})).toEqual({
    value: 1,
    hasDivisionByZero: false,
  });
});

test.each(["constructor", "__proto__", "toString()", "type.length", 'type["length"]', "this"])(
  "%s does not reach JavaScript objects",
  (source) => {
    expect(evaluateExpression(source, VALUES).value).toBeNull();
  },
);

test("integer arithmetic follows the usual precedence", () => {
  const operand = fc.integer({ min: -1000, max: 1000 });
  const property = fc.property(operand, operand, operand, (a, b, c) => {
    const { value } = evaluateExpression("a - b - c * (a + b) + max(a, c)", { a, b, c });
    expect(value).toBeCloseTo(a - b - c * (a + b) + Math.max(a, c));
  });
  fc.assert(property, { seed: 1 });
});

test("any sequence of tokens evaluates to blank, a boolean, text or a finite number", () => {
  const tokens =
    'top type absent constructor 0 1e308 "D" + - * / < == and or not min( if( round( ( ) , . [ ] ? :';
  const property = fc.property(fc.array(fc.constantFrom(...tokens.split(" "))), (parts) => {
    const { value } = evaluateExpression(parts.join(" "), VALUES);
    expect(
      value === null || Number.isFinite(value) || ["boolean", "string"].includes(typeof value),
    ).toBe(true);
  });
  fc.assert(property, { seed: 1, numRuns: 3000 });
});
