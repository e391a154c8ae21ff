import type { Location, LogRecord, PackDefinition } from "@rockhead/api-client";

import { hasCoordinates } from "../locations";
import { compareNumbers } from "../numbers";
import { getLoggedDepth } from "../records";
import { selectTableRecords, type DepthRange } from "../strip-log";
import { findProfile, TABLE_KEYS } from "../tables";
import { findGaps, findOverlaps, type Overlap } from "../validation";

interface LayerGap extends DepthRange {
  readonly tableKey: string;
}

/** The checks that precede marking a location as complete. None of them blocks it. */
export interface CompletionStatus {
  /** In the strata, or else in the driller's log, down to the bottom of the hole. */
  readonly gaps: readonly LayerGap[];
  readonly overlaps: readonly Overlap[];
  readonly loggedDepth: number;
  /** The final depth is set, and nothing is logged below it. */
  readonly hasValidFinalDepth: boolean;
  readonly position: "missing" | "planned" | "measured";
  readonly sampleCount: number;
  readonly unprintedSamples: readonly LogRecord[];
}

const GROUND_TABLE_KEYS = [TABLE_KEYS.strata, TABLE_KEYS.drillersLog];

export function getCompletionStatus(
  location: Location,
  records: readonly LogRecord[],
  pack: PackDefinition,
): CompletionStatus {
  const { finalDepth } = location;
  const loggedDepth = getLoggedDepth(records);
  const holeDepth = Math.max(loggedDepth, finalDepth ?? 0);
  const layerTableKey = findLayerTableKey(location, records, pack);
  const samples = selectTableRecords(records, TABLE_KEYS.samples);
  return {
    gaps: layerTableKey ? findGapsToDepth(records, layerTableKey, holeDepth) : [],
    overlaps: findOverlaps(records, pack),
    loggedDepth,
    hasValidFinalDepth: finalDepth !== null && compareNumbers(finalDepth, loggedDepth) >= 0,
    position: getPositionStatus(location),
    sampleCount: samples.length,
    unprintedSamples: samples.filter((sample) => sample.labelPrintedAt === null),
  };
}

function findLayerTableKey(
  { activityCode }: Location,
  records: readonly LogRecord[],
  pack: PackDefinition,
): string | undefined {
  const profileTables = findProfile(pack, activityCode)?.tables ?? [];
  return (
    GROUND_TABLE_KEYS.find((key) => selectTableRecords(records, key).length > 0) ??
    GROUND_TABLE_KEYS.find((key) => profileTables.some((table) => table.key === key))
  );
}

function findGapsToDepth(
  records: readonly LogRecord[],
  tableKey: string,
  holeDepth: number,
): LayerGap[] {
  const bottomGap = { top: getLoggedDepth(selectTableRecords(records, tableKey)), base: holeDepth };
  return [...findGaps(records, tableKey), bottomGap]
    .filter(({ top, base }) => compareNumbers(base, top) > 0)
    .map(({ top, base }) => ({ tableKey, top, base }));
}

function getPositionStatus(location: Location): CompletionStatus["position"] {
  if (!hasCoordinates(location)) return "missing";
  return location.positionSource === "planned" ? "planned" : "measured";
}
