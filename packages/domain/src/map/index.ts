export type { Georeference } from "./georeference";
export * from "./map-layout";
export * from "./map-projection";
export { findTappedMarker, type MapMarker, type MapPin, MARKER_RADIUS } from "./markers";
export { PIN_LABEL_FONT_SIZE } from "./pin-labels";
export * from "./tiles";
export * from "./viewport";
