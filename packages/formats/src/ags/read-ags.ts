import { createFailure, decodeText, type Result } from "../input";
import { type DelimitedRow, forEachDelimitedRow, isBlankCell } from "../input/delimited-rows";
import type { ProgressListener } from "../progress";
import type { AgsColumn, AgsGroup, ParsedAgsRow } from "./ags-group";

/** A row that was left out because its cells cannot be matched to headings. */
export interface DamagedRow {
  readonly group: string;
  readonly lineNumber: number;
  readonly message: string;
}

export interface AgsFile {
  readonly groups: readonly AgsGroup<ParsedAgsRow>[];
  readonly damagedRows: readonly DamagedRow[];
}

interface GroupBuilder {
  readonly name: string;
  columns: AgsColumn[];
  readonly rows: ParsedAgsRow[];
  /** Set by a second HEADING row: the next GROUP row is damaged, so the rows have no known group. */
  isClosed: boolean;
}

const AGS3_PATTERN = /^\s*"\*\*\??\w+"/;
const GROUP_ROW_PATTERN = /^"?GROUP"?,/m;

export async function readAgs(
  bytes: Uint8Array,
  onProgress?: ProgressListener,
): Promise<Result<AgsFile>> {
  const decoded = decodeText(bytes);
  if (!decoded.ok) return decoded;
  if (AGS3_PATTERN.test(decoded.text)) {
    return createFailure("This is an AGS3 file. Convert it to AGS4, or ask for an AGS4 copy.");
  }
  if (!GROUP_ROW_PATTERN.test(decoded.text)) {
    return createFailure('This is not an AGS4 file: no line starts with "GROUP" and a comma.');
  }

  const groups: GroupBuilder[] = [];
  const damagedRows: DamagedRow[] = [];
  const visitRow = (row: DelimitedRow): void => {
    const { cells, lineNumber } = row;
    const group = groups[groups.length - 1];
    if (cells[0] === "GROUP") {
      groups.push({ name: normalizeName(cells[1] ?? ""), columns: [], rows: [], isClosed: false });
    } else if (group && !cells.every(isBlankCell)) {
      const defect = addRow(group, row);
      if (defect === null) return;
      const message = `Line ${lineNumber} is damaged: ${defect}.`;
      damagedRows.push({ group: group.name, lineNumber, message });
    }
  };
  await forEachDelimitedRow(decoded.text, ",", visitRow, onProgress);

  return {
    ok: true,
    groups: groups.map(({ name, columns, rows }) => ({ name, columns, rows })),
    damagedRows,
  };
}

/** Returns null if `row` was added to `group`, or else its defect in the user's words. */
function addRow(group: GroupBuilder, row: DelimitedRow): string | null {
  if (row.isUnterminated) return "a quotation mark is never closed, so the file may be cut short";
  const descriptor = row.cells[0];
  const cells = row.cells.slice(1);
  if (descriptor === "HEADING" && group.columns.length > 0) group.isClosed = true;
  if (group.isClosed) return "the GROUP line above it is missing";

  switch (descriptor) {
    case "DATA":
      return addDataRow(group, { cells, lineNumber: row.lineNumber });
    case "HEADING":
      group.columns = cells.map((cell) => ({ heading: normalizeName(cell), unit: "", type: "" }));
      return null;
    case "UNIT":
    case "TYPE": {
      const property = descriptor === "UNIT" ? "unit" : "type";
      group.columns = group.columns.map((column, index) => ({
        ...column,
        [property]: cells[index]?.trim() ?? "",
      }));
      return null;
    }
    default:
      return "it does not start with GROUP, HEADING, UNIT, TYPE or DATA";
  }
}

function addDataRow(group: GroupBuilder, row: ParsedAgsRow): string | null {
  const columnCount = group.columns.length;
  if (row.cells.length !== columnCount) {
    return `${group.name} has ${columnCount} headings, but this row fills ${row.cells.length}`;
  }
  group.rows.push(row);
  return null;
}

function normalizeName(cell: string): string {
  return cell.trim().toUpperCase();
}
