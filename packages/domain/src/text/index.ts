export * from "./format-text";
