import type { FieldDef } from "@rockhead/api-client";
import { FUNCTION_NAMES } from "@rockhead/domain/expressions";
import { listPicklistOptions } from "@rockhead/domain/pack-edits";

/** A chip that inserts `text` into an expression. */
export interface ExpressionToken {
  readonly label: string;
  readonly text: string;
}

export interface TextSelection {
  readonly start: number;
  readonly end: number;
}

const ARITHMETIC_OPERATORS = ["+", "-", "*", "/", "(", ")", ","];
const LOGIC_OPERATORS = ["<", "<=", ">", ">=", "==", "!=", "and", "or", "not"];
const OPERATOR_LABELS: Readonly<Record<string, string>> = {
  "-": "−",
  "*": "×",
  "/": "÷",
  "<=": "≤",
  ">=": "≥",
  "==": "=",
  "!=": "≠",
};

export const FUNCTION_TOKENS: readonly ExpressionToken[] = FUNCTION_NAMES.map((name) => ({
  label: name,
  text: `${name}(`,
}));

export function listOperatorTokens(isCondition: boolean): ExpressionToken[] {
  const operators = isCondition
    ? [...LOGIC_OPERATORS, ...ARITHMETIC_OPERATORS]
    : [...ARITHMETIC_OPERATORS, ...LOGIC_OPERATORS];
  return operators.map((text) => ({ label: OPERATOR_LABELS[text] ?? text, text }));
}

export function listFieldTokens(fields: readonly FieldDef[]): ExpressionToken[] {
  return fields.map(({ label, key }) => ({ label: label.trim() || key, text: key }));
}

/** The quoted options of the last picklist that `expression` names, even if it is incomplete. */
export function listOptionTokens(
  expression: string,
  fields: readonly FieldDef[],
): ExpressionToken[] {
  const picklistField = expression
    .split(/\W+/)
    .flatMap((word) => fields.filter(({ key, type }) => key === word && type === "picklist"))
    .pop();
  if (!picklistField) return [];
  return listPicklistOptions(picklistField).map(({ code, label }) => ({
    label,
    text: code.includes('"') ? `'${code}'` : `"${code}"`,
  }));
}

/** Replaces `selection` with `tokenText`, spaced from its neighbours. Null selects the end. */
export function insertToken(
  expression: string,
  selection: TextSelection | null,
  tokenText: string,
): { readonly expression: string; readonly selection: TextSelection | null } {
  const head = joinTokens(expression.slice(0, selection?.start), tokenText);
  const tail = selection ? expression.slice(selection.end) : "";
  return {
    expression: joinTokens(head, tail),
    selection: tail === "" ? null : { start: head.length, end: head.length },
  };
}

function joinTokens(left: string, right: string): string {
  const needsSpace = /[^\s(]$/.test(left) && /^[^\s),]/.test(right);
  return needsSpace ? `${left} ${right}` : left + right;
}
