import type { FieldValue, SignatureValue } from "@rockhead/api-client";

/** Starts the path of an entry of `values` in conflicts and history: "values.top". */
export const VALUES_PATH_PREFIX = "values.";

/** A record's values by field key. A blank field has no entry. */
export type RecordValues = Readonly<Record<string, FieldValue>>;

/** Reads own properties only, so a `fieldKey` such as "constructor" is blank unless it is set. */
export function getFieldValue(values: RecordValues, fieldKey: string): FieldValue | undefined {
  return Object.prototype.hasOwnProperty.call(values, fieldKey) ? values[fieldKey] : undefined;
}

export function getNumberValue(values: RecordValues, fieldKey: string): number | undefined {
  const value = getFieldValue(values, fieldKey);
  return typeof value === "number" ? value : undefined;
}

/** A text value, or a number as text. */
export function getTextValue(values: RecordValues, fieldKey: string): string | undefined {
  const value = getFieldValue(values, fieldKey);
  return typeof value === "string" || typeof value === "number" ? String(value) : undefined;
}

export function getSignatureValue(
  values: RecordValues,
  fieldKey: string,
): SignatureValue | undefined {
  const value = getFieldValue(values, fieldKey);
  return typeof value === "object" && "path" in value ? value : undefined;
}

export function isBlankValue(value: FieldValue | undefined): boolean {
  return value === undefined || (typeof value === "string" && value.trim() === "");
}

/** Returns `values` with `changes` applied. A blank change removes its entry. */
export function mergeValues(
  values: RecordValues,
  changes: Readonly<Record<string, FieldValue | undefined>>,
): RecordValues {
  return Object.fromEntries(
    Object.entries({ ...values, ...changes }).filter(
      (entry): entry is [string, FieldValue] => !isBlankValue(entry[1]),
    ),
  );
}
