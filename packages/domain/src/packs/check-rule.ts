import type { PackDefinition, Rule } from "@rockhead/api-client";

import { checkCondition, getReferences } from "../expressions";
import { findField, getTableVariants } from "../tables";

/** What is wrong with the rule's expression, or null. At least one profile must have all its fields. */
export function checkRuleExpression(
  rule: Pick<Rule, "table" | "expression">,
  pack: PackDefinition,
): string | null {
  const tables = getTableVariants(pack, rule.table);
  if (tables.length === 0) return "Choose the table that this rule checks.";
  const fieldKeys = tables.flatMap((table) => table.fields.map(({ key }) => key));
  const message = checkCondition(rule.expression, fieldKeys);
  if (message !== null) return message;

  const references = getReferences(rule.expression);
  if (references.length === 0) return "Use at least one field in this rule.";
  const isApplicable = tables.some((table) => references.every((key) => findField(table, key)));
  return isApplicable ? null : "No profile has all the fields that this rule uses.";
}
