import type { Location, LogRecord } from "@rockhead/api-client";
import type { CompletionStatus } from "@rockhead/domain/completion";
import { formatCount } from "@rockhead/domain/numbers";
import type { DepthRange } from "@rockhead/domain/strip-log";
import { type DepthUnit, formatDepth, formatDepthRange } from "@rockhead/domain/units";
import type { Action } from "@rockhead/ui/button";

export interface ChecklistItem {
  readonly title: string;
  /** Absent if the item is in order. */
  readonly fix?: Action;
}

interface ChecklistInput {
  readonly status: CompletionStatus;
  readonly location: Location;
  readonly depthUnit: DepthUnit;
  /** Absent unless a shift is open. */
  readonly endShift: (() => void) | undefined;
  readonly fillGap: (tableKey: string, gap: DepthRange) => void;
  readonly openRecord: (record: LogRecord) => void;
  readonly editLocation: () => void;
  readonly setFinalDepth: (depth: number) => void;
  readonly printLabels: (firstSample: LogRecord) => void;
}

/** Further gaps and overlaps are listed as the first ones are fixed. */
const MAX_ITEMS_PER_CHECK = 3;

export function listChecklistItems(input: ChecklistInput): ChecklistItem[] {
  return [
    listLayerItems,
    listFinalDepthItems,
    listPositionItems,
    listLabelItems,
    listShiftItems,
  ].flatMap((listItems) => listItems(input));
}

function listLayerItems({
  status,
  depthUnit,
  fillGap,
  openRecord,
}: ChecklistInput): ChecklistItem[] {
  const { gaps, overlaps, loggedDepth } = status;
  const items = [
    ...gaps.slice(0, MAX_ITEMS_PER_CHECK).map((gap) => ({
      title: `Gap at ${formatDepthRange(gap.top, gap.base, depthUnit)}`,
      fix: { label: "Describe the ground there", onPress: () => fillGap(gap.tableKey, gap) },
    })),
    ...overlaps.slice(0, MAX_ITEMS_PER_CHECK).map(({ top, base, lowerRecord }) => ({
      title: `Overlap at ${formatDepthRange(top, base, depthUnit)}`,
      fix: { label: "Correct the depths", onPress: () => openRecord(lowerRecord) },
    })),
  ];
  return items.length === 0 && loggedDepth > 0 ? [{ title: "No gaps or overlaps" }] : items;
}

function listFinalDepthItems(input: ChecklistInput): ChecklistItem[] {
  const { status, depthUnit } = input;
  const { finalDepth } = input.location;
  if (status.hasValidFinalDepth) {
    return [{ title: `Final depth is ${formatDepthRange(finalDepth, null, depthUnit)}` }];
  }
  const title = finalDepth === null ? "No final depth" : "Records go below the final depth";
  if (status.loggedDepth === 0) {
    return [{ title, fix: { label: "Enter the final depth", onPress: input.editLocation } }];
  }
  const label = `Set it to ${formatDepth(status.loggedDepth, depthUnit)}, as logged`;
  return [{ title, fix: { label, onPress: () => input.setFinalDepth(status.loggedDepth) } }];
}

function listPositionItems({ status, editLocation }: ChecklistInput): ChecklistItem[] {
  if (status.position === "measured") return [{ title: "Position recorded" }];
  const title = status.position === "missing" ? "No position" : "Only the planned position";
  return [{ title, fix: { label: "Use GPS or type it in", onPress: editLocation } }];
}

function listLabelItems({ status, printLabels }: ChecklistInput): ChecklistItem[] {
  const [firstSample] = status.unprintedSamples;
  if (!firstSample) return status.sampleCount > 0 ? [{ title: "All labels printed" }] : [];
  const title = `${formatCount(status.unprintedSamples.length, "sample")} without a label`;
  return [{ title, fix: { label: "Print labels", onPress: () => printLabels(firstSample) } }];
}

function listShiftItems({ endShift }: ChecklistInput): ChecklistItem[] {
  if (!endShift) return [];
  return [{ title: "Still on shift", fix: { label: "End the shift", onPress: endShift } }];
}
