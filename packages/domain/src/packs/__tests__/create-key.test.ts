import * as fc from "fast-check";

import { evaluateExpression } from "../../expressions";
import { createKeyFromLabel } from "../create-key";

test.each([
  ["Core runs", "coreRuns"],
  ["Driller’s log", "drillersLog"],
  ["Qualité", "qualite"],
  ["2nd reading", "field2ndReading"],
  ["%", "field"],
  ["Max", "max2"],
  ["Top", "top3"],
])("the key for %j is %s", (label, expected) => {
  expect(createKeyFromLabel(label, ["top", "top2"])).toBe(expected);
});

test("an expression can reference the key of any label", () => {
  const property = fc.property(fc.string(), (label) => {
    const key = createKeyFromLabel(label, []);
    expect(evaluateExpression(`${key} + 1`, { [key]: 1 }).value).toBe(2);
  });
  fc.assert(property, { seed: 1 });
});
