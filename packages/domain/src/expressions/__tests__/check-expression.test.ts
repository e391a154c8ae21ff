import { checkCondition, checkExpression } from "../check-expression";
import { getReferences } from "../parse-expression";

const FIELD_KEYS = ["top", "base"];

test.each([
  ["", "Enter a formula."],
  ["Top + 1", "Did you mean “top”?"],
  ["constructor", "There is no field “constructor”"],
  ["round(top", "A closing bracket is missing."],
  ["top)", "An opening bracket is missing."],
  ['top == "D', "A closing quote is missing."],
  ["top +", "Something is missing at the end."],
  ["top > 1 and", "Something is missing at the end."],
  ["top # base", "mistyped at “# base”"],
  ["top base", "nothing to join them"],
  ["2(top)", "nothing to join them"],
  ["(top + 1)(base)", "before the opening bracket"],
  ["top ^ 2", "“^” can’t be used."],
  ["sqrt(top)", "There is no function “sqrt”."],
  ["if(top, base)", "wrong number of values"],
  ["0 < top < 5", "Compare two values at a time"],
  ["not top > 5", "Put brackets round"],
])("%j is refused with %j", (source, expected) => {
  expect(checkExpression(source, FIELD_KEYS)).toContain(expected);
});

test("the length limit is 1,000 characters", () => {
  expect(checkExpression("top".padEnd(1000), FIELD_KEYS)).toBeNull();
  expect(checkExpression("top".padEnd(1001), FIELD_KEYS)).toContain("1,000 characters");
});

test.each([
  ["abs(", ")"],
  ["(", ")"],
  ["-", ""],
])("%j nests to 32 levels", (opening, closing) => {
  const buildSource = (depth: number) => `${opening.repeat(depth)}top${closing.repeat(depth)}`;
  expect(checkExpression(buildSource(32), FIELD_KEYS)).toBeNull();
  expect(checkExpression(buildSource(33), FIELD_KEYS)).toContain("32 levels");
});

test("arithmetic alone is not a condition", () => {
  expect(checkCondition("base - top", FIELD_KEYS)).toContain("true or false");
});

test("references are distinct, in written order, and exclude functions and text", () => {
  expect(getReferences('if(type == "top", base - base, recovered)')).toEqual([
    "type",
    "base",
    "recovered",
  ]);
});
