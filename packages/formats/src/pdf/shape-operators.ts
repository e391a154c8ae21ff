/** Converts shapes, whose y axis points down, to PDF operators, whose y axis points up. */

import {
  beginText,
  clip,
  colorString,
  drawObject,
  drawSvgPath,
  endText,
  fill,
  LineCapStyle,
  LineJoinStyle,
  moveText,
  popGraphicsState,
  pushGraphicsState,
  rectangle,
  setFillingColor,
  setFontAndSize,
  setLineJoin,
  showText,
  translate,
  type Color,
  type PDFName,
  type PDFOperator,
} from "@cantoo/pdf-lib";
import {
  HATCH_STROKE_COLOR,
  HATCH_STROKE_WIDTH,
  HATCH_TILE_SIZE,
  type Material,
} from "@rockhead/domain/geology";
import { roundNumber } from "@rockhead/domain/numbers";
import type { ColorRole, HatchShape, PathShape, TextShape } from "@rockhead/domain/strip-log";

import type { EmbeddedFont } from "./embedded-font";
import { PAGE_HEIGHT, type SignatureShape } from "./page";

export const TILE_SIZE = 11;

const LINE_WIDTH = 0.5;
const DASH_PATTERN = [2, 1.5];
const PRINT_COLORS: Readonly<Record<ColorRole, Color>> = {
  ink: parseColor("#1E1E1E"),
  muted: parseColor("#54585F"),
  grid: parseColor("#C8CACD"),
  paper: parseColor("#FFFFFF"),
  accent: parseColor("#2557B5"),
  warning: parseColor("#7A4A00"),
  critical: parseColor("#B02424"),
  hatch: parseColor(HATCH_STROKE_COLOR),
};

export function drawText(shape: TextShape, fontName: string, font: EmbeddedFont): PDFOperator[] {
  const x = shape.x - getAnchorOffset(shape, font);
  return [
    beginText(),
    setFillingColor(PRINT_COLORS[shape.color]),
    setFontAndSize(fontName, shape.fontSize),
    moveText(roundNumber(x, 2), roundNumber(PAGE_HEIGHT - shape.y, 2)),
    showText(font.encodeText(shape.text)),
    endText(),
  ];
}

export function drawPath(shape: PathShape, graphicsState?: PDFName): PDFOperator[] {
  return drawSvgPath(shape.path, {
    x: 0,
    y: PAGE_HEIGHT,
    scale: 1,
    color: shape.fill && PRINT_COLORS[shape.fill],
    borderColor: shape.stroke && PRINT_COLORS[shape.stroke],
    borderWidth: shape.stroke ? LINE_WIDTH * (shape.strokeWidth ?? 1) : 0,
    borderDashArray: shape.isDashed ? DASH_PATTERN : [],
    graphicsState,
  });
}

export function drawSignature({ path, x, y, scale }: SignatureShape): PDFOperator[] {
  return [
    pushGraphicsState(),
    setLineJoin(LineJoinStyle.Round),
    ...drawSvgPath(path, {
      x,
      y: PAGE_HEIGHT - y,
      scale,
      color: undefined,
      borderColor: PRINT_COLORS.ink,
      borderWidth: (2 * LINE_WIDTH) / scale,
      borderLineCap: LineCapStyle.Round,
    }),
    popGraphicsState(),
  ];
}

export function drawHatchTile(material: Material): PDFOperator[] {
  return drawSvgPath(material.hatchPath, {
    x: 0,
    y: TILE_SIZE,
    scale: TILE_SIZE / HATCH_TILE_SIZE,
    color: undefined,
    borderColor: PRINT_COLORS.hatch,
    borderWidth: HATCH_STROKE_WIDTH,
  });
}

/** Fills the shape's box, and repeats the form XObject `tileName` over it, clipped to the box. */
export function drawHatch(shape: HatchShape, tileName: string): PDFOperator[] {
  const { x, width, height, material } = shape;
  const topY = roundNumber(PAGE_HEIGHT - shape.y, 2);
  const operators = [
    pushGraphicsState(),
    setFillingColor(parseColor(material.fillColor)),
    rectangle(x, topY - height, width, height),
    clip(),
    fill(),
    translate(x, topY - TILE_SIZE),
  ];
  for (let offsetY = 0; offsetY < height; offsetY += TILE_SIZE) {
    for (let offsetX = 0; offsetX < width; offsetX += TILE_SIZE) {
      operators.push(
        pushGraphicsState(),
        translate(offsetX, -offsetY),
        drawObject(tileName),
        popGraphicsState(),
      );
    }
  }
  return [...operators, popGraphicsState()];
}

function getAnchorOffset({ anchor, text, fontSize }: TextShape, font: EmbeddedFont): number {
  if (anchor === "start") return 0;
  return font.measureText(text, fontSize) / (anchor === "middle" ? 2 : 1);
}

function parseColor(hexColor: string): Color {
  return colorString(hexColor).rgb;
}
