import type { FieldDef, TableDef } from "@rockhead/api-client";

import { isConditionMet } from "../expressions";
import {
  getFieldValue,
  getOrderedFields,
  isCalculatedField,
  mergeValues,
  type RecordValues,
} from "../tables";
import { evaluateFormulas } from "./calculated-values";

export interface FormState {
  /** In form order. */
  readonly visibleFields: readonly FieldDef[];
  /** What a save stores. */
  readonly valuesToStore: RecordValues;
  /** `valuesToStore` plus the calculated values. */
  readonly values: RecordValues;
  readonly divisionByZeroKeys: readonly string[];
}

/**
 * Applies the table's formulas and conditions to `enteredValues`.
 *
 * A field with an entry in `storedValues` stays visible whatever its condition, so hiding a field
 * discards only unsaved input. Stored values of calculated fields and of fields that the table
 * lacks are kept.
 */
export function resolveFormState(
  table: TableDef,
  enteredValues: RecordValues,
  storedValues: RecordValues = {},
): FormState {
  const valuesToStore = selectValuesToStore(table, enteredValues, storedValues);
  const { values, divisionByZeroKeys } = evaluateFormulas(table, valuesToStore);
  const isVisible = (field: FieldDef): boolean =>
    getFieldValue(storedValues, field.key) !== undefined ||
    isConditionMet(field.visibleWhen, values);

  const hiddenField = table.fields.find(
    (field) => getFieldValue(valuesToStore, field.key) !== undefined && !isVisible(field),
  );
  if (hiddenField) {
    // Discarding one value can change other formulas and conditions.
    const remainingValues = mergeValues(enteredValues, { [hiddenField.key]: undefined });
    return resolveFormState(table, remainingValues, storedValues);
  }
  const visibleFields = getOrderedFields(table).filter(isVisible);
  return { visibleFields, valuesToStore, values, divisionByZeroKeys };
}

function selectValuesToStore(
  table: TableDef,
  enteredValues: RecordValues,
  storedValues: RecordValues,
): RecordValues {
  const fieldEntries = table.fields.map((field) => {
    const source = isCalculatedField(field) ? storedValues : enteredValues;
    return [field.key, getFieldValue(source, field.key)] as const;
  });
  return mergeValues({ ...storedValues, ...enteredValues }, Object.fromEntries(fieldEntries));
}
