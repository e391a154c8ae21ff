import type { Gap, Overlap } from "../validation";
import { getRangeBox, type LogColumn } from "./depth-scale";
import { createFittedText } from "./labels";
import { createRecordElement, type LogElement } from "./log-element";
import type { LayerItem, LogItems } from "./log-items";
import { createRectangle, type Box, type ColorRole, type PathStyle, type Shape } from "./shapes";

const DRAFT_OUTLINE: PathStyle = { stroke: "accent", strokeWidth: 2.5, isDashed: true };
const DRAFT_OPACITY = 0.65;

/** Hatched layers, with their gaps and overlaps marked. */
export function layOutLegendColumn(items: LogItems, column: LogColumn): LogElement[] {
  return [
    ...items.layers.map((layer) => layOutLayer(layer, layer.material.label, column)),
    ...items.gaps.map((gap) => layOutGap(gap, column)),
    ...items.overlaps.map((overlap) => layOutOverlap(overlap, column)),
  ].filter(({ kind, box }) => kind === "draft" || box.height > 0);
}

export function layOutLayer(layer: LayerItem, name: string, column: LogColumn): LogElement {
  const box = getRangeBox(column, layer);
  return createRecordElement(layer, name, box, [
    { kind: "hatch", ...box, material: layer.material, opacity: layer.isDraft ? DRAFT_OPACITY : 1 },
    createRectangle(box, layer.isDraft ? DRAFT_OUTLINE : { stroke: "hatch", strokeWidth: 1.5 }),
  ]);
}

function layOutGap({ top, base, lowerRecord }: Gap, column: LogColumn): LogElement {
  const box = getRangeBox(column, { top, base });
  const shapes = [
    createRectangle(box, { stroke: "warning", strokeWidth: 1.5, isDashed: true }),
    ...layOutCaption("Gap", "warning", box, column.fontSize),
  ];
  const { tableKey } = lowerRecord;
  return { kind: "gap", recordId: null, tableKey, top, base, name: "Gap", box, shapes };
}

function layOutOverlap({ top, base, lowerRecord }: Overlap, column: LogColumn): LogElement {
  const box = getRangeBox(column, { top, base });
  const shapes = [
    createRectangle(box, { fill: "paper", opacity: 0.8 }),
    createRectangle(box, { stroke: "critical", strokeWidth: 2.5 }),
    ...layOutCaption("Overlap", "critical", box, column.fontSize),
  ];
  const { id: recordId, tableKey } = lowerRecord;
  return { kind: "overlap", recordId, tableKey, top, base, name: "Overlap", box, shapes };
}

function layOutCaption(text: string, color: ColorRole, box: Box, fontSize: number): Shape[] {
  if (box.height < fontSize * 1.25) return [];
  const center = [box.x + box.width / 2, box.y + box.height / 2] as const;
  const style = { fontSize, color, anchor: "middle", isBold: true } as const;
  return [createFittedText(text, center, box.width, style)];
}
