import * as fc from "fast-check";

import { formatNumber } from "../format-number";
import { parseDecimal } from "../parse-decimal";

test.each([
  ["1.2", 1.2],
  ["1,2", 1.2],
  [" -.5 ", -0.5],
  ["3.", 3],
])("%j parses as %d", (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(["", ".", "-", "1.2.3", "1,200.5", "1e3", "0x10", "Infinity", "1 2"])(
  "%j is not a number",
  (text) => {
    expect(parseDecimal(text)).toBeNull();
  },
);

test("a formatted number parses back with either decimal separator", () => {
  const property = fc.property(
    fc.integer(),
    fc.constantFrom(".", ","),
    (thousandths, separator) => {
      const value = thousandths / 1000;
      expect(parseDecimal(formatNumber(value, 3).replace(".", separator))).toBe(value);
    },
  );
  fc.assert(property, { seed: 1 });
});

test("any text parses as null or a finite number", () => {
  const property = fc.property(
    fc.string({ unit: fc.constantFrom(..."0123456789.,+-e ") }),
    (text) => {
      expect(Number.isFinite(parseDecimal(text) ?? 0)).toBe(true);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
