import type { Location, LogRecord, Photo } from "@rockhead/api-client";
import { VALUES_PATH_PREFIX } from "@rockhead/domain/tables";
import isEqual from "fast-deep-equal";

import { type FieldFormatter, listFieldFormatters, type FormatContext } from "./field-formatters";

/** Values by field path, such as `plannedDepth` or `values.description`. Null or absent is blank. */
export type FieldsByPath = Readonly<Record<string, unknown>>;

/** The text of a blank value is null. */
export interface FieldDifference {
  readonly path: string;
  readonly label: string;
  readonly beforeText: string | null;
  readonly afterText: string | null;
}

/** The fields that differ, in form order, with the pack's labels and the user's units. */
export function listFieldDifferences(
  before: FieldsByPath,
  after: FieldsByPath,
  context: FormatContext,
): FieldDifference[] {
  const paths = Object.keys({ ...before, ...after }).filter(
    (path) => !isSameValue(before[path], after[path]),
  );
  return listFieldFormatters(paths, context)
    .map((formatter) => ({
      path: formatter.path,
      label: formatter.label,
      beforeText: formatField(before, formatter),
      afterText: formatField(after, formatter),
    }))
    .filter(({ beforeText, afterText }) => beforeText !== null || afterText !== null);
}

export function flattenRow(row: Location | LogRecord | Photo): FieldsByPath {
  if (!("values" in row)) return row;
  const { values, ...rowFields } = row;
  const valueEntries = Object.entries(values).map(([key, value]) => [
    VALUES_PATH_PREFIX + key,
    value,
  ]);
  return { ...rowFields, ...Object.fromEntries(valueEntries) };
}

export function containsFields(fields: FieldsByPath, expectedFields: FieldsByPath): boolean {
  return Object.entries(expectedFields).every(([path, value]) => isSameValue(fields[path], value));
}

function isSameValue(left: unknown, right: unknown): boolean {
  return isEqual(left ?? null, right ?? null);
}

function formatField(fields: FieldsByPath, { path, formatValue }: FieldFormatter): string | null {
  const value = fields[path] ?? null;
  return value === null ? null : formatValue(value) || null;
}
