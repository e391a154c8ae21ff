export { checkFormula, DEFAULT_KINDS_BY_FIELD_TYPE } from "./check-field";
export * from "./check-pack";
export * from "./check-rule";
export * from "./create-key";
export * from "./field-type-labels";
export * from "./list-pack-changes";
export type { PackChange } from "./pack-change";
export type { PackAddress, PackProblem } from "./pack-problem";
export * from "./summarize-pack-changes";
