import type { ExpressionNode } from "./expression-tree";
import { parseExpression } from "./parse-expression";

/** What the pack's author must correct in `source`, or null if it is valid over `fieldKeys`. */
export function checkExpression(source: string, fieldKeys: readonly string[]): string | null {
  const result = parseExpression(source);
  if (!result.isValid) return result.message;
  const unknownKey = result.references.find((reference) => !fieldKeys.includes(reference));
  if (unknownKey === undefined) return null;
  const similarKey = fieldKeys.find((key) => key.toLowerCase() === unknownKey.toLowerCase());
  const advice = similarKey
    ? `Did you mean “${similarKey}”?`
    : "Check the spelling, or put text in quotes.";
  return `There is no field “${unknownKey}” in this table. ${advice}`;
}

/** Like `checkExpression`, for a `source` that must evaluate to true or false. */
export function checkCondition(source: string, fieldKeys: readonly string[]): string | null {
  const result = parseExpression(source);
  if (result.isValid && !canBeBoolean(result.root)) {
    return "This must be either true or false. Compare two values, as in base > top.";
  }
  return checkExpression(source, fieldKeys);
}

function canBeBoolean(node: ExpressionNode): boolean {
  if (node.type === "literal") return typeof node.value === "boolean";
  return node.type !== "operation" || node.operation.kind !== "arithmetic";
}
