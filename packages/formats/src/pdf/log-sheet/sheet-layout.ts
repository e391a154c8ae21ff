import {
  collectLogItems,
  createFittedText,
  createHorizontalLine,
  getDepthY,
  layOutLegendColumn,
  layOutWaterColumn,
  layOutWellColumn,
  listDepthTicks,
  mergePaths,
  spreadLabels,
  type DepthScale,
  type Shape,
} from "@rockhead/domain/strip-log";

import { CAPTION_TEXT } from "../page";
import type { TextMeasurer } from "../text-layout";
import { layOutTitleBlock } from "../title-block";
import { addContinuationNotes, listDescriptionLabels } from "./description-labels";
import {
  layOutIntervalLines,
  listBoundaryLabels,
  listCoreLabels,
  listFractureLabels,
} from "./number-labels";
import { paginateLabels, type LabelColumns, type Sheet, type SheetLabel } from "./pagination";
import { listSampleLabels } from "./sample-labels";
import { BODY_END_Y, BODY_Y, createSheetColumns, layOutColumnFrames } from "./sheet-columns";
import { layOutRemarks, layOutSignOff } from "./sheet-footer";
import { listLocationCells } from "./sheet-header";
import type { SheetContext, SheetSource } from "./sheet-source";

const MAJOR_TICK = { minSpacing: 40, length: 5 };
const MINOR_TICK = { minSpacing: 5, length: 2 };

/** The shapes of each sheet of one location's log. */
export function layOutLogSheets(source: SheetSource, measureText: TextMeasurer): Shape[][] {
  const items = collectLogItems(source);
  const context = { ...source, items, columns: createSheetColumns(source), measureText };
  const sheets = paginateLabels(listLabelColumns(context), source.depthUnit);
  const subject = { label: "Exploratory hole log", text: source.location.locId };
  const locationCells = listLocationCells(source);
  const signOff = layOutSignOff(context);

  return layOutRemarks(context, sheets.length).map((remarks, index, pages) => {
    const sheet = sheets[index];
    const cells = [
      ...locationCells,
      { label: "Scale on A4", text: sheet ? `1:${sheet.scaleRatio}` : "", weight: 2.5 },
      { label: "Sheet", text: `${index + 1} of ${pages.length}`, weight: 2.5 },
    ];
    return [
      ...layOutTitleBlock(source.project, subject, cells, measureText),
      ...(sheet ? layOutBody(context, sheet, sheets[index + 1]) : []),
      ...remarks,
      ...signOff,
    ];
  });
}

/** The descriptions are the first column. */
function listLabelColumns(context: SheetContext): LabelColumns {
  return [
    listDescriptionLabels(context),
    listSampleLabels(context),
    listBoundaryLabels(context),
    listCoreLabels(context),
    listFractureLabels(context),
  ].map((labels) => labels.sort((left, right) => left.depth - right.depth));
}

function layOutBody(context: SheetContext, sheet: Sheet, nextSheet: Sheet | undefined): Shape[] {
  const { items, columns } = context;
  const { scale } = sheet;
  const [descriptions = [], ...otherColumns] = sheet.labelColumns;
  const labelColumns = [
    addContinuationNotes(context, descriptions, scale, nextSheet?.scale.top),
    ...otherColumns,
  ];
  const metrics = { scale, fontSize: CAPTION_TEXT.fontSize };
  const elements = [
    ...layOutWellColumn(items, { ...columns.well, ...metrics }),
    ...layOutWaterColumn(items, { ...columns.water, ...metrics }),
    ...layOutLegendColumn(items, { ...columns.legend, ...metrics }),
  ];
  return [
    ...elements.flatMap((element) => element.shapes),
    ...layOutIntervalLines(context, scale),
    ...labelColumns.flatMap((labels) => layOutLabels(labels, scale)),
    ...layOutAxis(context, scale),
    ...layOutColumnFrames(columns),
  ];
}

function layOutLabels(labels: readonly SheetLabel[], scale: DepthScale): Shape[] {
  const anchoredLabels = labels.map((label) => {
    return { ...label, y: getDepthY(scale, label.depth) - label.anchorOffset };
  });
  return spreadLabels(anchoredLabels, BODY_Y, BODY_END_Y).flatMap(({ y, layOut }) =>
    layOut(y, scale),
  );
}

function layOutAxis({ columns, depthUnit }: SheetContext, scale: DepthScale): Shape[] {
  const { x, width } = columns.axis;
  const tickLines = [MINOR_TICK, MAJOR_TICK].flatMap(({ minSpacing, length }) =>
    listDepthTicks(scale, depthUnit, minSpacing).map(({ y }) =>
      createHorizontalLine([x, y], length),
    ),
  );
  const textOffset = MAJOR_TICK.length + 1.5;
  const tickLabels = listDepthTicks(scale, depthUnit, MAJOR_TICK.minSpacing).map(({ y, label }) => {
    const centerY = Math.max(y, BODY_Y + CAPTION_TEXT.fontSize * 0.7);
    return createFittedText(label, [x + textOffset, centerY], width - textOffset, CAPTION_TEXT);
  });
  return [mergePaths(tickLines, { stroke: "muted" }), ...tickLabels];
}
