import {
  createHorizontalLine,
  type PathStyle,
  type Shape,
  type TextStyle,
} from "@rockhead/domain/strip-log";

import { createHeading, stackBlocks, type Block, type FlowSection } from "./flow-layout";
import { BODY_TEXT, CAPTION_TEXT, CELL_PADDING, CONTENT_WIDTH, FRAME_LINE, MARGIN } from "./page";
import { chunkLines, getLineHeight, layOutLines, wrapText, type TextMeasurer } from "./text-layout";
import { distributeWidth } from "./title-block";

export interface TableColumn {
  readonly heading?: string;
  readonly weight: number;
  readonly isBold?: boolean;
}

/** A taller row is split, so that it can continue on the next page. */
const MAX_BLOCK_LINE_COUNT = 30;
const ROW_PADDING = 2.5;

export function createTableSection(
  title: string,
  columns: readonly TableColumn[],
  rows: readonly (readonly string[])[],
  measureText: TextMeasurer,
): FlowSection {
  const headings = columns.map((column) => column.heading ?? "");
  const headingStyle = { ...CAPTION_TEXT, fontSize: 7.5, isBold: true };
  const headerBlocks = [
    createHeading(title),
    { height: 0, layOut: (y: number) => [createRule(y, FRAME_LINE)] },
    ...(headings.some(Boolean) ? createRow(columns, headings, headingStyle, measureText) : []),
  ];
  return {
    header: headerBlocks.reduce(stackBlocks),
    rows: rows.flatMap((texts) => createRow(columns, texts, BODY_TEXT, measureText)),
  };
}

function createRow(
  columns: readonly TableColumn[],
  texts: readonly string[],
  rowStyle: TextStyle,
  measureText: TextMeasurer,
): Block[] {
  const cells = distributeWidth(columns).map(({ x, width, isBold }, index) => {
    const style = { isBold, ...rowStyle };
    const lines = wrapText(texts[index] ?? "", width - CELL_PADDING, style, measureText);
    return { x, style, chunks: chunkLines(lines, MAX_BLOCK_LINE_COUNT) };
  });
  const blockCount = Math.max(...cells.map(({ chunks }) => chunks.length));

  return Array.from({ length: blockCount }, (_, index) => {
    const lineCount = Math.max(...cells.map(({ chunks }) => chunks[index]?.length ?? 0));
    const height = lineCount * getLineHeight(rowStyle) + 2 * ROW_PADDING;
    const layOut = (y: number): Shape[] => [
      ...cells.flatMap(({ x, style, chunks }) =>
        layOutLines(chunks[index] ?? [], [x, y + ROW_PADDING], style),
      ),
      createRule(y + height, { stroke: "grid" }),
    ];
    return { height, layOut };
  });
}

function createRule(y: number, style: PathStyle): Shape {
  return createHorizontalLine([MARGIN, y], CONTENT_WIDTH, style);
}
