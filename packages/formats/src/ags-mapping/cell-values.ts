import type { FieldValue } from "@rockhead/api-client";
import { formatNumber, parseDecimal, roundNumber } from "@rockhead/domain/numbers";
import { secondsInHour, secondsInMinute } from "date-fns/constants";

import { toAgsText } from "../ags";
import { formatLocalTime, formatStructuredValue } from "../project-data";
import type { FieldBinding } from "./group-mappings";

/** A number stays a number until its column's decimals are known. */
export type CellValue = string | number;

/** Values by heading. A blank cell has no entry. */
export type CellValues = Readonly<Record<string, CellValue>>;

/** A column gains decimals, up to this many, when the dictionary's would round a stored value. */
export const MAX_WIDENED_DECIMALS = 3;

/** Stores `value` as AGS text or as a number, unless it is blank. */
export function setCell(
  cells: Record<string, CellValue>,
  heading: string,
  value: CellValue | null | undefined,
): void {
  const cell = typeof value === "string" ? toAgsText(value).trim() : (value ?? "");
  if (cell !== "") cells[heading] = cell;
}

export function createCells(
  values: Readonly<Record<string, CellValue | null | undefined>>,
): CellValues {
  const cells: Record<string, CellValue> = {};
  for (const [heading, value] of Object.entries(values)) setCell(cells, heading, value);
  return cells;
}

/** Equal for two rows that have the same value under each of `headings`. */
export function buildCellsKey(cells: CellValues, headings: readonly string[]): string {
  return headings.map((heading) => cells[heading]).join("\n");
}

/** The decimals of a type such as `2DP`, or null for any other type. */
export function getTypeDecimals(type: string): number | null {
  return type.endsWith("DP") ? Number.parseInt(type, 10) : null;
}

export function toCellValue(value: FieldValue, binding: FieldBinding): CellValue {
  switch (typeof value) {
    case "boolean":
      return value ? "Y" : "N";
    case "number":
      return convertNumber(value, binding);
    case "string":
      return convertText(value, binding);
    default:
      return formatStructuredValue(value);
  }
}

function convertNumber(value: number, { field, column }: FieldBinding): CellValue {
  if (column.type === "T") return formatDuration(value, column.unit);
  const decimals = getTypeDecimals(column.type);
  if (decimals === null) {
    const isExact = roundNumber(value, field.decimals) === value;
    return formatNumber(value, isExact ? field.decimals : undefined);
  }
  return roundNumber(value, Math.max(decimals, MAX_WIDENED_DECIMALS));
}

function convertText(text: string, binding: FieldBinding): CellValue {
  const { field, column } = binding;
  if (field.type === "date" || field.type === "datetime") {
    const hasTime = column.type === "DT" ? column.unit.includes("T") : field.type === "datetime";
    return formatLocalTime(text, hasTime ? "yyyy-MM-dd'T'HH:mm" : "yyyy-MM-dd");
  }
  const number = getTypeDecimals(column.type) === null ? null : parseDecimal(text);
  return number === null ? text : convertNumber(number, binding);
}

/** `unit` is hh:mm or hh:mm:ss. */
function formatDuration(minutes: number, unit: string): string {
  if (minutes < 0) return `-${formatDuration(-minutes, unit)}`;
  const hasSeconds = unit.endsWith("ss");
  const seconds = Math.round((hasSeconds ? minutes : Math.round(minutes)) * secondsInMinute);
  return [
    Math.floor(seconds / secondsInHour),
    Math.floor((seconds % secondsInHour) / secondsInMinute),
    ...(hasSeconds ? [seconds % secondsInMinute] : []),
  ]
    .map((part) => String(part).padStart(2, "0"))
    .join(":");
}
