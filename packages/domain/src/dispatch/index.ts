export * from "./dispatch";
export * from "./dispatch-fields";
export * from "./dispatch-ref";
export { getHandoverWarning } from "./handover";
