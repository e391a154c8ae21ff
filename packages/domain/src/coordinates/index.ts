export * from "./gps-average";
export * from "./grid-conversion";
export * from "./national-grids";
export * from "./positions";
export * from "./format-lat-lon";
