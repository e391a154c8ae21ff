import type { LogRecord } from "@rockhead/api-client";

import { resolveLayerMaterial, type Material } from "../geology";
import { compareNumbers } from "../numbers";
import { calculateValues } from "../records";
import { calculateSptResult, isSptValue, type SptResult } from "../spt";
import { FIELD_KEYS, findRecordTable, getNumberValue, getTextValue, TABLE_KEYS } from "../tables";
import { findGaps, findOverlaps, type Gap, type Overlap } from "../validation";
import { selectTableRecords, type LogSource } from "./log-source";

/** A record with a depth. `base` equals `top` if the record has no base or one above its top. */
export interface LogItem {
  readonly record: LogRecord;
  readonly top: number;
  readonly base: number;
  readonly isDraft: boolean;
}

export type LayerItem = LogItem & { readonly material: Material };
export type SampleItem = LogItem & { readonly label: string };
export type SptItem = LogItem & { readonly result: SptResult | null };
export type PipeItem = LogItem & { readonly isSlotted: boolean };

export interface CoreRunItem extends LogItem {
  readonly recoveryPercent: number | undefined;
  readonly scrPercent: number | undefined;
  readonly rqdPercent: number | undefined;
}

export interface WaterStrikeItem extends LogItem {
  readonly lastReading: { readonly depth: number; readonly elapsedMinutes: number } | undefined;
}

/** Everything that a log draws, in metres. Each list is in depth order. */
export interface LogItems {
  /** The strata, or the driller's log if there are none or if the draft belongs to it. */
  readonly layers: readonly LayerItem[];
  readonly gaps: readonly Gap[];
  readonly overlaps: readonly Overlap[];
  readonly samples: readonly SampleItem[];
  readonly sptTests: readonly SptItem[];
  readonly coreRuns: readonly CoreRunItem[];
  readonly waterStrikes: readonly WaterStrikeItem[];
  readonly casings: readonly LogItem[];
  readonly backfill: readonly LayerItem[];
  readonly pipes: readonly PipeItem[];
}

/** `draft` is an unsaved record. It replaces the record with the same id. */
export function collectLogItems(source: LogSource, draft?: LogRecord): LogItems {
  const records = source.records.filter(({ id }) => id !== draft?.id).concat(draft ?? []);
  const listItems = (tableKey: string): LogItem[] =>
    selectTableRecords(records, tableKey).flatMap((record) => {
      const { top, base } = record;
      if (top === null) return [];
      return { record, top, base: Math.max(top, base ?? top), isDraft: record === draft };
    });
  const showsStrata =
    draft?.tableKey !== TABLE_KEYS.drillersLog && listItems(TABLE_KEYS.strata).length > 0;
  const layerTableKey = showsStrata ? TABLE_KEYS.strata : TABLE_KEYS.drillersLog;
  const readings = listItems(TABLE_KEYS.waterReadings);

  return {
    layers: listItems(layerTableKey).map(toLayerItem),
    gaps: findGaps(records, layerTableKey),
    overlaps: findOverlaps(selectTableRecords(records, layerTableKey), source.pack),
    samples: listItems(TABLE_KEYS.samples).map(toSampleItem),
    sptTests: listItems(TABLE_KEYS.spt).map(toSptItem),
    coreRuns: listItems(TABLE_KEYS.coreRuns).map((item) => toCoreRunItem(item, source)),
    waterStrikes: listItems(TABLE_KEYS.waterStrikes).map((item) => toStrikeItem(item, readings)),
    casings: listItems(TABLE_KEYS.casing),
    backfill: listItems(TABLE_KEYS.backfill).map(toLayerItem),
    pipes: listItems(TABLE_KEYS.installation).map(toPipeItem),
  };
}

function toLayerItem(item: LogItem): LayerItem {
  return { ...item, material: resolveLayerMaterial(item.record) };
}

/** A ref such as "B3" already names its type. */
function toSampleItem(item: LogItem): SampleItem {
  const type = getItemText(item, FIELD_KEYS.samples.type);
  const ref = getItemText(item, FIELD_KEYS.samples.ref);
  return { ...item, label: ref.replace(/\d+$/, "") === type ? ref : `${type} ${ref}`.trim() };
}

function toSptItem(item: LogItem): SptItem {
  const value = Object.values(item.record.values).find(isSptValue);
  return { ...item, result: value ? calculateSptResult(value) : null };
}

function toCoreRunItem(item: LogItem, source: LogSource): CoreRunItem {
  const table = findRecordTable(source, item.record);
  const values = table ? calculateValues(table, item.record.values) : item.record.values;
  return {
    ...item,
    recoveryPercent: getNumberValue(values, FIELD_KEYS.coreRuns.recoveryPercent),
    scrPercent: getNumberValue(values, FIELD_KEYS.coreRuns.scrPercent),
    rqdPercent: getNumberValue(values, FIELD_KEYS.coreRuns.rqdPercent),
  };
}

function toStrikeItem(strike: LogItem, readings: readonly LogItem[]): WaterStrikeItem {
  const [lastReading] = readings
    .filter((reading) => compareNumbers(reading.top, strike.top) === 0)
    .flatMap(({ record: { values } }) => {
      const depth = getNumberValue(values, FIELD_KEYS.waterReadings.waterDepth);
      const elapsedMinutes = getNumberValue(values, FIELD_KEYS.waterReadings.elapsedMinutes) ?? 0;
      return depth === undefined ? [] : { depth, elapsedMinutes };
    })
    .sort((left, right) => right.elapsedMinutes - left.elapsedMinutes);
  return { ...strike, lastReading };
}

function toPipeItem(item: LogItem): PipeItem {
  const type = getItemText(item, FIELD_KEYS.installation.type);
  return { ...item, isSlotted: /slot|screen|perforated/i.test(type) };
}

function getItemText({ record }: LogItem, fieldKey: string): string {
  return getTextValue(record.values, fieldKey) ?? "";
}
