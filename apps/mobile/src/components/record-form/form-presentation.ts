import type { FieldDef, LogRecord } from "@rockhead/api-client";
import { getPicklistLabel, getTextValue } from "@rockhead/domain/tables";

import { isNumericField } from "./state/form-inputs";

/** The total label length of two chips that fit in half of a phone's width. */
const MAX_HALF_WIDTH_LABEL_LENGTH = 9;
const RECENT_CODE_COUNT = 5;
const RECENT_REASON_COUNT = 2;
const STANDARD_REASONS = ["Engineer’s instruction", "Checked and correct"];

export type FieldRowFields = readonly [FieldDef] | readonly [FieldDef, FieldDef];

/** Pairs up consecutive fields that fit in half of a row. */
export function arrangeFieldRows(fields: readonly FieldDef[]): FieldRowFields[] {
  const rows: FieldRowFields[] = [];
  for (const field of fields) {
    const lastRow = rows.at(-1);
    if (lastRow?.length === 1 && isHalfWidth(lastRow[0]) && isHalfWidth(field)) {
      rows[rows.length - 1] = [lastRow[0], field];
    } else {
      rows.push([field]);
    }
  }
  return rows;
}

/** The codes of the picklist `field` that `recentRecords` used last, newest first. */
export function listRecentCodes(field: FieldDef, recentRecords: readonly LogRecord[]): string[] {
  const codes = recentRecords.flatMap(({ values }) => getTextValue(values, field.key) ?? []);
  return [...new Set(codes)]
    .filter((code) => field.picklist?.includes(code))
    .slice(0, RECENT_CODE_COUNT);
}

export function listSuggestedReasons(recentRecords: readonly LogRecord[]): string[] {
  const reasons = recentRecords
    .flatMap((record) => record.overriddenWarnings)
    .map(({ reason }) => reason);
  const recentReasons = [...new Set(reasons)].slice(0, RECENT_REASON_COUNT);
  return [...new Set([...recentReasons, ...STANDARD_REASONS])];
}

/** Adds `bound` to the number in a reading's `text`, or removes it if it is already there. */
export function toggleReadingBound(text: string, bound: "<" | ">"): string {
  const numberText = /^[<>]?([\d.,-]*)$/.exec(text.trim())?.[1] ?? "";
  return text.startsWith(bound) ? numberText : bound + numberText;
}

function isHalfWidth(field: FieldDef): boolean {
  if (field.type !== "picklist") return isNumericField(field) || field.type === "bool";
  const labels = (field.picklist ?? []).map((code) => getPicklistLabel(field, code));
  return labels.length <= 2 && labels.join("").length <= MAX_HALF_WIDTH_LABEL_LENGTH;
}
