import { buildField } from "@rockhead/dev/fixtures/pack-definitions";
import * as fc from "fast-check";

import { formatFieldText, formatFieldValue } from "../format-field-value";
import { parseFieldText } from "../parse-field-text";

const FIELDS = {
  depth: buildField("top", { unit: "m", decimals: 2 }),
  percentage: buildField("recovery", { unit: "%", decimals: 1 }),
  int: buildField("diameter", { type: "int", unit: "mm" }),
  reading: buildField("waterDepth", { type: "reading", unit: "m", decimals: 2 }),
  date: buildField("testedOn", { type: "date" }),
  datetime: buildField("takenAt", { type: "datetime" }),
  bool: buildField("isSealed", { type: "bool" }),
  picklist: buildField("type", { type: "picklist", picklistLabels: { S: "Spoon" } }),
};
const INSTANT = new Date(2027, 0, 9, 10, 24).toISOString();

test.each([
  ["depth", "1,2", "m", 1.2],
  ["depth", "10", "ft", 3.048],
  ["depth", " ", "m", undefined],
  ["int", "150", "ft", 150],
  ["reading", "-0.3", "m", -0.3],
  ["reading", " Dry ", "ft", "Dry"],
  ["reading", ">10", "ft", ">3.048"],
  ["reading", "about 5", "ft", "about 5 ft"],
  ["reading", "1.2-1.5", "m", "1.2-1.5"],
  ["date", "9/1/2027", "m", "2027-01-09"],
  ["datetime", "09/01/2027 10:24", "m", INSTANT],
  ["bool", "no", "m", false],
] as const)("%s text %j in %s is parsed", (fieldName, text, depthUnit, expected) => {
  expect(parseFieldText(FIELDS[fieldName], text, depthUnit)).toEqual({ value: expected });
});

test.each([
  ["depth", "1.2.3", "Enter a number."],
  ["depth", "10000000000", "This number is too large."],
  ["int", "1.5", "Enter a whole number."],
  ["int", "1,000", "Enter a whole number."],
  ["reading", "1..5", "Enter a number."],
  ["reading", "<", "Enter a number."],
  ["reading", "-", "Enter a number."],
  ["date", "31/02/2027", "Enter a date like 31/01/2027."],
  ["date", "9/1/27", "Enter a date like 31/01/2027."],
] as const)("%s text %j is refused with %j", (fieldName, text, error) => {
  expect(parseFieldText(FIELDS[fieldName], text, "m")).toEqual({ error });
});

test.each([
  ["1.20 m", "depth", 1.2, "m"],
  ["3.94 ft", "depth", 1.2, "ft"],
  ["80.0%", "percentage", 80, "ft"],
  ["Dry", "reading", "Dry", "m"],
  [">10.00 ft", "reading", ">3.048", "ft"],
  ["9 Jan 2027", "date", "2027-01-09", "m"],
  ["9 Jan 2027 10:24", "datetime", INSTANT, "m"],
  ["Spoon", "picklist", "S", "m"],
  ["constructor", "picklist", "constructor", "m"],
  ["", "depth", undefined, "m"],
] as const)("%j is displayed for a %s value", (expected, fieldName, value, depthUnit) => {
  expect(formatFieldValue(FIELDS[fieldName], value, depthUnit)).toBe(expected);
});

test("an untouched field keeps its exact value, whatever its type and unit", () => {
  const property = fc.property(
    fc.constantFrom(...Object.values(FIELDS)),
    fc.oneof(fc.double({ min: -1000, max: 1000, noNaN: true }), fc.string(), fc.boolean()),
    fc.constantFrom("m", "ft"),
    (field, value, depthUnit) => {
      const text = formatFieldText(field, value, depthUnit);
      expect(parseFieldText(field, text, depthUnit, value)).toEqual({ value });
    },
  );
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
