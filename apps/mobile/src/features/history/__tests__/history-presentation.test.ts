import type { Conflict, HistoryEntry } from "@rockhead/api-client";
import { buildConflict } from "@rockhead/dev/fixtures/conflicts";
import { STANDARD_PACK } from "@rockhead/dev/fixtures/pack-definitions";

import { summarizeEntry } from "../history-presentation";

type Change = Partial<HistoryEntry["changes"][number]>;

const conflict = buildConflict({ lat: 54 }, { lat: 53 });
const { userId, editedAt } = conflict.loser;

function summarizeChange(change: Change, conflicts: Conflict[] = []) {
  const changes = [{ path: "lat", before: null, after: 53, isApplied: true, ...change }];
  return summarizeEntry(
    {
      mutationId: "mutation",
      rowType: "location",
      rowId: conflict.rowId,
      userId,
      editedAt,
      receivedAt: editedAt,
      isCreation: false,
      changes,
    },
    conflicts,
    { pack: STANDARD_PACK, location: null, record: null, table: undefined, depthUnit: "m" },
  );
}

test.each<[Change, string]>([
  [{}, "Changed"],
  [{ path: "deleted", after: true }, "Deleted"],
  [{ path: "deleted", after: true, isApplied: false }, "Delete not applied"],
  [{ path: "deleted", before: true, after: false }, "Brought back"],
  [{ path: "reviewedAt", after: editedAt }, "Reviewed"],
  [{ path: "reviewedAt", before: editedAt, after: null }, "Review mark cleared"],
])("the change %j is labelled %s", (change, expectedLabel) => {
  expect(summarizeChange(change).actionLabel).toBe(expectedLabel);
});

test.each<[string, Change, Conflict[], string | null]>([
  ["lost on arrival", { isApplied: false }, [], "Another device’s value was kept"],
  ["was applied and lost later", {}, [conflict], "Another device’s value was kept"],
  [
    "is in an open conflict",
    { isApplied: false },
    [{ ...conflict, isOpen: true }],
    "Waiting for a choice",
  ],
  ["was saved beside a losing one", { path: "plannedDepth" }, [conflict], null],
])("the conflict label of a value that %s", (_, change, conflicts, conflictLabel) => {
  expect(summarizeChange(change, conflicts).differences).toMatchObject([{ conflictLabel }]);
});
