import { STANDARD_PACK } from "@rockhead/dev/fixtures/pack-definitions";
import { buildLocation } from "@rockhead/dev/fixtures/synced-rows";

import { describeLocationKind } from "../locations";

test.each([
  ["RC", "Rotary coring"],
  ["CP+RC", "CP+RC · Rotary coring"],
])("a cored location of type %s is described as %s", (type, expected) => {
  const location = buildLocation("project", { type, activityCode: "RC" });
  expect(describeLocationKind(location, STANDARD_PACK)).toBe(expected);
});
