import * as fc from "fast-check";

import { convertFromMetres, convertToMetres } from "../depth-units";
import { formatDepthRange, formatDepthValue } from "../format-depth";

test.each([
  [0, 1.2, "m", "0.00 – 1.20 m"],
  [0, 3.048, "ft", "0.00 – 10.00 ft"],
  [1.005, null, "m", "1.01 m"],
  [null, null, "m", ""],
] as const)("top %p and base %p in %s read %j", (top, base, depthUnit, expected) => {
  expect(formatDepthRange(top, base, depthUnit)).toBe(expected);
});

test("a depth typed in feet is shown again as typed", () => {
  const property = fc.property(fc.integer({ min: -10_000, max: 1_000_000 }), (hundredths) => {
    const feet = hundredths / 100;
    expect(formatDepthValue(convertToMetres(feet, "ft"), "ft")).toBe(feet.toFixed(2));
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

test("metres convert to feet and back exactly", () => {
  const property = fc.property(fc.nat(1_000_000), (millimetres) => {
    const metres = millimetres / 1000;
    expect(convertToMetres(convertFromMetres(metres, "ft"), "ft")).toBe(metres);
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
