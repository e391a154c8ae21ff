import type { Rule } from "@rockhead/api-client";

import { evaluateExpression, getReferences } from "../expressions";
import { findField } from "../tables";
import type { Finding } from "./findings";
import { areFieldsUnchanged, type ValidationContext } from "./validation-context";

export function checkPackRules(context: ValidationContext): Finding[] {
  return context.rules
    .filter((rule) => rule.table === context.table.key)
    .flatMap((rule) => checkPackRule(context, rule));
}

/**
 * A rule that the form gives no way to satisfy is skipped: one that references a field which this
 * profile's table lacks, or only hidden fields.
 */
function checkPackRule(context: ValidationContext, rule: Rule): Finding[] {
  const { table, form } = context;
  const references = getReferences(rule.expression);
  const fieldKey = references.find((key) => form.visibleFields.some((field) => field.key === key));
  if (fieldKey === undefined || references.some((key) => !findField(table, key))) return [];
  if (evaluateExpression(rule.expression, form.values).value !== false) return [];
  const isPreexisting = areFieldsUnchanged(context, references);
  return [
    { ruleId: rule.id, severity: rule.severity, fieldKey, message: rule.message, isPreexisting },
  ];
}
