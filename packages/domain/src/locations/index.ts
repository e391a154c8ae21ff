export * from "./create-location";
export * from "./loc-ids";
export * from "./location-position";
export * from "./merge-details";
