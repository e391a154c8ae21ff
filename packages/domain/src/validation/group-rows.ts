/** Groups the undeleted `rows` by key. A row whose key is null is left out. */
export function groupLiveRows<Row extends { readonly deleted: boolean }>(
  rows: readonly Row[],
  getKey: (row: Row) => string | null,
): Row[][] {
  const groupByKey = new Map<string, Row[]>();
  for (const row of rows) {
    const key = row.deleted ? null : getKey(row);
    if (key === null) continue;
    const group = groupByKey.get(key) ?? [];
    group.push(row);
    groupByKey.set(key, group);
  }
  return [...groupByKey.values()];
}
