import { compareNumbers, roundNumber } from "../precision";

test("1.8 equals 1.2 × 1.5", () => {
  expect(compareNumbers(1.8, 1.2 * 1.5)).toBe(0);
});

test.each([
  [1.005, 2, 1.01],
  [-1.005, 2, -1.01],
  [-0.001, 2, 0],
  [79.95, 1, 80],
])("%d rounded to %d decimals is %d", (value, decimals, expected) => {
  expect(roundNumber(value, decimals)).toBe(expected);
});
