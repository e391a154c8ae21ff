import type { PackDefinition } from "@rockhead/api-client";
import { findLocationType } from "@rockhead/domain/packs";

import type { ImportOptions, ImportPlan } from "../import-plan";
import { createImportContext } from "../import-plan/import-context";
import type { ImportedLocation, LocationRow } from "../import-plan/imported-location";
import { planLocationRows } from "../import-plan/plan-location-rows";
import { createFailure, type Result } from "../input";
import { type DelimitedRow, isBlankCell } from "../input/delimited-rows";
import { forEachWithProgress, scaleProgress } from "../progress";
import type { ProjectData } from "../project-data";
import { cleanCell, isLengthColumn, parseCsvCell, splitQuantity } from "./csv-cells";
import type { CsvPositionSource } from "./csv-headers";
import { type DecimalMark, inferDecimalMark } from "./csv-numbers";
import { type CsvTable, readCsvTable } from "./read-csv-table";

export interface CsvImportOptions extends ImportOptions {
  readonly positionSource: CsvPositionSource;
}

interface RowFormat extends Pick<CsvTable, "columns"> {
  readonly pack: PackDefinition;
  readonly decimalMark: DecimalMark | null;
  readonly positionSource: CsvPositionSource;
}

const MAX_CELL_LENGTH = 200;
const SUMMARY_LABEL_PATTERN = /^((grand |sub-?)?totals?|sum|average|mean):?$/i;
/** Punctuation alone, a comment, a "Name: value" pair, or four words and more. */
const NOTE_PATTERN = /^[^\p{L}\p{N}]+$|^[#*]|: |^(\S+ ){3}/u;

/** Plans the import of a CSV file of locations into `data`, whose records are not needed. */
export async function planCsvImport(
  bytes: Uint8Array,
  data: ProjectData,
  options: CsvImportOptions,
): Promise<Result<ImportPlan>> {
  const { positionSource, onProgress } = options;
  const context = createImportContext(data, options);
  if (!context.ok) return context;
  const table = await readCsvTable(bytes, positionSource, scaleProgress(onProgress, 0, 0.2));
  if (!table.ok) return table;
  if (table.rows.length === 0) return createFailure("This file has a header row but no locations.");

  const counter = context.builder.getCounter("CSV", "Locations");
  const format = {
    columns: table.columns,
    pack: context.pack,
    decimalMark: findDecimalMark(table),
    positionSource,
  };
  const locationRows: LocationRow[] = [];
  const collectRow = (row: DelimitedRow): void => {
    const result = readLocationRow(row, format);
    if (result.ok) locationRows.push(result);
    else counter.skipRow({ lineNumber: row.lineNumber, message: result.message });
  };
  await forEachWithProgress(table.rows, collectRow, scaleProgress(onProgress, 0.2, 0.5));
  await planLocationRows(context, locationRows, counter, scaleProgress(onProgress, 0.5, 1));
  return { ok: true, ...context.builder.buildPlan() };
}

function findDecimalMark({ columns, rows, delimiter }: CsvTable): DecimalMark | null {
  const numberTexts = columns.flatMap((column, index) =>
    isLengthColumn(column) || column.property === "lat"
      ? rows.map((row) => splitQuantity(cleanCell(row.cells[index])).numberText)
      : [],
  );
  return inferDecimalMark(numberTexts, delimiter);
}

function readLocationRow(row: DelimitedRow, format: RowFormat): Result<LocationRow> {
  const { lineNumber } = row;
  const defect = describeDefect(row, format);
  if (defect !== null) return createFailure(`Line ${lineNumber} ${defect}`);

  const cells = format.columns
    .map((column, index) => ({
      ...column,
      heading: column.header || `Column ${index + 1}`,
      text: cleanCell(row.cells[index]),
    }))
    .filter((cell) => cell.text !== "");
  let fields: ImportedLocation = {
    locId: "",
    status: "planned",
    positionSource: format.positionSource,
  };
  for (const cell of cells) {
    if (cell.property === undefined) continue;
    if (cell.text.length > MAX_CELL_LENGTH) {
      return createFailure(
        `Line ${lineNumber} has over ${MAX_CELL_LENGTH} characters under ${cell.header}.`,
      );
    }
    const { value, problem } = parseCsvCell(cell.text, cell, format.decimalMark);
    if (problem) {
      return createFailure(`Line ${lineNumber}: “${cell.text}” under ${cell.header} ${problem}`);
    }
    if (value !== undefined) fields = { ...fields, [cell.property]: value };
  }
  if (isFooter(fields.locId, cells.length === 1 && format.columns.length > 1)) {
    return createFailure(`Line ${lineNumber} looks like a total or a note, not a location.`);
  }
  const type = fields.type && (findLocationType(format.pack, fields.type) ?? fields.type);
  return { ok: true, lineNumber, fields: { ...fields, type }, cells };
}

function isFooter(locId: string, areOtherCellsBlank: boolean): boolean {
  return SUMMARY_LABEL_PATTERN.test(locId) || (areOtherCellsBlank && NOTE_PATTERN.test(locId));
}

function describeDefect(
  { cells, isUnterminated }: DelimitedRow,
  { columns }: RowFormat,
): string | null {
  if (isUnterminated) {
    return "opens a quotation mark that is never closed, so lines after it are missing too.";
  }
  if (!cells.slice(columns.length).every(isBlankCell)) {
    return (
      `has ${cells.length} values, but the header has ${columns.length} columns. ` +
      "Put quotation marks around any value that holds a comma or semicolon."
    );
  }
  return null;
}
