import type { Project } from "@rockhead/api-client";
import type { LabeledText } from "@rockhead/domain/shifts";
import { createRectangle, createText, type Box, type Shape } from "@rockhead/domain/strip-log";

import { BODY_TEXT, CAPTION_TEXT, CELL_PADDING, CONTENT_WIDTH, FRAME_LINE, MARGIN } from "./page";
import {
  getLineHeight,
  layOutLines,
  truncateLines,
  wrapText,
  type TextMeasurer,
} from "./text-layout";

export interface PdfProject extends Pick<Project, "code" | "name" | "clientName"> {
  /** The organisation that issues the document. */
  readonly contractorName: string;
}

export interface FieldCell extends LabeledText {
  /** The cell's share of the row's width. The default is 1. */
  readonly weight?: number;
  readonly fontSize?: number;
  readonly isHighlighted?: boolean;
}

export const FIELD_ROW_HEIGHT = 28;
const TITLE_ROW_HEIGHT = 36;
export const TITLE_BLOCK_END_Y = MARGIN + TITLE_ROW_HEIGHT + FIELD_ROW_HEIGHT;

const CAPTION_HEIGHT = 11;
/** Text that does not fit on one line is set on two lines of this size. */
const COMPACT_FONT_SIZE = 6.75;

/** The head of every page: the project, what the document is about, and a row of `details`. */
export function layOutTitleBlock(
  project: PdfProject,
  subject: LabeledText,
  details: readonly FieldCell[],
  measureText: TextMeasurer,
): Shape[] {
  const titleCells: FieldCell[] = [
    { label: "Project", text: project.name, weight: 6, fontSize: 11 },
    { label: "Project code", text: project.code, weight: 2, fontSize: 11 },
    { label: "Client", text: project.clientName ?? "", weight: 4.5, fontSize: 11 },
    { label: "Contractor", text: project.contractorName, weight: 4.5, fontSize: 11 },
    { ...subject, weight: 5, fontSize: 15, isHighlighted: true },
  ];
  return [
    ...layOutFieldRow(titleCells, MARGIN, measureText, TITLE_ROW_HEIGHT),
    ...layOutFieldRow(details, MARGIN + TITLE_ROW_HEIGHT, measureText),
  ];
}

export function layOutFieldRow(
  cells: readonly FieldCell[],
  y: number,
  measureText: TextMeasurer,
  height = FIELD_ROW_HEIGHT,
): Shape[] {
  return distributeWidth(cells).flatMap((cell) => {
    return layOutCell(cell, { x: cell.x, y, width: cell.width, height }, measureText);
  });
}

/** Positions `columns` across the page's content width, in proportion to their weights. */
export function distributeWidth<Column extends { readonly weight?: number }>(
  columns: readonly Column[],
): (Column & Pick<Box, "x" | "width">)[] {
  const totalWeight = columns.reduce((sum, { weight = 1 }) => sum + weight, 0);
  let nextX = MARGIN;
  return columns.map((column) => {
    const x = nextX;
    const width = (CONTENT_WIDTH * (column.weight ?? 1)) / totalWeight;
    nextX += width;
    return { ...column, x, width };
  });
}

function layOutCell(cell: FieldCell, box: Box, measureText: TextMeasurer): Shape[] {
  const { label, fontSize = BODY_TEXT.fontSize, isHighlighted } = cell;
  const text = cell.text.replace(/\s+/g, " ").trim();
  const x = box.x + CELL_PADDING;
  const maxWidth = box.width - 2 * CELL_PADDING;
  const colors = isHighlighted ? ({ color: "paper" } as const) : {};
  const unitStyle = { ...BODY_TEXT, ...colors, isBold: true, fontSize: 1 };
  const fittingSize = Math.min(fontSize, (maxWidth - 1) / measureText(text, unitStyle));
  const style = { ...unitStyle, fontSize: Math.max(fittingSize, COMPACT_FONT_SIZE) };
  const lines = truncateLines(wrapText(text, maxWidth, style, measureText), 2);
  const textY = box.y + (CAPTION_HEIGHT + box.height - lines.length * getLineHeight(style)) / 2;
  return [
    createRectangle(box, { ...FRAME_LINE, fill: isHighlighted ? "accent" : undefined }),
    createText(label, [x, box.y + CAPTION_TEXT.fontSize], { ...CAPTION_TEXT, ...colors }),
    ...layOutLines(lines, [x, textY - 1], style),
  ];
}
