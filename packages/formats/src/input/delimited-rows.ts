import Papa from "papaparse";

import { forEachWithProgress, type ProgressListener } from "../progress";

export interface DelimitedRow {
  readonly cells: readonly string[];
  /** The 1-based line on which the row starts. A quoted cell may span several lines. */
  readonly lineNumber: number;
  /** True if one of this row's quoted cells is never closed. */
  readonly isUnterminated: boolean;
}

interface ParsedRow extends Omit<DelimitedRow, "lineNumber"> {
  /** Includes the final line end. */
  readonly characterCount: number;
  readonly lineCount: number;
}

const CHUNK_LENGTH = 32 * 1024;
/** A quoted cell that is still open after this many characters counts as never closed. */
const MAX_ROW_LENGTH = 64 * 1024;
/** Comma-separated quoted cells that hold no quotation mark, backslash or control character. */
const JSON_COMPATIBLE_LINE = /^(?:"[ !#-[\]-\uffff]*"(?:,"[ !#-[\]-\uffff]*")*)?$/;

/** Parses `text`, whose lines end in LF, and yields to the event loop between chunks. */
export function forEachDelimitedRow(
  text: string,
  delimiter: string,
  visitRow: (row: DelimitedRow) => void,
  onProgress?: ProgressListener,
): Promise<void> {
  const chunkEnds = Array.from({ length: Math.ceil(text.length / CHUNK_LENGTH) }, (_, index) =>
    Math.min((index + 1) * CHUNK_LENGTH, text.length),
  );
  let offset = 0;
  let lineNumber = 1;
  const parseChunk = (chunkEnd: number): void => {
    while (offset < chunkEnd) {
      const { cells, isUnterminated, characterCount, lineCount } = parseRow(
        text,
        offset,
        delimiter,
      );
      visitRow({ cells, lineNumber, isUnterminated });
      offset += characterCount;
      lineNumber += lineCount;
    }
  };
  return forEachWithProgress(chunkEnds, parseChunk, onProgress);
}

export function isBlankCell(cell: string): boolean {
  return cell.trim() === "";
}

function parseRow(text: string, offset: number, delimiter: string): ParsedRow {
  const line = text.slice(offset, findLineEnd(text, offset));
  // Nearly every AGS4 line is also the body of a JSON array, which the engine parses natively.
  if (delimiter === "," && line.length <= MAX_ROW_LENGTH && JSON_COMPATIBLE_LINE.test(line)) {
    const cells = JSON.parse(`[${line}]`) as string[];
    return { cells, isUnterminated: false, characterCount: line.length + 1, lineCount: 1 };
  }
  const row = parseFirstRow(line, delimiter);
  if (!row.isUnterminated) return row;
  return parseFirstRow(text.slice(offset, findLineEnd(text, offset + MAX_ROW_LENGTH)), delimiter);
}

function parseFirstRow(lines: string, delimiter: string): ParsedRow {
  const input = `${lines}\n`;
  const { data, errors, meta } = Papa.parse<string[]>(input, {
    delimiter,
    newline: "\n",
    preview: 1,
    // Fast mode reads one row past the preview, and its cursor includes that row.
    fastMode: false,
  });
  return {
    cells: data[0] ?? [],
    isUnterminated: errors.some((error) => error.code === "MissingQuotes"),
    characterCount: meta.cursor,
    lineCount: input.slice(0, meta.cursor - 1).split("\n").length,
  };
}

function findLineEnd(text: string, offset: number): number {
  const index = text.indexOf("\n", offset);
  return index === -1 ? text.length : index;
}
