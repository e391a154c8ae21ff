export * from "./merge-tables";
export * from "./project-data";
export * from "./value-text";
