export * from "./daily-record";
export * from "./shift-summary";
