import { replaceEqualDeep } from "@tanstack/react-query";

/**
 * The `rows` before `offset`, followed by `windowRows`. An unchanged row keeps its identity, so
 * that it does not render again.
 */
export function mergeWindow<Row>(
  rows: readonly Row[],
  offset: number,
  windowRows: readonly Row[],
  getRowId: (row: Row) => string,
): readonly Row[] {
  // An insertion before the window pushes earlier rows into it.
  const windowIds = new Set(windowRows.map(getRowId));
  const earlierRows = rows.slice(0, offset).filter((row) => !windowIds.has(getRowId(row)));
  return replaceEqualDeep(rows, [...earlierRows, ...windowRows]);
}
