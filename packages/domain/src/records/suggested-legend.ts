import type { TableDef } from "@rockhead/api-client";

import { suggestLegendCode } from "../geology";
import { FIELD_KEYS, findField, getTextValue, type RecordValues } from "../tables";

const { description, legendCode } = FIELD_KEYS.strata;

/** The code that the description in `values` implies, if the legend picklist of `table` offers it. */
export function getSuggestedLegendCode(table: TableDef, values: RecordValues): string | undefined {
  const code = suggestLegendCode(getTextValue(values, description) ?? "");
  return findField(table, legendCode)?.picklist?.find((candidate) => candidate === code);
}

/** The changes that make the legend follow an edited description. A manually chosen legend stays. */
export function getLegendChanges(
  table: TableDef,
  previousValues: RecordValues,
  values: RecordValues,
): RecordValues {
  const previousSuggestion = getSuggestedLegendCode(table, previousValues);
  const suggestion = getSuggestedLegendCode(table, values);
  const currentCode = getTextValue(values, legendCode);
  const isManuallyChosen = currentCode !== undefined && currentCode !== previousSuggestion;
  return suggestion === previousSuggestion || isManuallyChosen
    ? {}
    : { [legendCode]: suggestion ?? "" };
}
