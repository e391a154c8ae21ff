import { describeLastSync } from "../project-presentation";

const now = new Date(2027, 0, 9, 12);

test.each([
  [null, "Not synced yet"],
  [new Date(2027, 0, 9, 7, 42).toISOString(), "Synced 07:42"],
  [new Date(2027, 0, 8, 17).toISOString(), "Synced yesterday"],
  [new Date(2027, 0, 4, 17).toISOString(), "Synced 4 Jan"],
])("a last sync of %s reads as %s", (lastSyncedAt, expected) => {
  expect(describeLastSync(lastSyncedAt, now)).toBe(expected);
});
