import type { LabelContent } from "@rockhead/domain/labels";

import { buildBarcodeField } from "./barcode-field";
import { buildLabelFormat, type Canvas } from "./canvas";
import { buildCenteredRow, buildTwoColumnRow, type TextRow } from "./text-fields";

/** In dots on the smallest label. Larger labels scale them. */
const BASE_METRICS = {
  canvasWidth: 384,
  canvasHeight: 192,
  padding: 8,
  rowGap: 4,
  titleFontSize: 27,
  detailFontSize: 18,
  captionFontSize: 20,
};

/** From the top: title, project, barcode, its text and a footer. The barcode takes the free height. */
export function buildLabelZpl(canvas: Canvas, content: LabelContent): string {
  const scale = Math.min(
    canvas.width / BASE_METRICS.canvasWidth,
    canvas.height / BASE_METRICS.canvasHeight,
  );
  const padding = Math.round(BASE_METRICS.padding * scale);
  const rowGap = Math.round(BASE_METRICS.rowGap * scale);
  let freeTop = padding;
  let freeBottom = canvas.height - padding;

  function allocateRow(edge: "top" | "bottom", baseFontSize: number): TextRow {
    const height = Math.round(baseFontSize * scale);
    const y = edge === "top" ? freeTop : freeBottom - height;
    if (edge === "top") freeTop += height + rowGap;
    else freeBottom -= height + rowGap;
    return { x: padding, y, width: canvas.width - 2 * padding, height };
  }

  const titleRow = allocateRow("top", BASE_METRICS.titleFontSize);
  const projectRow = allocateRow("top", BASE_METRICS.detailFontSize);
  const hasFooter = content.sampler !== "" || content.container !== "";
  const footerRow = hasFooter ? allocateRow("bottom", BASE_METRICS.detailFontSize) : null;
  const captionRow = allocateRow("bottom", BASE_METRICS.captionFontSize);

  return buildLabelFormat(canvas, [
    ...buildTwoColumnRow(canvas, titleRow, content.title, content.depthRange),
    ...buildTwoColumnRow(canvas, projectRow, content.project, content.date),
    buildBarcodeField(canvas, content.barcode, freeTop, freeBottom - freeTop - rowGap),
    buildCenteredRow(canvas, captionRow, content.barcode),
    ...(footerRow ? buildTwoColumnRow(canvas, footerRow, content.sampler, content.container) : []),
  ]);
}
