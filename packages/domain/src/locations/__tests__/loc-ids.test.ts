import { suggestNextLocId } from "../loc-ids";

test.each([
  [[], "BH1"],
  [["BH2", "BH10"], "BH11"],
  [["CP09"], "CP10"],
  [["BH3", "BH3A"], "BH4"],
  [["A96/BH-001"], "A96/BH-002"],
  [["BH1", "BH2", " bh3 "], "BH4"],
])("the borehole after %j is %s", (locIds, expected) => {
  const locations = locIds.map((locId) => ({ locId, activityCode: "CP" }));
  expect(suggestNextLocId(locations, "CP")).toBe(expected);
});

test("the first trial pit starts its own series", () => {
  expect(suggestNextLocId([{ locId: "BH4", activityCode: "CP" }], "TP")).toBe("TP1");
});

test("activities that share a prefix share its numbers", () => {
  expect(suggestNextLocId([{ locId: "BH4", activityCode: "CP" }], "RC")).toBe("BH5");
});
