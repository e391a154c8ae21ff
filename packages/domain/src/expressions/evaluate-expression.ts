import { getFieldValue, type RecordValues } from "../tables";
import type { ExpressionNode } from "./expression-tree";
import { toExpressionValue, type ExpressionValue } from "./expression-value";
import { DIVISION_BY_ZERO } from "./operations";
import { parseExpression } from "./parse-expression";

export interface Evaluation {
  readonly value: ExpressionValue;
  /** Whether `value` is blank because of a division by zero. */
  readonly hasDivisionByZero: boolean;
}

const BLANK: Evaluation = { value: null, hasDivisionByZero: false };

/** Never throws: an invalid `source` evaluates to blank. */
export function evaluateExpression(source: string, values: RecordValues): Evaluation {
  const result = parseExpression(source);
  return result.isValid ? evaluateNode(result.root, values) : BLANK;
}

/** An absent or empty `condition` is met. One that evaluates to blank is not. */
export function isConditionMet(condition: string | undefined, values: RecordValues): boolean {
  return !condition?.trim() || evaluateExpression(condition, values).value === true;
}

function evaluateNode(node: ExpressionNode, values: RecordValues): Evaluation {
  switch (node.type) {
    case "literal":
      return { ...BLANK, value: node.value };
    case "reference":
      return { ...BLANK, value: toExpressionValue(getFieldValue(values, node.fieldKey)) };
    case "conditional": {
      const [condition = BLANK, whenTrue = BLANK, whenFalse = BLANK] = node.operands.map(
        (operand) => evaluateNode(operand, values),
      );
      if (typeof condition.value !== "boolean") return { ...condition, value: null };
      return condition.value ? whenTrue : whenFalse;
    }
    case "operation": {
      const operands = node.operands.map((operand) => evaluateNode(operand, values));
      const value = node.operation.apply(operands.map((operand) => operand.value));
      if (value === DIVISION_BY_ZERO) return { value: null, hasDivisionByZero: true };
      const hasDivisionByZero =
        value === null && operands.some((operand) => operand.hasDivisionByZero);
      return { value, hasDivisionByZero };
    }
  }
}
