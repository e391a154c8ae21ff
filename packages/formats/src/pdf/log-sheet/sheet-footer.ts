import { formatDateValue } from "@rockhead/domain/records";
import {
  createRectangle,
  createText,
  createWaterMarker,
  selectTableRecords,
  type Shape,
} from "@rockhead/domain/strip-log";
import { FIELD_KEYS, getTextValue, TABLE_KEYS } from "@rockhead/domain/tables";

import {
  CAPTION_TEXT,
  CELL_PADDING,
  CONTENT_WIDTH,
  FRAME_LINE,
  MARGIN,
  PAGE_HEIGHT,
} from "../page";
import { chunkLines, getLineHeight, layOutLines, wrapText } from "../text-layout";
import {
  FIELD_ROW_HEIGHT,
  layOutFieldRow,
  TITLE_BLOCK_END_Y,
  type FieldCell,
} from "../title-block";
import { listRemarks } from "./remarks";
import { BODY_END_Y } from "./sheet-columns";
import type { SheetContext } from "./sheet-source";

const SIGN_OFF_Y = PAGE_HEIGHT - MARGIN - FIELD_ROW_HEIGHT;
const TEXT_X = MARGIN + CELL_PADDING;
const CAPTION_HEIGHT = 11;
const REMARK_TEXT = { ...CAPTION_TEXT, color: "ink" } as const;
const STATUS_LABELS = { planned: "Planned", active: "In progress", complete: "Preliminary" };

/**
 * The remarks of each page. Remarks that fit on one sheet are repeated on all; longer ones run on
 * from sheet to sheet, and then onto further pages, so the result can be longer than `sheetCount`.
 */
export function layOutRemarks(context: SheetContext, sheetCount: number): Shape[][] {
  const text = listRemarks(context).join("\n");
  const lines = wrapText(text, CONTENT_WIDTH - 2 * CELL_PADDING, REMARK_TEXT, context.measureText);
  const footerLineCount = countRemarkLines(BODY_END_Y);
  const chunks = chunkLines(lines, footerLineCount);
  const footers = Array.from({ length: sheetCount }, (_, sheetIndex) => {
    const index = chunks.length === 1 ? 0 : sheetIndex;
    const caption = index + 1 < chunks.length ? "Remarks (continued on the next sheet)" : "Remarks";
    return layOutRemarkBox(caption, chunks[index] ?? ["See sheet 1."], BODY_END_Y);
  });
  const overflowPages = chunkLines(
    lines.slice(sheetCount * footerLineCount),
    countRemarkLines(TITLE_BLOCK_END_Y),
  )
    .filter((chunk) => chunk.length > 0)
    .map((chunk) => layOutRemarkBox("Remarks", chunk, TITLE_BLOCK_END_Y));
  return [...footers, ...overflowPages];
}

export function layOutSignOff(context: SheetContext): Shape[] {
  const { reviewedAt, reviewedBy, status } = context.location;
  const checker = [
    getParticipantName(context, reviewedBy),
    formatDateValue("date", reviewedAt ?? ""),
  ];
  const cells = [
    { label: "Key", text: "", weight: 8 },
    { ...formatLogger(context), weight: 4 },
    { label: "Checked by", text: checker.filter(Boolean).join(", "), weight: 5 },
    { label: "Status", text: reviewedAt ? "Checked" : STATUS_LABELS[status], weight: 5 },
  ];
  return [
    ...layOutFieldRow(cells, SIGN_OFF_Y, context.measureText),
    ...layOutKeyEntry("strike", "Water strike", TEXT_X),
    ...layOutKeyEntry("level", "Water level at last reading", TEXT_X + 58),
  ];
}

/** Without a named logger, the cell names the users who last saved the strata. */
function formatLogger(context: SheetContext): FieldCell {
  const loggers = selectTableRecords(context.records, TABLE_KEYS.method).flatMap(
    ({ values }) => getTextValue(values, FIELD_KEYS.method.logger) ?? [],
  );
  if (loggers.length > 0) return { label: "Logged by", text: [...new Set(loggers)].join(", ") };
  const authors = context.items.layers.flatMap(
    ({ record }) => getParticipantName(context, record.updatedBy) ?? [],
  );
  return { label: "Entered by", text: [...new Set(authors)].join(", ") };
}

function getParticipantName({ project }: SheetContext, userId: string | null): string | undefined {
  return project.participants.find((participant) => participant.id === userId)?.displayName;
}

function layOutKeyEntry(kind: "strike" | "level", text: string, x: number): Shape[] {
  const size = REMARK_TEXT.fontSize;
  const centerY = SIGN_OFF_Y + (CAPTION_HEIGHT + FIELD_ROW_HEIGHT) / 2;
  return [
    createWaterMarker(kind, [x + size * 0.6, centerY + size / 2], size),
    createText(text, [x + size * 1.8, centerY], REMARK_TEXT),
  ];
}

function layOutRemarkBox(caption: string, lines: readonly string[], y: number): Shape[] {
  return [
    createRectangle({ x: MARGIN, y, width: CONTENT_WIDTH, height: SIGN_OFF_Y - y }, FRAME_LINE),
    createText(caption, [TEXT_X, y + CAPTION_TEXT.fontSize], CAPTION_TEXT),
    ...layOutLines(lines, [TEXT_X, y + CAPTION_HEIGHT], REMARK_TEXT),
  ];
}

function countRemarkLines(boxY: number): number {
  return Math.floor((SIGN_OFF_Y - boxY - CAPTION_HEIGHT - 1) / getLineHeight(REMARK_TEXT));
}
