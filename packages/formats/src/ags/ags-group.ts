export interface AgsColumn {
  readonly heading: string;
  readonly unit: string;
  /** An AGS data type, such as `2DP` or `PA`. */
  readonly type: string;
}

export interface AgsRow {
  /** One cell per column, without the leading `DATA`. */
  readonly cells: readonly string[];
}

export interface ParsedAgsRow extends AgsRow {
  readonly lineNumber: number;
}

export interface AgsGroup<Row extends AgsRow = AgsRow> {
  readonly name: string;
  readonly columns: readonly AgsColumn[];
  readonly rows: readonly Row[];
}

/** Trimmed cells by heading. A blank cell has no entry. */
export type CellsByHeading = Readonly<Record<string, string>>;

export function getCellsByHeading(columns: readonly AgsColumn[], row: AgsRow): CellsByHeading {
  const cells: Record<string, string> = {};
  columns.forEach(({ heading }, index) => {
    const cell = row.cells[index]?.trim();
    if (cell) cells[heading] = cell;
  });
  return cells;
}

/** Lists the rows of `groupName`. A file that was joined from several may repeat a group. */
export function listGroupRows(groups: readonly AgsGroup[], groupName: string): CellsByHeading[] {
  return groups
    .filter((group) => group.name === groupName)
    .flatMap(({ columns, rows }) => rows.map((row) => getCellsByHeading(columns, row)));
}
