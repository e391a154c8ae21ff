import type { FieldValue, TableDef } from "@rockhead/api-client";

import { evaluateExpression, type ExpressionValue } from "../expressions";
import { roundNumber } from "../numbers";
import { mergeValues, type RecordValues } from "../tables";
import { getFormulaOrder } from "./formula-order";

interface FormulaResults {
  readonly values: RecordValues;
  readonly divisionByZeroKeys: readonly string[];
}

/** `values` plus the table's calculated values. */
export function calculateValues(table: TableDef, values: RecordValues): RecordValues {
  return evaluateFormulas(table, values).values;
}

/** A calculated field's entry in `inputValues` is an imported result, kept while inputs are blank. */
export function evaluateFormulas(table: TableDef, inputValues: RecordValues): FormulaResults {
  const divisionByZeroKeys: string[] = [];
  let values = inputValues;
  for (const [fieldKey, formula] of getFormulaOrder(table).formulas) {
    const { value, hasDivisionByZero } = evaluateExpression(formula, values);
    if (hasDivisionByZero) divisionByZeroKeys.push(fieldKey);
    if (value !== null || hasDivisionByZero) {
      values = mergeValues(values, { [fieldKey]: toFieldValue(value) });
    }
  }
  return { values, divisionByZeroKeys };
}

export function toFieldValue(value: ExpressionValue): FieldValue | undefined {
  return typeof value === "number" ? roundNumber(value) : (value ?? undefined);
}
