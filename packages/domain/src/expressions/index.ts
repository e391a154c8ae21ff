export * from "./check-expression";
export * from "./evaluate-expression";
export type { ExpressionValue } from "./expression-value";
export { FUNCTION_NAMES } from "./operations";
export { getReferences } from "./parse-expression";
export { isReferenceableKey } from "./syntax";
