export * from "./daily-record";
export * from "./shift-defaults";
export * from "./shift-summary";
