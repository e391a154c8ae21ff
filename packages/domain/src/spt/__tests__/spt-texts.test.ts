import { formatSptTexts, type IncrementText, parseSptTexts } from "../spt-texts";
import { createSptValue } from "../spt-value";

function parseFirstIncrement(text: IncrementText) {
  return parseSptTexts([text, ...formatSptTexts(undefined).slice(1)]);
}

test("a short drive survives formatting and parsing", () => {
  const value = createSptValue([0, 12, 30, 20], [null, null, null, 35]);

  expect(parseSptTexts(formatSptTexts(value))).toEqual({ value });
});

test("untouched texts keep an imported result", () => {
  const imported = { nValue: 16, reportText: "N=16", totalPenetrationMm: 450 };
  const value = { ...createSptValue([]), imported };

  expect(parseSptTexts(formatSptTexts(value), value).value).toBe(value);
});

test("clearing every increment makes the field blank", () => {
  expect(parseSptTexts(formatSptTexts(undefined), createSptValue([4]))).toEqual({});
});

test.each([
  ["1.5", "", "Enter blows as a whole number up to 999."],
  ["25", "80", "Enter a penetration from 0 to 75 mm."],
  ["", "40", "Enter the blows for the short drive."],
])("blows %j with penetration %j are refused", (blows, penetration, error) => {
  expect(parseFirstIncrement({ blows, penetration })).toEqual({ error });
});
