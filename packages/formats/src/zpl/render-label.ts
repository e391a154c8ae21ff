import { isEncodableInCode128 } from "@rockhead/domain/barcodes";
import {
  formatLabelSize,
  LABEL_SIZES,
  type LabelContent,
  type LabelRenderResult,
  type LabelSize,
} from "@rockhead/domain/labels";

import { canFitBarcode, countFittingCharacters } from "./barcode-field";
import { createCanvas } from "./canvas";
import { buildLabelZpl } from "./label-layout";

/** Lays `content` out along the longer side of `size`. A barcode is printed whole or not at all. */
export function renderLabel(content: LabelContent, size: LabelSize): LabelRenderResult {
  const { barcode } = content;
  if (!isEncodableInCode128(barcode)) {
    return { status: "invalidBarcode", message: describeInvalidBarcode(barcode) };
  }
  const canvas = createCanvas(size);
  if (!canFitBarcode(canvas, barcode)) {
    const requiredSize = findRequiredSize(barcode, size);
    return { status: "tooSmall", requiredSize, message: describeSizeError(size, requiredSize) };
  }
  return { status: "rendered", zpl: buildLabelZpl(canvas, content) };
}

export function renderTestLabel(size: LabelSize): string {
  return buildLabelZpl(createCanvas(size), buildTestLabelContent(size));
}

/** Has text in all four corners, so that a wrong `size` is visible. */
export function buildTestLabelContent(size: LabelSize): LabelContent {
  return {
    title: "Test label",
    depthRange: "Rockhead",
    project: "Label size",
    date: formatLabelSize(size),
    sampler: "Any text cut off?",
    container: "Check the label size.",
    barcode: "TEST-LABEL",
  };
}

/** In characters. A barcode that starts with digits can be longer. */
export function getBarcodeCapacity(size: LabelSize): number {
  return countFittingCharacters(createCanvas(size));
}

/** Prefers the width of `currentSize`, which is known to fit the printer. */
function findRequiredSize(barcode: string, currentSize: LabelSize): LabelSize | null {
  const sizes = LABEL_SIZES.filter((size) => canFitBarcode(createCanvas(size), barcode));
  return sizes.find((size) => size.widthMm === currentSize.widthMm) ?? sizes[0] ?? null;
}

function describeInvalidBarcode(barcode: string): string {
  return barcode === ""
    ? "This sample has no barcode. Give it a ref to print its label."
    : `A barcode cannot hold “${barcode}”. Use only unaccented letters, numbers and punctuation.`;
}

function describeSizeError(size: LabelSize, requiredSize: LabelSize | null): string {
  return requiredSize
    ? `${formatLabelSize(size)} labels are too small for this barcode. It needs ${formatLabelSize(requiredSize)}.`
    : "This barcode is too long for any label. Shorten the location ID or the sample ref.";
}
