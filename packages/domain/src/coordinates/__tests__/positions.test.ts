import { calculateDistanceM } from "..";

test("a degree of longitude at 60° is half as long as a degree of latitude", () => {
  const origin = { lat: 60, lon: 0 };
  expect(calculateDistanceM(origin, { lat: 60.001, lon: 0 })).toBeCloseTo(111.2, 1);
  expect(calculateDistanceM(origin, { lat: 60, lon: 0.001 })).toBeCloseTo(55.6, 1);
});
