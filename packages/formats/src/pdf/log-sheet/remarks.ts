import type { LogRecord } from "@rockhead/api-client";
import {
  listFilledFields,
  selectTableRecords,
  type WaterStrikeItem,
} from "@rockhead/domain/strip-log";
import { FIELD_KEYS, getTextValue, REMARKS_FIELD_KEY, TABLE_KEYS } from "@rockhead/domain/tables";
import { formatDepth, formatDepthRange } from "@rockhead/domain/units";

import type { SheetContext } from "./sheet-source";

const { backfill, chiselling, installation, method } = FIELD_KEYS;

const PREFIXES_BY_TABLE = {
  [TABLE_KEYS.method]: "Method:",
  [TABLE_KEYS.holeDiameter]: "Drilled to",
  [TABLE_KEYS.casing]: "Cased to",
  [TABLE_KEYS.chiselling]: "Chiselling:",
  [TABLE_KEYS.flush]: "Flush:",
  [TABLE_KEYS.installation]: "Installation:",
  [TABLE_KEYS.backfill]: "Backfill:",
};
/** Tables whose results are in the columns, which have no room for the remarks that qualify them. */
const RESULT_PREFIXES_BY_TABLE = {
  [TABLE_KEYS.coreRuns]: "Core:",
  [TABLE_KEYS.fractures]: "Fractures:",
  [TABLE_KEYS.spt]: "SPT:",
  [TABLE_KEYS.handVane]: "Hand vane:",
  [TABLE_KEYS.pid]: "PID:",
};
const ABBREVIATIONS_BY_FRACTURE_INDEX = { NI: "Non-intact (NI)", NR: "No recovery (NR)" };
const ABBREVIATIONS_BY_TABLE = {
  [TABLE_KEYS.spt]: "Standard penetration test (SPT) with spoon (S) or cone (C)",
  [TABLE_KEYS.handVane]: "Hand vane (HV)",
  [TABLE_KEYS.pid]: "Photoionisation detector (PID)",
  [TABLE_KEYS.coreRuns]: "Total and solid core recovery (TCR, SCR); Rock quality designation (RQD)",
  [TABLE_KEYS.fractures]: "Fracture index (FI)",
};
/** Fields whose values can be understood without their labels. */
const UNLABELED_KEYS: readonly string[] = [
  installation.type,
  installation.diameter,
  installation.pipeRef,
  installation.material,
  chiselling.durationMinutes,
  backfill.legendCode,
  backfill.description,
  REMARKS_FIELD_KEY,
];

/** One paragraph for each aspect of the hole's construction, and each kind of result with remarks. */
export function listRemarks(context: SheetContext): string[] {
  const { items, records } = context;
  const isDrillersLog = items.layers[0]?.record.tableKey === TABLE_KEYS.drillersLog;
  return [
    isDrillersLog ? "The descriptions are the driller’s." : "",
    formatParagraph(
      "Water struck at",
      items.waterStrikes.map((strike) => describeStrike(context, strike)),
    ),
    ...Object.entries(PREFIXES_BY_TABLE).map(([tableKey, prefix]) =>
      formatParagraph(
        prefix,
        selectTableRecords(records, tableKey).map((record) => describeRecord(context, record)),
      ),
    ),
    ...Object.entries(RESULT_PREFIXES_BY_TABLE).map(([tableKey, prefix]) =>
      formatParagraph(prefix, listResultRemarks(context, tableKey)),
    ),
    formatParagraph("Abbreviations:", listAbbreviations(context)),
  ].filter(Boolean);
}

/** Records with the same remark share one entry. */
function listResultRemarks(context: SheetContext, tableKey: string): string[] {
  const depthsByRemark = new Map<string, string[]>();
  for (const record of selectTableRecords(context.records, tableKey)) {
    const remark = getTextValue(record.values, REMARKS_FIELD_KEY);
    if (!remark) continue;
    const depths = depthsByRemark.get(remark) ?? [];
    depthsByRemark.set(remark, [...depths, formatRecordDepth(context, record)]);
  }
  return [...depthsByRemark].map(([remark, depths]) => `${depths.join(", ")} (${remark})`);
}

function listAbbreviations(context: SheetContext): string[] {
  const sampleTypes = context.items.samples
    .flatMap(({ record }) =>
      listFilledFields(context, record, []).filter(
        ({ field, text }) =>
          field.key === FIELD_KEYS.samples.type && text !== record.values[field.key],
      ),
    )
    .map(({ text }) => text);
  const tests = Object.entries(ABBREVIATIONS_BY_TABLE)
    .filter(([tableKey]) => context.records.some((record) => record.tableKey === tableKey))
    .map(([, text]) => text);
  const fractureIndexes = selectTableRecords(context.records, TABLE_KEYS.fractures).map(
    ({ values }) => getTextValue(values, FIELD_KEYS.fractures.fractureIndex),
  );
  const fractureCodes = Object.entries(ABBREVIATIONS_BY_FRACTURE_INDEX)
    .filter(([code]) => fractureIndexes.includes(code))
    .map(([, text]) => text);
  return [...new Set(sampleTypes), ...tests, ...fractureCodes];
}

function formatParagraph(prefix: string, entries: readonly string[]): string {
  return entries.length === 0 ? "" : `${prefix} ${entries.join("; ")}.`;
}

function describeStrike(context: SheetContext, { record, lastReading }: WaterStrikeItem): string {
  const text = describeRecord(context, record);
  if (!lastReading) return text;
  const level = formatDepth(lastReading.depth, context.depthUnit);
  return `${text}, standing at ${level} after ${lastReading.elapsedMinutes} min`;
}

function describeRecord(context: SheetContext, record: LogRecord): string {
  const details = listFilledFields(context, record, [method.logger])
    .filter(({ field }) => field.type !== "date" && field.type !== "datetime")
    .map(({ field, text }) =>
      UNLABELED_KEYS.includes(field.key) ? text : `${field.label.toLowerCase()} ${text}`,
    );
  const depthText = formatRecordDepth(context, record);
  const detailText = [...new Set(details)].join(", ");
  return depthText && detailText ? `${depthText} (${detailText})` : depthText || detailText;
}

function formatRecordDepth({ depthUnit }: SheetContext, { top, base }: LogRecord): string {
  return formatDepthRange(top, base === top ? null : base, depthUnit);
}
