import { buildLocation } from "@rockhead/dev/fixtures/synced-rows";

import { describeRelativePosition, sortByDistance } from "../map-presentation";

const FIX = { lat: 53.8, lon: -1.5, accuracyM: 3.5, timestampMs: 0 };

test.each([
  [{ lat: 53.801, lon: -1.50001 }, "111 m N"],
  [{ lat: 53.79, lon: -1.517 }, "1.6 km SW"],
  [{ lat: 53.80001, lon: -1.5 }, "Within 4 m"],
  [{ easting: 20, northing: 35 }, undefined],
  [{}, "No position"],
])("a location at %j reads %s", (coordinates, expectedText) => {
  expect(describeRelativePosition(buildLocation("project", coordinates), FIX)).toBe(expectedText);
});

test("sorting by distance puts locations without a position last", () => {
  const locations = [
    buildLocation("project", { locId: "BH1" }),
    buildLocation("project", { locId: "BH2", lat: 53.9, lon: -1.5 }),
    buildLocation("project", { locId: "BH3", lat: 53.81, lon: -1.5 }),
  ];

  expect(sortByDistance(locations, FIX).map(({ locId }) => locId)).toEqual(["BH3", "BH2", "BH1"]);
});
