import type { FieldValue } from "@rockhead/api-client";
import { roundNumber } from "@rockhead/domain/numbers";
import { mergeValues, type RecordValues, type TABLE_KEYS } from "@rockhead/domain/tables";

/** What a user types into one record form. */
export interface Entry {
  readonly tableKey: keyof typeof TABLE_KEYS;
  readonly values: RecordValues;
  /** The reason given for each warning that `values` raise. */
  readonly overrideReason?: string;
}

/** Drops undefined values and rounds numbers to two decimals. */
export function createEntry(
  tableKey: Entry["tableKey"],
  values: Readonly<Record<string, FieldValue | undefined>>,
  overrideReason?: string,
): Entry {
  const roundedValues = Object.entries(values).map(
    ([key, value]) => [key, typeof value === "number" ? roundNumber(value, 2) : value] as const,
  );
  return { tableKey, values: mergeValues({}, Object.fromEntries(roundedValues)), overrideReason };
}
