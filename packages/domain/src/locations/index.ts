export * from "./create-location";
export * from "./loc-ids";
