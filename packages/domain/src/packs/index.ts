export {
  DEFAULT_KINDS_BY_FIELD_TYPE,
  getFieldErrors,
  isCalculableType,
  type FieldErrors,
} from "./check-field";
export { listPublishedFields } from "./check-field-consistency";
export * from "./check-pack";
export * from "./check-rule";
export { checkLinkedRecordTemplate, getTableErrors } from "./check-table";
export * from "./create-key";
export * from "./create-pack-name";
export * from "./field-type-labels";
export * from "./list-pack-changes";
export * from "./location-types";
export type { PackChange } from "./pack-change";
export type { PackAddress, PackProblem, TableScope } from "./pack-problem";
export * from "./summarize-pack-changes";
