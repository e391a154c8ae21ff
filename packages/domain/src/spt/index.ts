export * from "./spt-result";
export * from "./spt-value";
