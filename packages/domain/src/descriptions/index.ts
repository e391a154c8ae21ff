export * from "./composer";
export * from "./default-terms";
export { DESCRIPTION_SLOTS } from "./slots";
