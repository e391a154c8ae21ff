export * from "./parse-decimal";
export * from "./precision";
