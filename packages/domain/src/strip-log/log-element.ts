import type { DepthRange } from "./depth-scale";
import type { LogItem } from "./log-items";
import type { Box, ColorRole, Shape } from "./shapes";

/** The drawing of one record, gap or overlap. */
export interface LogElement extends DepthRange {
  readonly kind: "record" | "draft" | "gap" | "overlap";
  /** Null for a gap. For an overlap, the lower of the two records. */
  readonly recordId: string | null;
  readonly tableKey: string;
  /** What the element shows, without its depths: "Clay", "Sample B S2". */
  readonly name: string;
  readonly box: Box;
  readonly shapes: readonly Shape[];
}

export function createRecordElement(
  { record, top, base, isDraft }: LogItem,
  name: string,
  box: Box,
  shapes: readonly Shape[],
): LogElement {
  const kind = isDraft ? "draft" : "record";
  return { kind, recordId: record.id, tableKey: record.tableKey, top, base, name, box, shapes };
}

export function getItemColor(item: LogItem): ColorRole {
  return item.isDraft ? "accent" : "ink";
}
