export { type GpsAverage, type GpsFix, isAccuracyPoor, isValidFix } from "./gps-average";
export * from "./gps-measurement";
export * from "./grid-conversion";
export * from "./national-grids";
export * from "./positions";
export * from "./format-lat-lon";
