export * from "./dispatches";
export * from "./undispatched-samples";
