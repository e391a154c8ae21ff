import type { LogRecord } from "@rockhead/api-client";
import { minutesInHour } from "date-fns/constants";
import { format } from "date-fns/format";
import { isSameDay } from "date-fns/isSameDay";

import { formatDateValue, parseDateValue } from "../records";
import {
  formatRecordDetails,
  listFilledFields,
  selectTableRecords,
  type LogSource,
} from "../strip-log";
import { FIELD_KEYS, findRecordTable, getTextValue, TABLE_KEYS } from "../tables";
import { formatDepth, formatDepthRange, type DepthUnit } from "../units";
import { getOmittedKeys } from "./omitted-keys";
import {
  calculateShiftChecksum,
  listShiftSignatures,
  type ShiftSignature,
} from "./shift-signatures";
import { summarizeShift, type ShiftSummary } from "./shift-summary";

export interface LabeledText {
  readonly label: string;
  readonly text: string;
}

export interface DailyRecordSection {
  readonly tableKey: string;
  readonly title: string;
  /** A row's label is its depth range, or its time if it has no depth. */
  readonly rows: readonly (LabeledText & { readonly recordId: string })[];
}

/** The text of a driller's daily record, shared by its screen and its PDF. */
export interface DailyRecord {
  readonly date: string;
  readonly hours: string;
  /** The other filled fields of the shift, such as its rig and crew. */
  readonly details: readonly LabeledText[];
  readonly totals: readonly LabeledText[];
  readonly sections: readonly DailyRecordSection[];
  readonly signatures: readonly ShiftSignature[];
  /** For the `contentChecksum` of a new signature. */
  readonly checksum: string;
}

const { shifts, standingTime } = FIELD_KEYS;

const TIME_PATTERN = "HH:mm";

export function buildDailyRecord(shift: LogRecord, source: LogSource): DailyRecord {
  const summary = summarizeShift(shift, source.records);
  const tableKeys = [...Object.values(TABLE_KEYS), ...summary.records.map((row) => row.tableKey)];
  return {
    date: formatDateValue("date", summary.startedAt.toISOString()),
    hours: formatHours(summary),
    details: listShiftFields(shift, source),
    totals: listTotals(summary, source.depthUnit),
    sections: [...new Set(tableKeys)].flatMap((key) => buildSection(key, summary, source) ?? []),
    signatures: listShiftSignatures(shift, summary),
    checksum: calculateShiftChecksum(shift, summary),
  };
}

function formatHours({ startedAt, endedAt, durationMinutes }: ShiftSummary): string {
  const start = format(startedAt, TIME_PATTERN);
  if (!endedAt) return `From ${start}, not ended`;
  const endPattern = isSameDay(startedAt, endedAt) ? TIME_PATTERN : `d MMM ${TIME_PATTERN}`;
  return `${start} – ${format(endedAt, endPattern)} (${formatMinutes(durationMinutes ?? 0)})`;
}

function listShiftFields(shift: LogRecord, source: LogSource): LabeledText[] {
  const excludedKeys = [shifts.startedAt, shifts.endedAt, ...getOmittedKeys(shift.tableKey)];
  return listFilledFields(source, shift, excludedKeys).map(({ field, text }) => ({
    label: field.label,
    text,
  }));
}

function listTotals(summary: ShiftSummary, depthUnit: DepthUnit): LabeledText[] {
  return [
    { label: "Depth at start", text: formatDepth(summary.startDepth, depthUnit) },
    { label: "Depth at end", text: formatDepth(summary.endDepth, depthUnit) },
    { label: "Drilled", text: formatDepth(summary.drilledLength, depthUnit) },
    { label: "Cored", text: formatDepth(summary.coredLength, depthUnit) },
    { label: "Samples", text: String(summary.sampleCount) },
    { label: "SPTs", text: String(summary.sptCount) },
    { label: "Chiselling", text: formatMinutes(summary.chisellingMinutes) },
    { label: "Standing time", text: formatMinutes(summary.standingMinutes) },
  ];
}

function buildSection(
  tableKey: string,
  summary: ShiftSummary,
  source: LogSource,
): DailyRecordSection | null {
  const records = selectTableRecords(summary.records, tableKey);
  if (!records[0]) return null;
  // The label of a standing time row already shows its start.
  const excludedKeys =
    tableKey === TABLE_KEYS.standingTime ? [standingTime.startedAt] : getOmittedKeys(tableKey);
  const rows = records.map((record) => ({
    recordId: record.id,
    label: formatDepthRange(record.top, record.base, source.depthUnit) || formatStartTime(record),
    text: formatRecordDetails(source, record, excludedKeys),
  }));
  return { tableKey, title: findRecordTable(source, records[0])?.label ?? "Other records", rows };
}

function formatStartTime({ values, createdAt }: LogRecord): string {
  const startedAt = parseDateValue(getTextValue(values, standingTime.startedAt) ?? "");
  return format(startedAt ?? createdAt, TIME_PATTERN);
}

/** "45 min", "2 h", "1 h 30 min" */
function formatMinutes(totalMinutes: number): string {
  const hours = Math.trunc(totalMinutes / minutesInHour);
  const minutes = Math.round(totalMinutes % minutesInHour);
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
