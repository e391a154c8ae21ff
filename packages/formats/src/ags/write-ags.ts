import { strToU8 } from "fflate";

import { forEachWithProgress, type ProgressListener } from "../progress";
import type { AgsGroup, AgsRow } from "./ags-group";
import { toAgsText } from "./ags-text";

const ROWS_PER_BATCH = 500;
const LINE_END = "\r\n";
/** A quotation mark, or anything but printable ASCII. */
const NEEDS_ESCAPING = /[^ !#-~]/;

interface Batch {
  readonly prefix: string;
  readonly rows: readonly AgsRow[];
}

/** Serializes `groups` as they are. A group without rows is omitted, as AGS4 rule 2 requires. */
export async function writeAgs(
  groups: readonly AgsGroup[],
  onProgress?: ProgressListener,
): Promise<Uint8Array> {
  const batches = groups.filter((group) => group.rows.length > 0).flatMap(splitIntoBatches);
  const chunks: Uint8Array[] = [];
  const encodeBatch = ({ prefix, rows }: Batch): void => {
    chunks.push(strToU8(prefix + rows.map((row) => formatLine("DATA", row.cells)).join("")));
  };
  await forEachWithProgress(batches, encodeBatch, onProgress);
  return concatenateChunks(chunks);
}

function splitIntoBatches(group: AgsGroup, groupIndex: number): Batch[] {
  const header = (groupIndex > 0 ? LINE_END : "") + formatHeader(group);
  return Array.from({ length: Math.ceil(group.rows.length / ROWS_PER_BATCH) }, (_, index) => ({
    prefix: index === 0 ? header : "",
    rows: group.rows.slice(index * ROWS_PER_BATCH, (index + 1) * ROWS_PER_BATCH),
  }));
}

function formatHeader({ name, columns }: AgsGroup): string {
  const columnLines = (["heading", "unit", "type"] as const).map((property) => {
    const cells = columns.map((column) => column[property]);
    return formatLine(property.toUpperCase(), cells);
  });
  return formatLine("GROUP", [name]) + columnLines.join("");
}

function formatLine(descriptor: string, cells: readonly string[]): string {
  const needsEscaping = cells.some((cell) => cell !== "" && NEEDS_ESCAPING.test(cell));
  const escapedCells = needsEscaping ? cells.map(escapeCell) : cells;
  return `"${descriptor}","${escapedCells.join('","')}"${LINE_END}`;
}

function escapeCell(cell: string): string {
  return toAgsText(cell).replace(/"/g, '""');
}

function concatenateChunks(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
