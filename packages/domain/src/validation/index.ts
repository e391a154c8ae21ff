export type { BoundaryMove } from "./boundary-moves";
export * from "./find-duplicates";
export * from "./find-overlaps-and-gaps";
export * from "./findings";
export { isOverlapForbidden } from "./intervals";
export * from "./validate-loc-id";
export * from "./validate-record";
export type { ValidationInput } from "./validation-context";
