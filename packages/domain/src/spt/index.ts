export * from "./spt-result";
export * from "./spt-texts";
export * from "./spt-value";
