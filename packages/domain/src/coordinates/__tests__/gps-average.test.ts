import { isAccuracyPoor, type GpsFix } from "..";
import { averageFixes } from "../gps-average";

const START_TIME_MS = 1_000;

function averageOverrides(...overrides: Partial<GpsFix>[]) {
  const baseFix = { lat: 52, lon: -1, accuracyM: 4, timestampMs: START_TIME_MS };
  const fixes = overrides.map((override) => ({ ...baseFix, ...override }));
  return averageFixes(fixes, START_TIME_MS);
}

test("a fix with half the error radius has four times the weight", () => {
  const average = averageOverrides({ lat: 52, accuracyM: 2 }, { lat: 52.00005, accuracyM: 4 });

  expect(average?.lat).toBeCloseTo(52.00001, 9);
});

test.each([{ timestampMs: START_TIME_MS - 1 }, { accuracyM: 0 }, { accuracyM: -1 }, { lon: NaN }])(
  "a fix with %j is ignored",
  (override) => {
    expect(averageOverrides({ lat: 60, ...override }, {})).toMatchObject({ lat: 52, fixCount: 1 });
  },
);

test("there is no average without a valid fix", () => {
  expect(averageOverrides({ accuracyM: 0 })).toBeNull();
});

test("fixes that agree report their median accuracy", () => {
  const average = averageOverrides(...[30, 3, 6, 4].map((accuracyM) => ({ accuracyM })));

  expect(average?.accuracyM).toBe(5);
});

test("fixes that disagree report their scatter", () => {
  expect(averageOverrides({ lat: 51.9998 }, { lat: 52.0002 })?.accuracyM).toBeCloseTo(22.2, 1);
});

test("fixes on both sides of the antimeridian average beside it", () => {
  expect(averageOverrides({ lon: 179.99999 }, { lon: -179.99997 })?.lon).toBeCloseTo(-179.99999, 7);
});

test("accuracy is poor only above 10 m", () => {
  expect(isAccuracyPoor(10)).toBe(false);
  expect(isAccuracyPoor(10.1)).toBe(true);
});
