import { groupBy } from "@rockhead/domain/collections";

import { findMetresPerUnit } from "../import-plan/length-units";
import { createFailure, decodeText, type Result } from "../input";
import { type DelimitedRow, forEachDelimitedRow, isBlankCell } from "../input/delimited-rows";
import type { ProgressListener } from "../progress";
import { isLengthColumn } from "./csv-cells";
import { type CsvColumn, type CsvPositionSource, recognizeColumns } from "./csv-headers";

interface CsvHeader {
  readonly delimiter: string;
  readonly lineNumber: number;
  readonly columns: readonly CsvColumn[];
}

export interface CsvTable extends CsvHeader {
  /** The rows below the header, without blank ones and repeats of the header. */
  readonly rows: readonly DelimitedRow[];
}

const DELIMITERS = [",", ";", "\t", "|"];
const HEADER_SEARCH_LENGTH = 8 * 1024;
/** The first bytes of an .xlsx or .ods file, and of an .xls file. */
const WORKBOOK_SIGNATURES = [
  [0x50, 0x4b, 0x03, 0x04],
  [0xd0, 0xcf, 0x11, 0xe0],
];

export async function readCsvTable(
  bytes: Uint8Array,
  positionSource: CsvPositionSource,
  onProgress: ProgressListener,
): Promise<Result<CsvTable>> {
  if (
    WORKBOOK_SIGNATURES.some((signature) => signature.every((byte, index) => bytes[index] === byte))
  ) {
    return createFailure("This is a spreadsheet workbook. Save the sheet as CSV and import that.");
  }
  const decoded = decodeText(bytes);
  if (!decoded.ok) return decoded;
  const header = await findHeader(decoded.text, positionSource);
  if (!header.ok) return header;

  const rows: DelimitedRow[] = [];
  const isHeaderRepeat = ({ cells }: DelimitedRow): boolean =>
    header.columns.every((column, index) => column.header === cells[index]?.trim());
  const collectRow = (row: DelimitedRow): void => {
    if (row.lineNumber <= header.lineNumber || row.cells.every(isBlankCell)) return;
    if (!isHeaderRepeat(row)) rows.push(row);
  };
  await forEachDelimitedRow(decoded.text, header.delimiter, collectRow, onProgress);
  return { ok: true, ...applyUnitsRow({ ...header, rows }) };
}

/** Consumes the first row if it gives the columns' units rather than a location. */
function applyUnitsRow(table: CsvTable): CsvTable {
  const units = table.rows[0]?.cells.map((cell) => cell.replace(/[()[\]]/g, "")) ?? [];
  const factors = units.map(findMetresPerUnit);
  const hasUnit = table.columns.some((column, index) => isLengthColumn(column) && factors[index]);
  if (!hasUnit || units.some((unit) => /\d/.test(unit))) return table;
  const columns = table.columns.map((column, index) => ({
    ...column,
    metresPerUnit: factors[index] ?? column.metresPerUnit,
  }));
  return { ...table, columns, rows: table.rows.slice(1) };
}

/** The header is the row, under any delimiter, that has an ID column and the most known columns. */
async function findHeader(
  text: string,
  positionSource: CsvPositionSource,
): Promise<Result<CsvHeader>> {
  const candidates: CsvHeader[] = [];
  for (const delimiter of DELIMITERS) {
    await forEachDelimitedRow(text.slice(0, HEADER_SEARCH_LENGTH), delimiter, (row) => {
      const columns = recognizeColumns(row.cells, positionSource);
      if (columns.some((column) => column.property === "locId")) {
        candidates.push({ delimiter, lineNumber: row.lineNumber, columns });
      }
    });
  }
  const listKnownColumns = ({ columns }: CsvHeader): CsvColumn[] =>
    columns.filter((column) => column.property !== undefined);
  const [header] = candidates.sort(
    (left, right) => listKnownColumns(right).length - listKnownColumns(left).length,
  );
  if (!header) {
    return createFailure(
      "No column of location IDs was found. Add a header row, such as " +
        "“Location ID, Easting, Northing, Ground level”.",
    );
  }

  const [first, second] =
    [...groupBy(listKnownColumns(header), (column) => column.property).values()].find(
      (columns) => columns.length > 1,
    ) ?? [];
  if (!first || !second) return { ok: true, ...header };
  return createFailure(
    `Line ${header.lineNumber} has two columns for the same thing, “${first.header}” and ` +
      `“${second.header}”. Remove or rename one.`,
  );
}
