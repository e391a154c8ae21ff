import type { LogRecord } from "@rockhead/api-client";

import { countBy } from "../collections";
import { groupLiveRows } from "../validation/group-rows";

/** The records of one location that one user was the last to save. */
export interface Contribution {
  readonly userId: string;
  /** Of the latest save. */
  readonly editedAt: string;
  readonly tableCounts: readonly { readonly tableKey: string; readonly recordCount: number }[];
}

/** Latest first. */
export function listContributions(records: readonly LogRecord[]): Contribution[] {
  const sortedRecords = [...records].sort(
    (left, right) => Date.parse(right.updatedAt) - Date.parse(left.updatedAt),
  );
  return groupLiveRows(sortedRecords, ({ updatedBy }) => updatedBy).flatMap((userRecords) => {
    const [latestRecord] = userRecords;
    if (!latestRecord) return [];
    return {
      userId: latestRecord.updatedBy,
      editedAt: latestRecord.updatedAt,
      tableCounts: countByTable(userRecords),
    };
  });
}

/** Greatest count first. */
function countByTable(records: readonly LogRecord[]): Contribution["tableCounts"] {
  return [...countBy(records, ({ tableKey }) => tableKey)]
    .map(([tableKey, recordCount]) => ({ tableKey, recordCount }))
    .sort((left, right) => right.recordCount - left.recordCount);
}
