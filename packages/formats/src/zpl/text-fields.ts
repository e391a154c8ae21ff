import { buildFieldOrigin, type Canvas } from "./canvas";
import { buildFieldData } from "./field-data";
import { fitText, type FittedText } from "./text-fitting";

/** In dots. `height` is the largest font size. */
export interface TextRow {
  readonly x: number;
  readonly y: number;
  readonly width: number;
  readonly height: number;
}

/**
 * Both columns share one font size. `rightText` must not be user input: inside `^FB`, even an
 * escaped backslash starts a control code.
 */
export function buildTwoColumnRow(
  canvas: Canvas,
  row: TextRow,
  leftText: string,
  rightText: string,
): string[] {
  const textWidth = row.width - row.height / 2;
  const { fontSize } = fitText(`${leftText} ${rightText}`, row.height, textWidth);
  const right = fitText(rightText, fontSize, textWidth);
  const left = fitText(leftText, fontSize, textWidth - right.width, fontSize);
  return [
    buildTextField(canvas, row, left),
    buildTextField(canvas, row, right, `^FB${row.width},1,0,R`),
  ];
}

export function buildCenteredRow(canvas: Canvas, row: TextRow, text: string): string {
  const fittedText = fitText(text, row.height, row.width);
  const x = row.x + (row.width - fittedText.width) / 2;
  return buildTextField(canvas, { ...row, x }, fittedText);
}

function buildTextField(
  canvas: Canvas,
  row: TextRow,
  { text, fontSize }: FittedText,
  blockCommand = "",
): string {
  if (text === "") return "";
  const y = row.y + (row.height - fontSize) / 2;
  return (
    buildFieldOrigin(canvas, { x: row.x, y, height: fontSize }) +
    `^A0${canvas.orientation},${fontSize},${fontSize}${blockCommand}` +
    buildFieldData(text)
  );
}
