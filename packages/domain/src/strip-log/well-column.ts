import { getRangeBox, type LogColumn } from "./depth-scale";
import { layOutLayer } from "./legend-column";
import { createRecordElement, getItemColor, type LogElement } from "./log-element";
import type { LogItem, LogItems, PipeItem } from "./log-items";
import { createHorizontalLine, createRectangle, createVerticalLine, mergePaths } from "./shapes";

/** Fractions of the column's width. */
const CASING_WIDTH = 0.76;
const BACKFILL_WIDTH = 0.6;
const PIPE_WIDTH = 0.22;

/** A section through the hole: casing outside the backfill, and the installed pipe inside it. */
export function layOutWellColumn(items: LogItems, column: LogColumn): LogElement[] {
  const isInRange = ({ top, base }: LogItem): boolean =>
    top < column.scale.base && base > column.scale.top;
  const backfillColumn = narrowColumn(column, BACKFILL_WIDTH);
  return [
    ...items.backfill
      .filter(isInRange)
      .map((layer) => layOutLayer(layer, `Backfill, ${layer.material.label}`, backfillColumn)),
    ...items.pipes
      .filter(isInRange)
      .map((pipe) => layOutPipe(pipe, narrowColumn(column, PIPE_WIDTH))),
    ...items.casings
      .filter((casing) => casing.base > column.scale.top)
      .map((casing) => layOutCasing(casing, narrowColumn(column, CASING_WIDTH))),
  ];
}

function layOutPipe(pipe: PipeItem, column: LogColumn): LogElement {
  const box = getRangeBox(column, pipe);
  const stroke = getItemColor(pipe);
  const slotSpacing = column.fontSize / 3;
  const slotCount = pipe.isSlotted ? Math.floor(box.height / slotSpacing) : 0;
  const slots = Array.from({ length: slotCount }, (_, index) =>
    createHorizontalLine([box.x, box.y + (index + 1) * slotSpacing], box.width),
  );
  return createRecordElement(pipe, pipe.isSlotted ? "Slotted pipe" : "Plain pipe", box, [
    mergePaths([createRectangle(box, {}), ...slots], { stroke, fill: "paper" }),
  ]);
}

/** Casing runs from ground level to its shoe, which is the part that can be tapped. */
function layOutCasing(casing: LogItem, column: LogColumn): LogElement {
  const { x, y, width, height } = getRangeBox(column, { top: 0, base: casing.base });
  const style = { stroke: getItemColor(casing), strokeWidth: 2 };
  const shoeY = y + height;
  const shoeLength = casing.base <= column.scale.base ? column.fontSize / 3 : 0;
  return createRecordElement(casing, "Casing", { x, y: shoeY, width, height: 0 }, [
    createVerticalLine([x, y], height, style),
    createVerticalLine([x + width, y], height, style),
    createHorizontalLine([x, shoeY], -shoeLength, style),
    createHorizontalLine([x + width, shoeY], shoeLength, style),
  ]);
}

function narrowColumn(column: LogColumn, fraction: number): LogColumn {
  const width = column.width * fraction;
  return { ...column, x: column.x + (column.width - width) / 2, width };
}
