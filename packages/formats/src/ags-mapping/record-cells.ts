import { roundNumber } from "@rockhead/domain/numbers";
import { isSptValue } from "@rockhead/domain/spt";
import { getFieldValue, type RecordValues } from "@rockhead/domain/tables";

import { type CellValue, getTypeDecimals, setCell, toCellValue } from "./cell-values";
import type { TableMapping } from "./group-mappings";
import { setSptCells } from "./spt-cells";

/**
 * A number that is in `values` but not in `storedValues` was calculated, and is rounded to its
 * column's decimals. Where fields of several pack versions share a heading, the newest one that has
 * a value fills it.
 */
export function buildRecordCells(
  { bindings, sptField }: TableMapping,
  values: RecordValues,
  storedValues: RecordValues = values,
): Record<string, CellValue> {
  const cells: Record<string, CellValue> = {};
  const sptValue = sptField && getFieldValue(values, sptField.key);
  if (isSptValue(sptValue)) setSptCells(cells, sptValue);

  for (const binding of bindings) {
    const { field, column } = binding;
    let value = getFieldValue(values, field.key);
    if (value === undefined || cells[column.heading] !== undefined) continue;
    if (typeof value === "number" && value !== storedValues[field.key]) {
      value = roundNumber(value, getTypeDecimals(column.type) ?? undefined);
    }
    setCell(cells, column.heading, toCellValue(value, binding));
  }
  return cells;
}
