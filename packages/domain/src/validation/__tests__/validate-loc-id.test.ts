import { validateLocId } from "../validate-loc-id";
import { LOCATION } from "./validation-fixtures";

test.each([
  [" ", "Enter an ID"],
  [" bh1 ", "already has a location BH1"],
  ["BH–2", "A barcode can’t hold"],
])("%j is refused with %j", (locId, expected) => {
  expect(validateLocId(locId, [LOCATION])).toMatchObject({
    message: expect.stringContaining(expected),
    isPreexisting: false,
  });
});

test("a deleted location's ID can be reused", () => {
  expect(validateLocId("BH1", [{ ...LOCATION, deleted: true }])).toBeNull();
});

test("a location is not a duplicate of itself", () => {
  expect(validateLocId("BH1", [LOCATION], LOCATION)).toBeNull();
});

test("a duplicate that is already stored is preexisting", () => {
  expect(validateLocId("BH1", [LOCATION], { ...LOCATION, id: "synced" })?.isPreexisting).toBe(true);
});
