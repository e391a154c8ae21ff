import { STANDARD_PACK } from "@rockhead/dev/fixtures/pack-definitions";

import { buildFilterMenus } from "../location-filters";

function listTypeOptions() {
  const menus = buildFilterMenus(
    [
      { status: "active", type: "TP", activityCode: "TP", locationCount: 1 },
      { status: "complete", type: "CP", activityCode: "CP", locationCount: 1 },
      { status: "complete", type: "TP", activityCode: "TP", locationCount: 2 },
    ],
    STANDARD_PACK,
  );
  return menus.find(({ key }) => key === "type")!.options;
}

test("the order of options does not depend on the status of their locations", () => {
  expect(listTypeOptions().map(({ label }) => label)).toEqual(["CP", "TP"]);
});

test("an option counts its locations of every status", () => {
  expect(listTypeOptions()).toContainEqual({
    value: "TP",
    label: "TP",
    description: "3 locations",
  });
});
