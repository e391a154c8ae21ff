import { compareNumbers, roundNumber } from "../numbers";
import { compareValues, toNumber, type ExpressionValue } from "./expression-value";

export const DIVISION_BY_ZERO = Symbol("division by zero");

type OperationResult = ExpressionValue | typeof DIVISION_BY_ZERO;

/** An operator or a function. */
export interface Operation {
  readonly kind: "arithmetic" | "comparison" | "logic";
  readonly apply: (operands: readonly ExpressionValue[]) => OperationResult;
}

interface FunctionDefinition {
  /** "conditional" is `if`, which ignores a division by zero in the branch not taken. */
  readonly operation: Operation | "conditional";
  readonly minArgumentCount: number;
  readonly maxArgumentCount: number;
  readonly example: string;
}

const EQUALS = defineEquality(true);

export const UNARY_OPERATORS: ReadonlyMap<string, Operation> = new Map([
  ["-", defineArithmetic((value) => 0 - value)],
  ["+", defineArithmetic((value) => value)],
  ["not", { kind: "logic", apply: ([value]) => (typeof value === "boolean" ? !value : null) }],
]);

export const BINARY_OPERATORS: ReadonlyMap<string, Operation> = new Map([
  ["+", defineArithmetic((left, right) => left + right)],
  ["-", defineArithmetic((left, right) => left - right)],
  ["*", defineArithmetic((left, right) => left * right)],
  ["/", defineArithmetic(divideNumbers)],
  ["<", defineOrdering((order) => order < 0)],
  ["<=", defineOrdering((order) => order <= 0)],
  [">", defineOrdering((order) => order > 0)],
  [">=", defineOrdering((order) => order >= 0)],
  ["=", EQUALS],
  ["==", EQUALS],
  ["!=", defineEquality(false)],
  ["and", defineConnective(false)],
  ["or", defineConnective(true)],
]);

export const FUNCTIONS: ReadonlyMap<string, FunctionDefinition> = new Map(
  Object.entries<FunctionDefinition>({
    min: {
      operation: defineArithmetic(Math.min),
      minArgumentCount: 1,
      maxArgumentCount: Infinity,
      example: "min(top, base)",
    },
    max: {
      operation: defineArithmetic(Math.max),
      minArgumentCount: 1,
      maxArgumentCount: Infinity,
      example: "max(top, base)",
    },
    round: {
      operation: defineArithmetic((value, decimals = 0) =>
        roundNumber(value, Math.trunc(decimals)),
      ),
      minArgumentCount: 1,
      maxArgumentCount: 2,
      example: "round(base - top, 1)",
    },
    abs: {
      operation: defineArithmetic(Math.abs),
      minArgumentCount: 1,
      maxArgumentCount: 1,
      example: "abs(base - top)",
    },
    isBlank: {
      operation: { kind: "logic", apply: ([value]) => value === null },
      minArgumentCount: 1,
      maxArgumentCount: 1,
      example: "isBlank(base)",
    },
    if: {
      operation: "conditional",
      minArgumentCount: 3,
      maxArgumentCount: 3,
      example: "if(isBlank(base), top, base)",
    },
  }),
);

export const FUNCTION_NAMES: readonly string[] = [...FUNCTIONS.keys()];

function defineArithmetic(
  calculate: (...numbers: number[]) => number | typeof DIVISION_BY_ZERO,
): Operation {
  return {
    kind: "arithmetic",
    apply: (operands) => {
      const numbers = operands.map(toNumber);
      if (!numbers.every((number) => number !== null)) return null;
      const result = calculate(...numbers);
      return result === DIVISION_BY_ZERO || Number.isFinite(result) ? result : null;
    },
  };
}

function divideNumbers(dividend: number, divisor: number): number | typeof DIVISION_BY_ZERO {
  return compareNumbers(divisor, 0) === 0 ? DIVISION_BY_ZERO : dividend / divisor;
}

function defineOrdering(isSatisfied: (order: number) => boolean): Operation {
  return {
    kind: "comparison",
    apply: ([left = null, right = null]) => {
      const order = compareValues(left, right);
      return order === null ? null : isSatisfied(order);
    },
  };
}

function defineEquality(resultIfEqual: boolean): Operation {
  return {
    kind: "comparison",
    apply: ([left = null, right = null]) => {
      if (left === null || right === null) return null;
      const isEqual = left === right || compareValues(left, right) === 0;
      return isEqual === resultIfEqual;
    },
  };
}

/** Three-valued logic: an operand equal to `decidingValue` decides the result even beside a blank. */
function defineConnective(decidingValue: boolean): Operation {
  return {
    kind: "logic",
    apply: (operands) => {
      if (operands.includes(decidingValue)) return decidingValue;
      return operands.every((operand) => operand === !decidingValue) ? !decidingValue : null;
    },
  };
}
