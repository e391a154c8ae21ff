import { groupBy } from "@rockhead/domain/collections";

/** Pairs rows whose keys are equal. A row whose key is null takes no part. */
export type MatchPass<Incoming, Stored> = readonly [
  getIncomingKey: (row: Incoming) => string | null,
  getStoredKey: (row: Stored) => string | null,
];

/** Pairs rows one to one. Each of `passes` sees only the rows that the earlier ones left over. */
export function matchRows<Incoming, Stored>(
  incomingRows: readonly Incoming[],
  storedRows: readonly Stored[],
  passes: readonly MatchPass<Incoming, Stored>[],
): Map<Incoming, Stored> {
  const matches = new Map<Incoming, Stored>();
  const unmatchedRows = new Set(storedRows);
  for (const [getIncomingKey, getStoredKey] of passes) {
    if (unmatchedRows.size === 0) break;
    const stacksByKey = groupBy([...unmatchedRows].reverse(), getStoredKey);
    for (const incomingRow of incomingRows) {
      const key = matches.has(incomingRow) ? null : getIncomingKey(incomingRow);
      const storedRow = key === null ? undefined : stacksByKey.get(key)?.pop();
      if (storedRow === undefined) continue;
      matches.set(incomingRow, storedRow);
      unmatchedRows.delete(storedRow);
    }
  }
  return matches;
}
