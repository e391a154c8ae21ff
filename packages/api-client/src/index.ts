export * from "./api-error";
export * from "./client";
export type * from "./generated/schema";
export * from "./pack-requests";
