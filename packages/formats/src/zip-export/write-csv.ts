import { strToU8 } from "fflate";
import Papa from "papaparse";

export type CsvCell = string | number | null | undefined;
export type CsvColumn<Row> = readonly [header: string, getCell: (row: Row) => CsvCell];

const ROWS_PER_CHUNK = 500;
/** Without it, Excel reads UTF-8 as the system code page. */
const BYTE_ORDER_MARK = "\uFEFF";
/** papaparse prefixes a matching string with an apostrophe, and leaves numbers alone. */
const FORMULA_PATTERN = /^(\s*[=+\-@]|[\t\r])/;

/** Returns one function per chunk of the file, so that the caller decides when each is encoded. */
export function createCsvEncoders<Row>(
  columns: readonly CsvColumn<Row>[],
  rows: readonly Row[],
): (() => Uint8Array)[] {
  const encodeHeader = (): Uint8Array =>
    strToU8(BYTE_ORDER_MARK + formatLines([columns.map(([header]) => header)]));
  const encodeRows = (chunkIndex: number): Uint8Array => {
    const chunk = rows.slice(chunkIndex * ROWS_PER_CHUNK, (chunkIndex + 1) * ROWS_PER_CHUNK);
    return strToU8(formatLines(chunk.map((row) => columns.map(([, getCell]) => getCell(row)))));
  };
  const chunkCount = Math.ceil(rows.length / ROWS_PER_CHUNK);
  return [
    encodeHeader,
    ...Array.from({ length: chunkCount }, (_, index) => () => encodeRows(index)),
  ];
}

function formatLines(lines: CsvCell[][]): string {
  return `${Papa.unparse(lines, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}
