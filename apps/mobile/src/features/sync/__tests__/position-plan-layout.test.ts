import { buildConflict } from "@rockhead/dev/fixtures/conflicts";

import { layOutPlan } from "../position-plan-layout";
import { describeSeparation } from "../position-presentation";

const SIZE = { width: 328, height: 256 };
const ORIGIN = { easting: 1000, northing: 2000 };

test("the separation, accuracy circles and grid share one scale", () => {
  const conflict = buildConflict(
    { ...ORIGIN, gpsAccuracyM: 10 },
    { easting: 1003, northing: 2004 },
  );

  const { winner, loser, gridStep } = layOutPlan(conflict, SIZE)!;

  expect(Math.hypot(loser.x - winner.x, loser.y - winner.y)).toBeCloseTo(winner.radius / 2);
  expect(gridStep).toEqual({ label: "5 m", length: expect.closeTo(winner.radius / 2) });
});

test("north is up and east is right", () => {
  const { winner, loser } = layOutPlan(
    buildConflict({ lat: 53, lon: -1 }, { lat: 53.001, lon: -0.999 }),
    SIZE,
  )!;

  expect([Math.sign(loser.x - winner.x), Math.sign(loser.y - winner.y)]).toEqual([1, -1]);
});

test("two sources for the same point are drawn at the centre", () => {
  expect(layOutPlan(buildConflict(ORIGIN, ORIGIN), SIZE)?.loser).toEqual({
    x: 164,
    y: 128,
    radius: 0,
  });
});

test("a cleared position has no plan", () => {
  expect(layOutPlan(buildConflict(ORIGIN, {}), SIZE)).toBeNull();
});

test.each([
  [6.24, "6.2 m apart"],
  [1200, "1.2 km apart"],
])("a separation of %d m reads as %s", (metres, expectedText) => {
  const conflict = buildConflict(ORIGIN, { ...ORIGIN, easting: ORIGIN.easting + metres });

  expect(describeSeparation(conflict)).toBe(expectedText);
});
