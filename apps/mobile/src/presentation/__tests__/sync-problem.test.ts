import { describeSyncProblem } from "../sync-problem";

test("a sync that finished with a rejected change is a problem", () => {
  expect(describeSyncProblem(undefined, 1)).toBe("1 change not accepted. Open Sync to see why.");
});

test("a sync without an error or a rejection has no problem", () => {
  expect(describeSyncProblem(undefined, 0)).toBeNull();
});
