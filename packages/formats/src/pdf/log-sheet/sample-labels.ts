import type { LogRecord } from "@rockhead/api-client";
import { sortByDepth } from "@rockhead/domain/records";
import { listFilledFields, selectTableRecords } from "@rockhead/domain/strip-log";
import { FIELD_KEYS, getNumberValue, getTextValue, TABLE_KEYS } from "@rockhead/domain/tables";
import { formatDepthValue } from "@rockhead/domain/units";

import { chunkLines, getLineHeight, layOutLines, wrapText } from "../text-layout";
import { MAX_LABEL_LINE_COUNT, type SheetLabel } from "./pagination";
import { SHEET_TEXT } from "./sheet-columns";
import type { SheetContext } from "./sheet-source";

type LabeledRecord = LogRecord & { readonly text: string };

const PADDING = 3;
const LABEL_GAP = 1;

/** Samples and in situ tests, each beside its depth. */
export function listSampleLabels(context: SheetContext): SheetLabel[] {
  const entries = [
    ...listSampleEntries(context),
    ...listSptEntries(context),
    ...listReadingEntries(context, TABLE_KEYS.handVane, "HV"),
    ...listReadingEntries(context, TABLE_KEYS.pid, "PID"),
  ];
  return sortByDepth(entries).flatMap((entry) => createLabels(context, entry));
}

function listSampleEntries({ items }: SheetContext): LabeledRecord[] {
  return items.samples.map(({ record, label }) => {
    const blowCount = getNumberValue(record.values, FIELD_KEYS.samples.blowCount);
    return { ...record, text: blowCount === undefined ? label : `${label} (${blowCount} blows)` };
  });
}

function listSptEntries({ items }: SheetContext): LabeledRecord[] {
  return items.sptTests.map(({ record, result }) => {
    const type = getTextValue(record.values, FIELD_KEYS.spt.type);
    return { ...record, text: `SPT${type ? `(${type})` : ""} ${result?.reportText ?? ""}` };
  });
}

function listReadingEntries(
  context: SheetContext,
  tableKey: typeof TABLE_KEYS.handVane | typeof TABLE_KEYS.pid,
  abbreviation: string,
): LabeledRecord[] {
  const readingKeys = Object.values<string>(FIELD_KEYS[tableKey]);
  return selectTableRecords(context.records, tableKey).map((record) => {
    const readings = listFilledFields(context, record, [])
      .filter(({ field }) => readingKeys.includes(field.key))
      .map(({ field, text }) =>
        field.key === FIELD_KEYS.handVane.residualStrength ? `residual ${text}` : text,
      );
    return { ...record, text: `${abbreviation} ${readings.join(", ")}` };
  });
}

function createLabels(context: SheetContext, { top, base, text }: LabeledRecord): SheetLabel[] {
  const { columns, depthUnit, measureText } = context;
  const depthText = [...new Set([top, base])]
    .flatMap((depth) => (depth === null ? [] : formatDepthValue(depth, depthUnit)))
    .join("–");
  const depthLines = wrapText(
    depthText,
    columns.testDepth.width - PADDING,
    SHEET_TEXT,
    measureText,
  );
  const maxWidth = columns.test.width - 2 * PADDING;
  const fitsOneLine = measureText(text, SHEET_TEXT) <= maxWidth;
  const lines = wrapText(
    fitsOneLine ? text : text.replace(" (", "\n("),
    maxWidth,
    SHEET_TEXT,
    measureText,
  );
  const lineHeight = getLineHeight(SHEET_TEXT);

  return chunkLines(lines, MAX_LABEL_LINE_COUNT).map((chunk) => ({
    depth: top ?? 0,
    height: Math.max(chunk.length, depthLines.length) * lineHeight + LABEL_GAP,
    anchorOffset: lineHeight / 2 + LABEL_GAP,
    layOut: (y) => [
      ...layOutLines(depthLines, [columns.testDepth.x + PADDING, y + LABEL_GAP], SHEET_TEXT),
      ...layOutLines(chunk, [columns.test.x + PADDING, y + LABEL_GAP], SHEET_TEXT),
    ],
  }));
}
