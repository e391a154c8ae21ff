import type { LinkedRecordTemplate, TableDef } from "@rockhead/api-client";

import { checkCondition, checkExpression } from "../expressions";
import { FIELD_KEYS, findField, findTable, isCalculatedField, TABLE_KEYS } from "../tables";
import { isOverlapForbidden } from "../validation";
import { collectErrors, prefixMessage, type CheckResults, type TableScope } from "./pack-problem";

const AGS_GROUP_PATTERN = /^[A-Z0-9]{0,4}$/;

/** The checks of a table's own settings, apart from its fields. */
export function checkTable(scope: TableScope): CheckResults {
  const { table } = scope;
  return [
    ...Object.values(getTableErrors(table)),
    ...(table.linkedRecordTemplates ?? []).flatMap((template) =>
      checkLinkedRecordTemplate(template, scope),
    ),
  ];
}

/** What is wrong with each setting of `table`, apart from its linked records. */
export function getTableErrors(table: TableDef): Partial<Record<keyof TableDef, string>> {
  return collectErrors({
    label: (table.label.trim() === "" || table.key.trim() === "") && "Give this table a name.",
    fields: checkFieldList(table),
    depthKeys: checkDepthKeys(table),
    agsGroup:
      !AGS_GROUP_PATTERN.test(table.agsGroup ?? "") &&
      "Write the AGS group like SAMP, in capitals and with at most 4 characters.",
  });
}

export function checkLinkedRecordTemplate(
  { tableKey, values, offeredWhen = "" }: LinkedRecordTemplate,
  { pack, profile, table }: TableScope,
): CheckResults {
  const targetTable = findTable(pack, profile.code, tableKey);
  if (!targetTable) return ["The record offered after saving is in a table that no longer exists."];
  const prefix = `Offer in ${targetTable.label}`;
  const sourceKeys = table.fields.map(({ key }) => key);
  const valueResults = Object.entries(values).map(([fieldKey, expression]) => {
    const targetField = findField(targetTable, fieldKey);
    if (!targetField) return `${prefix}: that table has no field “${fieldKey}”.`;
    return prefixMessage(
      `${prefix}, ${targetField.label}`,
      checkExpression(expression, sourceKeys),
    );
  });
  return [
    offeredWhen.trim() !== "" && prefixMessage(prefix, checkCondition(offeredWhen, sourceKeys)),
    ...valueResults,
  ];
}

function checkFieldList(table: TableDef): string | null {
  if (table.fields.length === 0) return "Add at least one field.";
  if (table.key !== TABLE_KEYS.samples) return null;
  const refField = findField(table, FIELD_KEYS.samples.ref);
  if (!refField)
    return "Add the ready-made field Ref. A sample has no barcode or label without it.";
  return isCalculatedField(refField)
    ? `${refField.label} goes into the barcode, so it can’t be calculated.`
    : null;
}

function checkDepthKeys(table: TableDef): string | null {
  const { depthKeys } = table;
  if (isOverlapForbidden(table) && depthKeys?.base === undefined) {
    return "Choose the fields that hold the top and the base, so that overlaps can be checked.";
  }
  if (!depthKeys) return null;
  if (depthKeys.top === depthKeys.base) return "Choose different fields for the top and the base.";
  return checkDepthKey(table, "top") ?? checkDepthKey(table, "base");
}

function checkDepthKey(table: TableDef, edge: "top" | "base"): string | null {
  const fieldKey = table.depthKeys?.[edge];
  if (fieldKey === undefined) return null;
  const field = findField(table, fieldKey);
  if (!field) return `The field that held the ${edge} depth is no longer here. Choose another.`;
  if (field.type === "number" && field.unit === "m") return null;
  return `${field.label} holds the ${edge} depth, so it must be a number in m.`;
}
