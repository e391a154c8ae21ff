export * from "./clamp-number";
export * from "./format-number";
export * from "./numbered-series";
export * from "./parse-decimal";
export * from "./precision";
