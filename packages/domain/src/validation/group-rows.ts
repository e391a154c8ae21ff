import { groupBy } from "../collections";

/** Groups the undeleted `rows` by key. A row whose key is null is left out. */
export function groupLiveRows<Row extends { readonly deleted: boolean }>(
  rows: readonly Row[],
  getKey: (row: Row) => string | null,
): Row[][] {
  const groupsByKey = groupBy(rows, (row) => (row.deleted ? null : getKey(row)));
  groupsByKey.delete(null);
  return [...groupsByKey.values()];
}
