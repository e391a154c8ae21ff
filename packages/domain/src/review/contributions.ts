import type { LogRecord } from "@rockhead/api-client";

import { countBy, groupBy } from "../collections";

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
  return [...groupBy(sortedRecords, ({ updatedBy }) => updatedBy)].map(([userId, userRecords]) => ({
    userId,
    editedAt: userRecords[0].updatedAt,
    tableCounts: countByTable(userRecords),
  }));
}

/** Greatest count first. */
function countByTable(records: readonly LogRecord[]): Contribution["tableCounts"] {
  return [...countBy(records, ({ tableKey }) => tableKey)]
    .map(([tableKey, recordCount]) => ({ tableKey, recordCount }))
    .sort((left, right) => right.recordCount - left.recordCount);
}
