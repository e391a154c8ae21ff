import type { Location, LogRecord, PackDefinition, TableDef } from "@rockhead/api-client";

import { isLayerTable } from "../geology";
import { compareNumbers } from "../numbers";
import { toDepthValues, updateRecord, type Depths, type RecordInput } from "../records";
import { findField, isCalculatedField } from "../tables";
import { formatDepth, type DepthUnit } from "../units";
import { buildOverriddenWarnings, getBlockingFindings, validateRecord } from "../validation";

export interface SplitInput extends Pick<RecordInput, "project" | "userId" | "now"> {
  readonly layer: LogRecord;
  readonly depth: number;
  /** The id for the part below `depth`. */
  readonly lowerId: string;
  /** From the pack version of `layer`, like `rules`. */
  readonly table: TableDef;
  readonly rules: PackDefinition["rules"];
  readonly location: Location;
  readonly depthUnit: DepthUnit;
}

export type SplitResult =
  | { readonly ok: true; readonly upper: LogRecord; readonly lower: LogRecord }
  | { readonly ok: false; readonly message: string };

/** Whether `table` holds layers whose top and base are both entered. */
export function isSplittableTable(table: TableDef): boolean {
  const depthFields = [table.depthKeys?.top, table.depthKeys?.base].map((fieldKey) =>
    findField(table, fieldKey ?? ""),
  );
  return (
    isLayerTable(table.key) && depthFields.every((field) => field && !isCalculatedField(field))
  );
}

/** The first of `layers` that has `depth` strictly between its top and base. */
export function findLayerAtDepth(
  layers: readonly LogRecord[],
  depth: number,
): LogRecord | undefined {
  return layers.find(
    ({ top, base }) =>
      compareNumbers(top ?? depth, depth) < 0 && compareNumbers(depth, base ?? depth) < 0,
  );
}

/**
 * Both parts keep the values and the creation time of `layer`, so they stay in its shift. A critical
 * check that either part newly fails refuses the split. A new warning is stored as overridden.
 */
export function splitLayer(input: SplitInput): SplitResult {
  const { layer, depth, lowerId } = input;
  const upper = buildPart(input, { top: layer.top, base: depth });
  const lower = buildPart(input, { top: depth, base: layer.base });
  const message = upper.blockingMessage ?? lower.blockingMessage;
  if (message !== undefined) return { ok: false, message };
  return { ok: true, upper: upper.record, lower: { ...lower.record, id: lowerId } };
}

function buildPart(
  input: SplitInput,
  depths: Depths,
): { record: LogRecord; blockingMessage: string | undefined } {
  const { layer, table, project, depth, depthUnit } = input;
  const values = { ...layer.values, ...toDepthValues(table, depths) };
  const findings = validateRecord({
    ...input,
    values,
    storedRecord: layer,
    records: [],
    projectCode: project.code,
  });
  const reason = `Split at ${formatDepth(depth, depthUnit)}`;
  const reasons = Object.fromEntries(findings.map(({ ruleId }) => [ruleId, reason]));
  const overriddenWarnings = buildOverriddenWarnings(findings, reasons, layer.overriddenWarnings);
  return {
    record: updateRecord(layer, { ...input, values, overriddenWarnings }),
    blockingMessage: getBlockingFindings(findings, reasons)[0]?.message,
  };
}
