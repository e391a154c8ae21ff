import { formatNumber, roundNumber } from "@rockhead/domain/numbers";

import type { AgsGroup } from "../ags";
import {
  type CellValue,
  type CellValues,
  getTypeDecimals,
  MAX_WIDENED_DECIMALS,
} from "../ags-mapping/cell-values";
import type { ColumnDefinition } from "../ags-mapping/dictionary";

/** A group whose numbers are not formatted yet. */
export interface DraftGroup {
  readonly name: string;
  readonly customDescription?: string;
  readonly columns: readonly ColumnDefinition[];
  readonly rows: readonly CellValues[];
}

const PATTERN_BY_TYPE: Readonly<Record<string, RegExp>> = {
  DT: /^\d{4}-\d\d-\d\d(T\d\d:\d\d)?$/,
  // ABBR cannot declare a code that is only spaces.
  PA: /^(?!.*\+ +\+)/,
  T: /^\d{2,}(:[0-5]\d){1,2}$/,
  YN: /^[YN]$/,
};

/**
 * Drops the custom columns that hold no value, and gives each other column a type that all of its
 * values match (AGS4 rule 8). A key is matched to its parent's as text, so it takes that one's type.
 */
export function fitColumns(group: DraftGroup, parent: DraftGroup | undefined): DraftGroup {
  const parentKeyColumns = parent?.columns.filter((column) => column.isKey) ?? [];
  const columns = group.columns.flatMap((column) => {
    const values = group.rows
      .map((row) => row[column.heading])
      .filter((cell) => cell !== undefined);
    if (values.length === 0 && column.customDescription && !column.isKey) return [];
    const { type } = parentKeyColumns.find(({ heading }) => heading === column.heading) ?? column;
    return { ...column, type: fitType(type, values) };
  });
  return { ...group, columns };
}

export function formatGroup({ name, columns, rows }: DraftGroup): AgsGroup {
  const formatters = columns.map(({ heading, type }) => {
    const decimals = getTypeDecimals(type) ?? undefined;
    return (row: CellValues): string => {
      const value = row[heading] ?? "";
      return typeof value === "number" ? formatNumber(value, decimals) : value;
    };
  });
  return {
    name,
    columns,
    rows: rows.map((row) => ({ cells: formatters.map((formatCell) => formatCell(row)) })),
  };
}

function fitType(type: string, values: readonly CellValue[]): string {
  let decimals = getTypeDecimals(type);
  if (decimals === null) {
    const pattern = PATTERN_BY_TYPE[type];
    return !pattern || values.every((value) => pattern.test(String(value))) ? type : "X";
  }
  for (const value of values) {
    if (typeof value === "string") return "XN";
    while (decimals < MAX_WIDENED_DECIMALS && roundNumber(value, decimals) !== value) decimals += 1;
  }
  return `${decimals}DP`;
}
