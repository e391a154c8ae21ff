import type { TableDef } from "@rockhead/api-client";

import { getReferences } from "../expressions";
import { isCalculatedField } from "../tables";

export interface FormulaOrder {
  /** Formulas by field key, each after those that it references. */
  readonly formulas: ReadonlyMap<string, string>;
  /** Keys of fields whose formula depends on its own result. */
  readonly cyclicKeys: ReadonlySet<string>;
}

const orderByTable = new WeakMap<TableDef, FormulaOrder>();

/** Cached by the identity of `table`. */
export function getFormulaOrder(table: TableDef): FormulaOrder {
  const order = orderByTable.get(table) ?? sortFormulas(table);
  orderByTable.set(table, order);
  return order;
}

function sortFormulas(table: TableDef): FormulaOrder {
  const unsortedFormulas = new Map(
    table.fields.filter(isCalculatedField).map((field) => [field.key, field.formula]),
  );
  const formulas = new Map<string, string>();
  const cyclicKeys = new Set<string>();

  function visitField(fieldKey: string, path: readonly string[]): void {
    const formula = unsortedFormulas.get(fieldKey);
    if (formula === undefined || formulas.has(fieldKey)) return;
    if (path.includes(fieldKey)) {
      for (const key of path.slice(path.indexOf(fieldKey))) cyclicKeys.add(key);
      return;
    }
    for (const reference of getReferences(formula)) visitField(reference, [...path, fieldKey]);
    formulas.set(fieldKey, formula);
  }

  for (const fieldKey of unsortedFormulas.keys()) visitField(fieldKey, []);
  return { formulas, cyclicKeys };
}
