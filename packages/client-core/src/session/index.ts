export * from "./session-manager";
export type * from "./session-types";
