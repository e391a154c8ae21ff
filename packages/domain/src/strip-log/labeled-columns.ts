import { clampNumber, formatNumber } from "../numbers";
import { getDepthY, getRangeBox, type LogColumn } from "./depth-scale";
import { createFittedText, estimateTextWidth, spreadLabels } from "./labels";
import { createRecordElement, getItemColor, type LogElement } from "./log-element";
import type { LogItem, LogItems } from "./log-items";
import {
  createLine,
  createPill,
  createRectangle,
  type Box,
  type Point,
  type Shape,
} from "./shapes";

export const LABEL_HEIGHT = 24;

const MARKER_SIZE = 6;
const LANE_WIDTH = 7;
const MAX_LANE_COUNT = 3;
const LABEL_GAP = 5;
/** The space for leaders, as a fraction of the column's width. */
const LEADER_FRACTION = 0.12;
const BAR_HEIGHT = 5;
const FULL_BAR_N_VALUE = 50;

interface PositionedLabel<Item> {
  readonly item: Item;
  /** The middle of the item's depth range. */
  readonly anchorY: number;
  readonly centerY: number;
  readonly isDisplaced: boolean;
  /** The label, or the item's whole depth range if the label is centred inside it. */
  readonly box: Box;
}

/** Markers are at true depth, side by side where they overlap. A displaced label has a leader. */
export function layOutSampleColumn({ samples }: LogItems, column: LogColumn): LogElement[] {
  const markers = layOutMarkers(samples, column);
  const lanesEndX = markers.reduce((x, marker) => Math.max(x, marker.x), column.x) + MARKER_SIZE;
  const labels = positionLabels(samples, column);
  const leaderWidth = labels.some((label) => label.isDisplaced)
    ? column.width * LEADER_FRACTION
    : 0;
  const textX = lanesEndX + Math.max(LABEL_GAP, leaderWidth);

  return labels.map(({ item, anchorY, centerY, isDisplaced, box }, index) => {
    const marker = markers[index] ?? box;
    const elbowX = (lanesEndX + textX) / 2 - 1;
    // prettier-ignore
    const leader: Point[] = [[marker.x, anchorY], [elbowX, anchorY], [elbowX, centerY], [textX - 2, centerY]];
    return createRecordElement(item, `Sample ${item.label}`, box, [
      ...(isDisplaced ? [createLine(leader, { stroke: "muted" })] : []),
      createPill(marker, { fill: getItemColor(item) }),
      ...createLabel(item, item.label, [textX, centerY], column),
    ]);
  });
}

/** The result above a bar in proportion to N. A short drive fills the bar. */
export function layOutSptColumn({ sptTests }: LogItems, column: LogColumn): LogElement[] {
  return positionLabels(sptTests, column).map(({ item, centerY, box }) => {
    const text = item.result?.shortText ?? "";
    const nValue = item.result?.nValue ?? (text ? FULL_BAR_N_VALUE : 0);
    const width = getBarWidth(nValue / FULL_BAR_N_VALUE, column);
    return createRecordElement(item, `SPT ${text}`.trim(), box, [
      ...createLabel(item, text || "SPT", [column.x, centerY - BAR_HEIGHT], column),
      createPill({ ...box, y: centerY + 3, width, height: BAR_HEIGHT }, { fill: "accent" }),
    ]);
  });
}

/** Each run is a box that is filled from the left in proportion to its total core recovery. */
export function layOutCoreColumn({ coreRuns }: LogItems, column: LogColumn): LogElement[] {
  const barColumn = { ...column, width: column.width * 0.35 };
  return positionLabels(coreRuns, column).map(({ item, centerY, box }) => {
    const { recoveryPercent } = item;
    const text = recoveryPercent === undefined ? "" : formatNumber(recoveryPercent, 0);
    const runBox = getRangeBox(barColumn, item);
    const width = getBarWidth((recoveryPercent ?? 0) / 100, barColumn);
    return createRecordElement(item, text ? `Core run, ${text}% recovery` : "Core run", box, [
      createRectangle({ ...runBox, width }, { fill: "accent", opacity: 0.6 }),
      createRectangle(runBox, { stroke: getItemColor(item), isDashed: item.isDraft }),
      ...createLabel(item, text, [column.x + barColumn.width + 3, centerY], column),
    ]);
  });
}

function positionLabels<Item extends LogItem>(
  items: readonly Item[],
  column: LogColumn,
): PositionedLabel<Item>[] {
  const { x, width, scale } = column;
  const labels = items.map((item, index) => {
    const anchorY = getDepthY(scale, (item.top + item.base) / 2);
    return { item, index, anchorY, y: anchorY - LABEL_HEIGHT / 2, height: LABEL_HEIGHT };
  });
  labels.sort((left, right) => left.y - right.y);
  return spreadLabels(labels, scale.topY - LABEL_HEIGHT / 4, getDepthY(scale, scale.base))
    .sort((left, right) => left.index - right.index)
    .map(({ item, anchorY, y, height }) => {
      const rangeBox = getRangeBox(column, item);
      const centerY = y + height / 2;
      const isDisplaced = Math.abs(centerY - anchorY) > 1;
      const box = !isDisplaced && rangeBox.height > height ? rangeBox : { x, y, width, height };
      return { item, anchorY, centerY, isDisplaced, box };
    });
}

/** Puts each marker in the first lane that is free at its depth, or else in the last lane. */
function layOutMarkers(items: readonly LogItem[], column: LogColumn): Box[] {
  const laneEndYs = Array<number>(MAX_LANE_COUNT).fill(-Infinity);
  return items.map((item) => {
    const range = getRangeBox(column, item);
    const height = Math.max(range.height - 1, MARKER_SIZE);
    const y = range.y + (range.height - height) / 2;
    const freeLaneIndex = laneEndYs.findIndex((endY) => endY <= y);
    const laneIndex = freeLaneIndex < 0 ? MAX_LANE_COUNT - 1 : freeLaneIndex;
    laneEndYs[laneIndex] = y + height;
    return { x: column.x + laneIndex * LANE_WIDTH, y, width: MARKER_SIZE, height };
  });
}

/** The text has an opaque background, so that no grid line crosses it. */
function createLabel(item: LogItem, text: string, [x, y]: Point, column: LogColumn): Shape[] {
  const label = createFittedText(text, [x, y], column.x + column.width - x, {
    fontSize: column.fontSize,
    color: getItemColor(item),
    anchor: "start",
    isBold: true,
  });
  const width = estimateTextWidth(label.text, label.fontSize);
  const background = { x, y: y - label.fontSize / 2, width, height: label.fontSize };
  return [createRectangle(background, { fill: "paper" }), label];
}

function getBarWidth(fraction: number, column: LogColumn): number {
  return column.width * clampNumber(fraction, 0, 1);
}
