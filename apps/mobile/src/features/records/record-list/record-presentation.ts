import type { LogRecord, TableDef } from "@rockhead/api-client";
import { parseDateValue, summarizeRecord } from "@rockhead/domain/records";
import { FIELD_KEYS, getSingularLabel, getTextValue, mergeValues } from "@rockhead/domain/tables";
import { type DepthUnit, formatDepthRange } from "@rockhead/domain/units";

import { formatDayAndTime, formatTime } from "../../../presentation/dates";

const { startedAt: START_KEY, endedAt: END_KEY } = FIELD_KEYS.shifts;

/** The title is the record's depths, or else its times, or else the name of its kind. */
export function describeRecord(
  { top, base, values }: LogRecord,
  table: TableDef,
  depthUnit: DepthUnit,
  now: Date,
): { title: string; summary: string } {
  const depthText = formatDepthRange(top, base, depthUnit);
  const [start, end] = [START_KEY, END_KEY].map((fieldKey) =>
    parseDateValue(getTextValue(values, fieldKey) ?? ""),
  );
  if (depthText || !start) {
    const summary = summarizeRecord(table, values, depthUnit);
    return { title: depthText || getSingularLabel(table), summary };
  }
  const otherValues = mergeValues(values, { [START_KEY]: undefined, [END_KEY]: undefined });
  return {
    title: formatDayAndTime(start, now) + (end ? ` – ${formatTime(end)}` : ""),
    summary: summarizeRecord(table, otherValues, depthUnit),
  };
}

/** Stops a line from breaking inside "RQD 38.0%". */
export function keepLabelsWithNumbers(summary: string): string {
  return summary.replace(/([A-Za-z]) (?=\d)/g, "$1\u00A0");
}
