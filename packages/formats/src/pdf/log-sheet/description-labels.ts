import type { LogRecord } from "@rockhead/api-client";
import { getLoggedDepth } from "@rockhead/domain/records";
import {
  createLine,
  getDepthY,
  selectTableRecords,
  type DepthScale,
  type LayerItem,
  type Shape,
  type TextStyle,
} from "@rockhead/domain/strip-log";
import { FIELD_KEYS, getTextValue, TABLE_KEYS } from "@rockhead/domain/tables";
import {
  formatDepth,
  formatDepthRange,
  formatDepthValue,
  type DepthUnit,
} from "@rockhead/domain/units";

import { CELL_PADDING } from "../page";
import { chunkLines, getLineHeight, layOutLines, truncateLines, wrapText } from "../text-layout";
import { MAX_LABEL_LINE_COUNT, type SheetLabel } from "./pagination";
import { SHEET_TEXT, type SheetColumn } from "./sheet-columns";
import type { SheetContext } from "./sheet-source";

/** The left part of the column, in which a boundary bends from its depth to its description. */
const LEADER_WIDTH = 12;
const TEXT_INSET = 2;
const NOTE_TEXT: TextStyle = { ...SHEET_TEXT, color: "muted" };

/** Stratum descriptions, the details inside them, and the end of the hole. */
export function listDescriptionLabels(context: SheetContext): SheetLabel[] {
  const { items, records, depthUnit } = context;
  const details = selectTableRecords(records, TABLE_KEYS.details).flatMap((detail) => {
    const text = describeDetail(detail, depthUnit);
    if (text === "") return [];
    return createLabels(context, detail.top ?? 0, wrapDescription(context, text), NOTE_TEXT);
  });
  return [
    ...items.layers.flatMap((layer) => createBoundary(context, layer.top, describeLayer(layer))),
    ...items.gaps.flatMap((gap) => createBoundary(context, gap.top, "Not logged", NOTE_TEXT)),
    ...details,
    ...createEndLabels(context),
  ];
}

/** Adds the notes that tie the `labels` of one sheet to the previous sheet and to the next one. */
export function addContinuationNotes(
  context: SheetContext,
  labels: readonly SheetLabel[],
  { top, base }: DepthScale,
  nextTop: number | undefined,
): SheetLabel[] {
  const layer = context.items.layers.find((item) => top > 0 && item.top < top && item.base > top);
  const openingLines = layer && wrapDescription(context, `Continued: ${describeLayer(layer)}`);
  const closingText = `Continued on the next sheet from ${formatDepth(nextTop ?? 0, context.depthUnit)}`;
  return [
    ...(openingLines ? createLabels(context, top, truncateLines(openingLines, 2), NOTE_TEXT) : []),
    ...labels,
    ...(nextTop === undefined ? [] : createLabels(context, base, [closingText], NOTE_TEXT)),
  ];
}

function describeLayer({ record, material }: LayerItem): string {
  const description = getTextValue(record.values, FIELD_KEYS.strata.description) ?? material.label;
  const unit = getTextValue(record.values, FIELD_KEYS.strata.geologyUnit) ?? "";
  return description.toLowerCase().includes(unit.toLowerCase())
    ? description
    : `${description} (${unit})`;
}

/** A description that starts with its own depth is not prefixed with it again. */
function describeDetail({ top, base, values }: LogRecord, depthUnit: DepthUnit): string {
  const description = getTextValue(values, FIELD_KEYS.details.description) ?? "";
  if (description === "" || top === null) return description;
  if (description.startsWith(formatDepthValue(top, depthUnit))) return description;
  return `${formatDepthRange(top, base === top ? null : base, depthUnit)}: ${description}`;
}

function createEndLabels(context: SheetContext): SheetLabel[] {
  const { location, items, records, depthUnit } = context;
  const layerDepth = getLoggedDepth(items.layers.map((layer) => layer.record));
  const depth = location.finalDepth ?? (layerDepth || getLoggedDepth(records));
  const isFinished = location.finalDepth !== null || location.status === "complete";
  const text = `${isFinished ? "End of hole at" : "Logged to"} ${formatDepth(depth, depthUnit)}`;
  return createBoundary(context, depth, text, { ...SHEET_TEXT, isBold: true });
}

/** `text` below a line that leads from `depth` in the legend. */
function createBoundary(
  context: SheetContext,
  depth: number,
  text: string,
  style = SHEET_TEXT,
): SheetLabel[] {
  const [first, ...rest] = createLabels(context, depth, wrapDescription(context, text), style);
  if (!first) return [];
  const layOut = (y: number, scale: DepthScale): Shape[] => [
    createLeader(context.columns.description, getDepthY(scale, depth), y),
    ...first.layOut(y, scale),
  ];
  return [{ ...first, layOut }, ...rest];
}

function createLabels(
  { columns }: SheetContext,
  depth: number,
  lines: readonly string[],
  style: TextStyle,
): SheetLabel[] {
  const x = columns.description.x + LEADER_WIDTH + TEXT_INSET;
  return chunkLines(lines, MAX_LABEL_LINE_COUNT).map((chunk) => ({
    depth,
    height: chunk.length * getLineHeight(style) + 2 * TEXT_INSET,
    anchorOffset: 0,
    layOut: (y) => layOutLines(chunk, [x, y + TEXT_INSET], style),
  }));
}

// prettier-ignore
function createLeader({ x, width }: SheetColumn, depthY: number, y: number): Shape {
  return createLine([[x, depthY], [x + LEADER_WIDTH, y], [x + width, y]], { stroke: "muted" });
}

function wrapDescription({ columns, measureText }: SheetContext, text: string): string[] {
  const maxWidth = columns.description.width - LEADER_WIDTH - TEXT_INSET - CELL_PADDING;
  return wrapText(text, maxWidth, SHEET_TEXT, measureText);
}
