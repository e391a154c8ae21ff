import type { FieldValue } from "@rockhead/api-client";
import { getTextValue, type RecordValues } from "@rockhead/domain/tables";

import { type CellsByHeading, getCellsByHeading, type ParsedAgsRow } from "../ags";
import type { CellValues } from "../ags-mapping/cell-values";
import type { TableMapping } from "../ags-mapping/group-mappings";
import { buildRecordCells } from "../ags-mapping/record-cells";
import { isNullMarker } from "../import-plan/null-markers";
import { parseCell, parseQuantity } from "./parse-cell";
import type { SourceGroup } from "./source-groups";
import { readSptValue } from "./spt-values";

export interface IncomingRow {
  readonly fileCells: CellsByHeading;
  readonly values: RecordValues;
  /** What `values` would be exported as. Stored records are compared in this form. */
  readonly cells: CellValues;
  /** "WSTD_POST: seepage", for each cell that its field cannot hold. */
  readonly unreadableCells: readonly string[];
}

export function readIncomingRow(source: SourceGroup, row: ParsedAgsRow): IncomingRow {
  return readFileCells(source, source.target, getCellsByHeading(source.columns, row));
}

/** Reads `fileCells` into the fields of `target`. An unreadable cell is appended to the remarks. */
export function readFileCells(
  { mapping, unitByHeading }: SourceGroup,
  target: TableMapping,
  fileCells: CellsByHeading,
): IncomingRow {
  const unreadableCells: string[] = [];
  function readCell<Value>(
    heading: string,
    parseText: (text: string, fileUnit: string) => Value | undefined,
  ): Value | undefined {
    const text = fileCells[heading];
    if (text === undefined) return undefined;
    const value = parseText(text, unitByHeading.get(heading) ?? "");
    if (value === undefined && !isNullMarker(text)) unreadableCells.push(`${heading}: ${text}`);
    return value;
  }
  const readNumber = (heading: string, unit = ""): number | null =>
    readCell(heading, (text, fileUnit) => parseQuantity(text, fileUnit, unit)) ?? null;

  const values: Record<string, FieldValue> = {};
  for (const binding of target.bindings) {
    const value = readCell(binding.column.heading, (text, unit) => parseCell(text, unit, binding));
    if (value !== undefined) values[binding.field.key] = value;
  }
  const sptValue = target.sptField && readSptValue(readNumber, fileCells.ISPT_REP);
  if (target.sptField && sptValue) values[target.sptField.key] = sptValue;

  const remarks = target.bindings.find(({ column }) => column.heading === `${mapping.name}_REM`);
  if (remarks && unreadableCells.length > 0) {
    const { key } = remarks.field;
    values[key] = [getTextValue(values, key), ...unreadableCells].filter(Boolean).join("; ");
  }
  return { fileCells, values, cells: buildRecordCells(target, values), unreadableCells };
}
