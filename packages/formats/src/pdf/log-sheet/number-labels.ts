import { formatNumber } from "@rockhead/domain/numbers";
import {
  createFittedText,
  createHorizontalLine,
  createRectangle,
  getDepthY,
  selectTableRecords,
  type DepthScale,
  type Shape,
} from "@rockhead/domain/strip-log";
import { FIELD_KEYS, getTextValue, TABLE_KEYS } from "@rockhead/domain/tables";
import { formatDepthValue } from "@rockhead/domain/units";

import type { SheetLabel } from "./pagination";
import { SHEET_TEXT, type SheetColumn } from "./sheet-columns";
import type { SheetContext } from "./sheet-source";

type Cell = readonly [column: SheetColumn, text: string];

const NUMBER_TEXT = { ...SHEET_TEXT, anchor: "middle" } as const;
const LABEL_HEIGHT = 7.5;

/** The depth and the level of each boundary below ground level. */
export function listBoundaryLabels(context: SheetContext): SheetLabel[] {
  const { items, columns, depthUnit, location } = context;
  const depths = new Set(items.layers.flatMap(({ top, base }) => [top, base]));
  depths.delete(0);
  return [...depths].map((depth) => {
    const level =
      location.groundLevel === null
        ? ""
        : formatDepthValue(location.groundLevel - depth, depthUnit);
    const label = createLabel(depth, [
      [columns.level, level],
      [columns.depth, formatDepthValue(depth, depthUnit)],
    ]);
    return { ...label, isBase: true };
  });
}

export function listCoreLabels({ items, columns }: SheetContext): SheetLabel[] {
  const formatPercent = (value?: number): string =>
    value === undefined ? "–" : formatNumber(value, 0);
  return items.coreRuns.map((run) =>
    createLabel((run.top + run.base) / 2, [
      [columns.tcr, formatPercent(run.recoveryPercent)],
      [columns.scr, formatPercent(run.scrPercent)],
      [columns.rqd, formatPercent(run.rqdPercent)],
    ]),
  );
}

export function listFractureLabels({ records, columns }: SheetContext): SheetLabel[] {
  return selectTableRecords(records, TABLE_KEYS.fractures).flatMap(({ top, base, values }) => {
    const text = getTextValue(values, FIELD_KEYS.fractures.fractureIndex);
    if (top === null || text === undefined) return [];
    return createLabel((top + (base ?? top)) / 2, [[columns.fractures, text]]);
  });
}

/** The lines between core runs and between fracture zones. */
export function layOutIntervalLines(
  { records, columns }: SheetContext,
  scale: DepthScale,
): Shape[] {
  const layOutTable = (tableKey: string, first: SheetColumn, last: SheetColumn): Shape[] => {
    const depths = selectTableRecords(records, tableKey).flatMap(({ top, base }) => [top, base]);
    const width = last.x + last.width - first.x;
    return [...new Set(depths)]
      .filter((depth) => depth !== null)
      .filter((depth) => depth > scale.top && depth <= scale.base)
      .map((depth) =>
        createHorizontalLine([first.x, getDepthY(scale, depth)], width, { stroke: "muted" }),
      );
  };
  return [
    ...layOutTable(TABLE_KEYS.coreRuns, columns.tcr, columns.rqd),
    ...layOutTable(TABLE_KEYS.fractures, columns.fractures, columns.fractures),
  ];
}

/** Each cell has an opaque background, so that the line of a short interval does not cross it. */
function createLabel(depth: number, cells: readonly Cell[]): SheetLabel {
  const height = LABEL_HEIGHT;
  const layOut = (y: number): Shape[] =>
    cells.flatMap(([{ x, width }, text]) => [
      createRectangle({ x: x + 2.5, y, width: width - 5, height }, { fill: "paper" }),
      createFittedText(text, [x + width / 2, y + height / 2], width, NUMBER_TEXT),
    ]);
  return { depth, height, anchorOffset: height / 2, layOut };
}
