import { formatDateValue, toDateValue } from "@rockhead/domain/records";
import { getTextValue, type RecordValues } from "@rockhead/domain/tables";

import type { FormContent } from "./form-types";

/** `now` for each field that defaults to the time, still has its `defaultValues` entry, and is behind. */
export function getRefreshedTimes(
  { source, entries }: FormContent,
  defaultValues: RecordValues,
  now: Date,
): RecordValues {
  return Object.fromEntries(
    source.table.fields.flatMap((field) => {
      const value = getTextValue(entries.values, field.key);
      if (field.default?.kind !== "now" || !value || value !== defaultValues[field.key]) return [];
      const type = field.type === "date" ? "date" : "datetime";
      const currentValue = toDateValue(type, now);
      const isBehind = formatDateValue(type, value) !== formatDateValue(type, currentValue);
      return isBehind ? [[field.key, currentValue]] : [];
    }),
  );
}
