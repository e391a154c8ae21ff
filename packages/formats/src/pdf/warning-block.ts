import { createRectangle } from "@rockhead/domain/strip-log";

import type { Block } from "./flow-layout";
import { BODY_TEXT, CONTENT_WIDTH, MARGIN } from "./page";
import { getLineHeight, layOutLines, wrapText, type TextMeasurer } from "./text-layout";

const TOP_MARGIN = 8;
const PADDING = 6;
const WARNING_TEXT = { ...BODY_TEXT, fontSize: 9.5, color: "warning", isBold: true } as const;

/** A heavy frame around `warnings`, so that they stand out in monochrome too. Empty without any. */
export function createWarningBlock(
  warnings: readonly (string | null)[],
  measureText: TextMeasurer,
): Block {
  const lines = warnings.flatMap((warning) =>
    wrapText(warning ?? "", CONTENT_WIDTH - 2 * PADDING, WARNING_TEXT, measureText),
  );
  if (lines.length === 0) return { height: 0, layOut: () => [] };
  const height = lines.length * getLineHeight(WARNING_TEXT) + 2 * PADDING;
  return {
    height: TOP_MARGIN + height,
    layOut: (y) => [
      createRectangle(
        { x: MARGIN, y: y + TOP_MARGIN, width: CONTENT_WIDTH, height },
        { stroke: "warning", strokeWidth: 3 },
      ),
      ...layOutLines(lines, [MARGIN + PADDING, y + TOP_MARGIN + PADDING], WARNING_TEXT),
    ],
  };
}
