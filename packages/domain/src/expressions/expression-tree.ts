import type jsep from "jsep";

import type { ExpressionValue } from "./expression-value";
import {
  BINARY_OPERATORS,
  FUNCTION_NAMES,
  FUNCTIONS,
  UNARY_OPERATORS,
  type Operation,
} from "./operations";
import { assertDepthWithinLimit, ExpressionError } from "./syntax";

export type ExpressionNode =
  | { readonly type: "literal"; readonly value: ExpressionValue }
  | { readonly type: "reference"; readonly fieldKey: string }
  | { readonly type: "conditional"; readonly operands: readonly ExpressionNode[] }
  | {
      readonly type: "operation";
      readonly operation: Operation;
      readonly operands: readonly ExpressionNode[];
    };

/** Converts jsep's tree, and throws ExpressionError at any syntax that packs do not support. */
export function buildTree(syntaxNode: jsep.Expression, depth = 0): ExpressionNode {
  assertDepthWithinLimit(depth);
  const node = syntaxNode as jsep.CoreExpression;
  const buildChild = (child: jsep.Expression): ExpressionNode => buildTree(child, depth + 1);
  switch (node.type) {
    case "Literal":
      return buildLiteral(node);
    case "Identifier":
      return { type: "reference", fieldKey: node.name };
    case "UnaryExpression": {
      const operation = getOperator(UNARY_OPERATORS, node.operator);
      return { type: "operation", operation, operands: [buildChild(node.argument)] };
    }
    case "BinaryExpression":
      return buildBinaryOperation(node.operator, buildChild(node.left), buildChild(node.right));
    case "CallExpression":
      return buildCall(node.callee, node.arguments.map(buildChild));
    case "Compound":
    case "SequenceExpression":
      throw new ExpressionError(
        "Two values have nothing to join them. Add a sign such as + or >, or “and” or “or”.",
      );
    default:
      throw new ExpressionError("Use only fields, numbers, text in quotes, signs and functions.");
  }
}

function buildLiteral({ value, raw }: jsep.Literal): ExpressionNode {
  if (value instanceof RegExp || value === Infinity) {
    throw new ExpressionError(`${raw} can’t be used as a value.`);
  }
  return { type: "literal", value };
}

function getOperator(operators: ReadonlyMap<string, Operation>, symbol: string): Operation {
  const operation = operators.get(symbol);
  if (operation) return operation;
  throw new ExpressionError(`“${symbol}” can’t be used. Use + - * / < <= > >= == != and, or, not.`);
}

/** Refuses `0 < top < 5` and `not top > 5`, which parse but do not mean what they appear to. */
function buildBinaryOperation(
  symbol: string,
  left: ExpressionNode,
  right: ExpressionNode,
): ExpressionNode {
  const operation = getOperator(BINARY_OPERATORS, symbol);
  if (operation.kind === "comparison" && left.type === "operation") {
    if (left.operation.kind === "comparison") {
      throw new ExpressionError("Compare two values at a time, as in top > 0 and top < 5.");
    }
    if (left.operation === UNARY_OPERATORS.get("not")) {
      throw new ExpressionError("Put brackets round what follows “not”, as in not (top > 5).");
    }
  }
  return { type: "operation", operation, operands: [left, right] };
}

function buildCall(callee: jsep.Expression, operands: readonly ExpressionNode[]): ExpressionNode {
  if (typeof callee.name !== "string") {
    throw new ExpressionError("Add a sign such as * before the opening bracket.");
  }
  const definition = FUNCTIONS.get(callee.name);
  if (!definition) {
    throw new ExpressionError(
      `There is no function “${callee.name}”. Use one of ${FUNCTION_NAMES.join(", ")}.`,
    );
  }
  const { operation, minArgumentCount, maxArgumentCount, example } = definition;
  if (operands.length < minArgumentCount || operands.length > maxArgumentCount) {
    throw new ExpressionError(
      `“${callee.name}” has the wrong number of values. Write it like ${example}.`,
    );
  }
  return operation === "conditional"
    ? { type: "conditional", operands }
    : { type: "operation", operation, operands };
}
