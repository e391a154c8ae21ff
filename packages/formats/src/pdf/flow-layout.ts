import { createText } from "@rockhead/domain/strip-log";

import { BODY_TEXT, MARGIN, PAGE_HEIGHT, type PageShape } from "./page";
import { TITLE_BLOCK_END_Y } from "./title-block";

/** Content across the page's width that is never split between pages. */
export interface Block {
  readonly height: number;
  readonly layOut: (y: number) => PageShape[];
}

/** `header` is repeated on each page that has one of the `rows`. */
export interface FlowSection {
  readonly header: Block;
  readonly rows: readonly Block[];
}

const HEADING_HEIGHT = 26;

/**
 * Fills pages below their title block and `banner`, which every page repeats. `layOutPageHead`
 * receives a page label such as "1 of 2".
 */
export function layOutFlow(
  banner: Block,
  sections: readonly FlowSection[],
  layOutPageHead: (pageLabel: string) => PageShape[],
): PageShape[][] {
  const pages: PageShape[][] = [[]];
  const startY = TITLE_BLOCK_END_Y + banner.height;
  let y = startY;
  for (const { header, rows } of sections) {
    rows.forEach((row, index) => {
      let block = index === 0 ? stackBlocks(header, row) : row;
      if (y + block.height > PAGE_HEIGHT - MARGIN) {
        pages.push([]);
        y = startY;
        block = stackBlocks(header, row);
      }
      pages[pages.length - 1]?.push(...block.layOut(y));
      y += block.height;
    });
  }
  return pages.map((shapes, index) => [
    ...layOutPageHead(`${index + 1} of ${pages.length}`),
    ...banner.layOut(TITLE_BLOCK_END_Y),
    ...shapes,
  ]);
}

export function createHeading(title: string): Block {
  const style = { ...BODY_TEXT, fontSize: 10, color: "accent", isBold: true } as const;
  return {
    height: HEADING_HEIGHT,
    layOut: (y) => [createText(title, [MARGIN, y + HEADING_HEIGHT * 0.68], style)],
  };
}

export function stackBlocks(upper: Block, lower: Block): Block {
  return {
    height: upper.height + lower.height,
    layOut: (y) => [...upper.layOut(y), ...lower.layOut(y + upper.height)],
  };
}
