export * from "./format-number";
export * from "./parse-decimal";
export * from "./precision";
