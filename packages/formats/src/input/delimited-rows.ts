import Papa from "papaparse";

import { type ProgressListener, yieldToEventLoop } from "../progress";

export interface DelimitedRow {
  readonly cells: readonly string[];
  /** The 1-based line on which the row starts. A quoted cell may span several lines. */
  readonly lineNumber: number;
  /** True if the text ends inside one of this row's quoted cells. */
  readonly isUnterminated: boolean;
}

const CHUNK_CHARACTER_COUNT = 512 * 1024;

/** Parses `text`, whose lines end in LF, and yields to the event loop between chunks. */
export function forEachDelimitedRow(
  text: string,
  delimiter: string,
  visitRow: (row: DelimitedRow) => void,
  onProgress?: ProgressListener,
): Promise<void> {
  let lineNumber = 1;
  let parsedCharacterCount = 0;

  const visitChunk = ({ data, errors }: Papa.ParseResult<string[]>, parser: Papa.Parser): void => {
    const unterminatedIndex = errors.find((error) => error.code === "MissingQuotes")?.row;
    data.forEach((cells, index) => {
      visitRow({ cells, lineNumber, isUnterminated: index === unterminatedIndex });
      lineNumber += countLines(cells);
    });
    parsedCharacterCount += CHUNK_CHARACTER_COUNT;
    onProgress?.(Math.min(parsedCharacterCount / text.length, 1));
    if (parsedCharacterCount < text.length) {
      parser.pause();
      void yieldToEventLoop().then(() => parser.resume());
    }
  };

  return new Promise((resolve) => {
    const config = {
      delimiter,
      newline: "\n" as const,
      chunkSize: CHUNK_CHARACTER_COUNT,
      chunk: visitChunk,
      complete: () => resolve(),
    };
    Papa.parse<string[]>(text, config);
  });
}

export function isBlankCell(cell: string): boolean {
  return cell.trim() === "";
}

function countLines(cells: readonly string[]): number {
  let lineCount = 1;
  for (const cell of cells) {
    if (cell !== "" && cell.includes("\n")) lineCount += cell.split("\n").length - 1;
  }
  return lineCount;
}
