import { STANDARD_PACK } from "@rockhead/dev/fixtures/pack-definitions";

import { findLocationTypeName } from "../location-types";

test.each([
  ["TP", "Trial pitting"],
  ["RO", "Rotary open hole"],
  ["HA", "Hand auger"],
  ["SNC", "Sonic drilling"],
  ["CP+RC", "Cable percussion + Rotary coring"],
])("the standard pack names the location type %s as %s", (locationType, expected) => {
  expect(findLocationTypeName(STANDARD_PACK, locationType)).toBe(expected);
});

test.each(["DP", "CP+DP", "constructor"])("the location type %s has no name", (locationType) => {
  expect(findLocationTypeName(STANDARD_PACK, locationType)).toBeUndefined();
});
