import { formatDateValue } from "@rockhead/domain/records";
import type { SignatureEntry } from "@rockhead/domain/shifts";
import { createRectangle, createText, type Box, type Shape } from "@rockhead/domain/strip-log";

import { createHeading, type FlowSection } from "./flow-layout";
import { CAPTION_TEXT, CELL_PADDING, FRAME_LINE, type PageShape } from "./page";
import type { TextMeasurer } from "./text-layout";
import { distributeWidth, FIELD_ROW_HEIGHT, layOutFieldRow } from "./title-block";

const BOX_HEIGHT = 72;
/** The coordinate space of `SignatureValue.path`. */
const SIGNATURE_SIZE = { width: 600, height: 200 };
/** One move or line command of a signature pad, such as "L90 60". */
const PATH_COMMAND_PATTERN = /[ML] ?\d{1,4}(\.\d+)?[ ,]\d{1,4}(\.\d+)? ?/g;

/** The boxes of an entry without a signature are left blank, to be signed on paper. */
export function createSignatureSection(
  title: string,
  entries: readonly SignatureEntry[],
  measureText: TextMeasurer,
): FlowSection {
  const cells = entries.flatMap(({ signature }) => [
    { label: "Name", text: signature?.signerName ?? "" },
    { label: "Date and time", text: formatDateValue("datetime", signature?.signedAt ?? "") },
  ]);
  const columns = distributeWidth(entries.map((entry) => ({ entry, weight: 1 })));
  const layOut = (y: number): PageShape[] => [
    ...columns.flatMap(({ entry, x, width }) =>
      layOutBox(entry, { x, y, width, height: BOX_HEIGHT }),
    ),
    ...layOutFieldRow(cells, y + BOX_HEIGHT, measureText),
  ];
  return {
    header: createHeading(title),
    rows: [{ height: BOX_HEIGHT + FIELD_ROW_HEIGHT, layOut }],
  };
}

function layOutBox({ label, signature }: SignatureEntry, box: Box): PageShape[] {
  const frame: Shape[] = [
    createRectangle(box, FRAME_LINE),
    createText(label, [box.x + CELL_PADDING, box.y + CAPTION_TEXT.fontSize], CAPTION_TEXT),
  ];
  if (!signature || !isDrawablePath(signature.path)) return frame;
  const y = box.y + 2 * CAPTION_TEXT.fontSize;
  const scale = Math.min(
    (box.width - 2 * CELL_PADDING) / SIGNATURE_SIZE.width,
    (box.y + box.height - y) / SIGNATURE_SIZE.height,
  );
  return [...frame, { kind: "signature", path: signature.path, x: box.x + CELL_PADDING, y, scale }];
}

/** A synced `path` can be any text, and pdf-lib throws on a malformed one. */
function isDrawablePath(path: string): boolean {
  return path.startsWith("M") && path.replace(PATH_COMMAND_PATTERN, "") === "";
}
