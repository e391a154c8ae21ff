export * from "./check-expression";
export * from "./evaluate-expression";
export type { ExpressionValue } from "./expression-value";
export { getReferences } from "./parse-expression";
export { isReferenceableKey } from "./syntax";
