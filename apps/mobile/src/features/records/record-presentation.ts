import type { LogRecord, TableDef } from "@rockhead/api-client";
import { formatCount } from "@rockhead/domain/numbers";
import { parseDateValue, summarizeRecord } from "@rockhead/domain/records";
import { FIELD_KEYS, getSingularLabel, getTextValue, mergeValues } from "@rockhead/domain/tables";
import { type DepthUnit, formatDepthRange } from "@rockhead/domain/units";
import type { BadgeProps } from "@rockhead/ui/badge";
import Camera from "lucide-react-native/icons/camera";
import OctagonX from "lucide-react-native/icons/octagon-x";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";

import { formatDayAndTime, formatTime } from "../../presentation/dates";

const { startedAt: START_KEY, endedAt: END_KEY } = FIELD_KEYS.shifts;

export interface RecordFlags {
  readonly isOverlapping: boolean;
  readonly hasDuplicateBarcode: boolean;
  readonly photoCount: number;
}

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

/** In order of severity. */
export function listRecordBadges(record: LogRecord, flags: RecordFlags): BadgeProps[] {
  const badges: (BadgeProps | false)[] = [
    flags.isOverlapping && { label: "Overlap", tone: "critical", icon: OctagonX },
    flags.hasDuplicateBarcode && { label: "Duplicate barcode", tone: "critical", icon: OctagonX },
    record.overriddenWarnings.length > 0 && {
      label: "Warning overridden",
      tone: "warning",
      icon: TriangleAlert,
    },
    flags.photoCount > 0 && { label: formatCount(flags.photoCount, "photo"), icon: Camera },
  ];
  return badges.filter((badge) => badge !== false);
}
