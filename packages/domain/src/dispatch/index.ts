export * from "./dispatch";
export * from "./dispatch-fields";
export * from "./dispatch-ref";
