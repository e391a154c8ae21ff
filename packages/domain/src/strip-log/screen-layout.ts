import type { LogRecord } from "@rockhead/api-client";

import { formatDepthRange, type DepthUnit } from "../units";
import { getDepthY, listDepthTicks, type DepthScale, type LogColumn } from "./depth-scale";
import { layOutCoreColumn, layOutSampleColumn, layOutSptColumn } from "./labeled-columns";
import { createFittedText } from "./labels";
import { layOutLegendColumn } from "./legend-column";
import type { LogElement } from "./log-element";
import { collectLogItems, type LogItems } from "./log-items";
import type { LogSource } from "./log-source";
import { chooseScreenScale } from "./screen-scale";
import { createHorizontalLine, createText, type Shape, type TextStyle } from "./shapes";
import { enlargeTapBoxes } from "./tap-boxes";
import { layOutWaterColumn } from "./water-column";
import { layOutWellColumn } from "./well-column";

export interface StripLogInput extends LogSource {
  /** The record in the open form. It replaces the record with the same id. */
  readonly draft?: LogRecord;
  readonly width: number;
  readonly viewportHeight: number;
}

export interface StripLogTarget extends Omit<LogElement, "name" | "shapes"> {
  /** For screen readers: "Clay, 1.20 – 3.40 m". */
  readonly label: string;
}

export interface StripLogLayout {
  /** At least `viewportHeight`. A taller log scrolls. */
  readonly height: number;
  readonly scale: DepthScale;
  readonly shapes: readonly Shape[];
  /** Saved records, gaps and overlaps. Where boxes intersect, the later target takes the tap. */
  readonly targets: readonly StripLogTarget[];
}

interface ColumnDefinition {
  readonly heading: string;
  /** The column's share of the width, relative to the other visible columns. */
  readonly weight: number;
  readonly layOut: (items: LogItems, column: LogColumn) => LogElement[];
  /** The column is hidden if all of these lists are empty. */
  readonly itemKeys?: readonly (keyof LogItems)[];
}

const COLUMNS: readonly ColumnDefinition[] = [
  { heading: "Legend", weight: 68, layOut: layOutLegendColumn },
  { heading: "", weight: 24, layOut: layOutWaterColumn, itemKeys: ["waterStrikes"] },
  { heading: "Samples", weight: 96, layOut: layOutSampleColumn },
  { heading: "SPT", weight: 70, layOut: layOutSptColumn, itemKeys: ["sptTests"] },
  { heading: "Core %", weight: 52, layOut: layOutCoreColumn, itemKeys: ["coreRuns"] },
  {
    heading: "Hole",
    weight: 36,
    layOut: layOutWellColumn,
    itemKeys: ["casings", "backfill", "pipes"],
  },
];

const HEADER_HEIGHT = 32;
const FOOTER_HEIGHT = 12;
const AXIS_WIDTH = 32;
const TICK_LENGTH = 5;
const COLUMN_GAP = 5;
const MIN_TICK_SPACING = 48;
const AXIS_TEXT: TextStyle = { fontSize: 13, color: "muted", anchor: "end" };

export function layOutStripLog(input: StripLogInput): StripLogLayout {
  const { width, viewportHeight, depthUnit } = input;
  const items = collectLogItems(input, input.draft);
  const bodyHeight = viewportHeight - HEADER_HEIGHT - FOOTER_HEIGHT;
  const scale = chooseScreenScale(items, HEADER_HEIGHT, bodyHeight);
  const columns = positionColumns(items, width, scale).map((column) => ({
    ...column,
    elements: column.layOut(items, column),
  }));
  const elements = columns.flatMap((column) => column.elements);
  const isSaved = (element: LogElement): boolean => element.kind !== "draft";

  return {
    height: getDepthY(scale, scale.base) + FOOTER_HEIGHT,
    scale,
    shapes: [
      ...layOutAxis(scale, width, depthUnit),
      ...columns.map(layOutHeading),
      ...elements.flatMap((element) => element.shapes),
    ],
    targets: columns
      .flatMap((column) => enlargeTapBoxes(column.elements.filter(isSaved)))
      .map((element) => toTarget(element, depthUnit)),
  };
}

function positionColumns(
  items: LogItems,
  logWidth: number,
  scale: DepthScale,
): (ColumnDefinition & LogColumn)[] {
  const definitions = COLUMNS.filter(
    ({ itemKeys }) => itemKeys?.some((key) => items[key].length > 0) ?? true,
  );
  const totalWeight = definitions.reduce((sum, { weight }) => sum + weight, 0);
  const availableWidth = Math.max(1, logWidth - AXIS_WIDTH - COLUMN_GAP * definitions.length);
  let nextX = AXIS_WIDTH;
  return definitions.map((definition) => {
    const x = nextX;
    const width = (availableWidth * definition.weight) / totalWeight;
    nextX += width + COLUMN_GAP;
    return { ...definition, x, width, scale, fontSize: AXIS_TEXT.fontSize };
  });
}

function layOutAxis(scale: DepthScale, logWidth: number, depthUnit: DepthUnit): Shape[] {
  const lineX = AXIS_WIDTH - TICK_LENGTH;
  const textX = lineX - 3;
  return [
    createText(depthUnit, [textX, HEADER_HEIGHT / 3], AXIS_TEXT),
    ...listDepthTicks(scale, depthUnit, MIN_TICK_SPACING).flatMap(({ y, label }) => [
      createHorizontalLine([lineX, y], logWidth - lineX, { stroke: "grid" }),
      createFittedText(label, [textX, y], textX, AXIS_TEXT),
    ]),
  ];
}

function layOutHeading({ heading, x, width }: ColumnDefinition & LogColumn): Shape {
  const style = { ...AXIS_TEXT, anchor: "start" } as const;
  return createFittedText(heading, [x, HEADER_HEIGHT / 3], width + COLUMN_GAP, style);
}

function toTarget(element: LogElement, depthUnit: DepthUnit): StripLogTarget {
  const { kind, recordId, tableKey, top, base, box, name } = element;
  const label = `${name}, ${formatDepthRange(top, base > top ? base : null, depthUnit)}`;
  return { kind, recordId, tableKey, top, base, box, label };
}
