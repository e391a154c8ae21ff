export * from "./location-outlines";
export * from "./merge-locations";
export * from "./save-location";
export * from "./surviving-location";
