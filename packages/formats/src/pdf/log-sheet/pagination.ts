import { compareNumbers, roundNumber } from "@rockhead/domain/numbers";
import type { DepthScale, Shape } from "@rockhead/domain/strip-log";
import { convertToMetres, type DepthUnit } from "@rockhead/domain/units";

import { BODY_Y, SCALE_HEIGHT, SCALE_LENGTH_MM } from "./sheet-columns";

/** Text that belongs at `depth`, and moves up or down its column to avoid other text. */
export interface SheetLabel {
  readonly depth: number;
  readonly height: number;
  /** How far below the label's top edge its depth lies while the label is not displaced. */
  readonly anchorOffset: number;
  /** Whether the label stays on the sheet that ends at its depth. */
  readonly isBase?: boolean;
  readonly layOut: (y: number, scale: DepthScale) => Shape[];
}

/** For each text column, its labels in depth order. */
export type LabelColumns = readonly (readonly SheetLabel[])[];

export interface Sheet {
  /** 50 for a scale of 1:50. */
  readonly scaleRatio: number;
  readonly scale: DepthScale;
  readonly labelColumns: LabelColumns;
  /** Whether the sheet covers less depth than its scale allows. */
  readonly isShortened: boolean;
}

/** Longer text is split into several labels, so that every label fits on a sheet. */
export const MAX_LABEL_LINE_COUNT = 30;

const SCALE_RATIOS = { large: 10, medium: 25, standard: 50 };
/** Leaves space for the note on a stratum that continues from the previous sheet. */
const COLUMN_CAPACITY = SCALE_HEIGHT - 24;
/** A sheet for 10 m shows 30 ft, so that it ends on a tick. */
const FEET_PER_SHEET_METRE = 3;
const STEPS_PER_SHEET = 10;
/** In metres. The sheets of a longer range without any label, as after a mistyped depth, are omitted. */
const MAX_UNLABELED_LENGTH = 100;

/**
 * Paginates at 1:50, or at 1:25 if the text of 10 m does not fit on a sheet. A larger scale is used
 * where it needs no more sheets.
 */
export function paginateLabels(labelColumns: LabelColumns, depthUnit: DepthUnit): Sheet[] {
  const large = paginateAtScale(labelColumns, SCALE_RATIOS.large, depthUnit);
  const medium = paginateAtScale(labelColumns, SCALE_RATIOS.medium, depthUnit);
  const standard = paginateAtScale(labelColumns, SCALE_RATIOS.standard, depthUnit);
  const fallback = standard.some((sheet) => sheet.isShortened) ? medium : standard;
  return [large, medium].find((sheets) => sheets.length <= fallback.length) ?? fallback;
}

/** A sheet whose text does not fit covers less depth, so text stays on the sheet of its depth. */
function paginateAtScale(columns: LabelColumns, scaleRatio: number, depthUnit: DepthUnit): Sheet[] {
  const maxSpan = (SCALE_LENGTH_MM * scaleRatio) / 1000;
  const span =
    depthUnit === "m" ? maxSpan : convertToMetres(maxSpan * FEET_PER_SHEET_METRE, depthUnit);
  const sheets: Sheet[] = [];
  let remainingColumns = columns;
  let top = 0;
  do {
    const base = findSheetBase(remainingColumns, top, span);
    const labelColumns = selectSheetLabels(remainingColumns, top, base);
    const scale = { top, base, topY: BODY_Y, unitsPerMetre: SCALE_HEIGHT / maxSpan };
    const isShortened = compareNumbers(base, top + span) < 0;
    sheets.push({ scaleRatio, scale, labelColumns, isShortened });
    remainingColumns = remainingColumns.map((labels, index) =>
      labels.slice(labelColumns[index]?.length),
    );
    top = findNextTop(remainingColumns, base, span);
  } while (remainingColumns.some((labels) => labels.length > 0));
  return sheets;
}

function findSheetBase(columns: LabelColumns, top: number, span: number): number {
  const overflowDepth = Math.min(
    ...columns.map((labels) => labels[countFittingLabels(labels)]?.depth ?? Infinity),
  );
  const step = span / STEPS_PER_SHEET;
  const maxBase = Math.min(top + span, overflowDepth);
  const roundedBase = roundNumber(Math.floor(roundNumber(maxBase / step)) * step);
  return roundedBase > top ? roundedBase : Math.max(top, maxBase);
}

/** A label at `base` starts the next sheet, unless nothing is deeper or this sheet has no depth. */
function selectSheetLabels(columns: LabelColumns, top: number, base: number): LabelColumns {
  const includesBase =
    base === top ||
    columns.every((labels) => compareNumbers(labels[labels.length - 1]?.depth ?? 0, base) <= 0);
  return columns.map((labels) =>
    labels.slice(0, countFittingLabels(labels)).filter(({ depth, isBase }) => {
      const comparison = compareNumbers(depth, base);
      return comparison < 0 || (comparison === 0 && (includesBase || isBase));
    }),
  );
}

function findNextTop(columns: LabelColumns, base: number, span: number): number {
  const nextDepth = Math.min(...columns.map((labels) => labels[0]?.depth ?? Infinity));
  if (nextDepth - base <= MAX_UNLABELED_LENGTH) return base;
  return (Math.ceil(nextDepth / span) - 1) * span;
}

function countFittingLabels(labels: readonly SheetLabel[]): number {
  let totalHeight = 0;
  const overflowIndex = labels.findIndex(({ height }) => {
    totalHeight += height;
    return totalHeight > COLUMN_CAPACITY;
  });
  return overflowIndex < 0 ? labels.length : overflowIndex;
}
