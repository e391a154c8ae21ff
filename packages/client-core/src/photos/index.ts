export * from "./photo-library";
export type * from "./photo-platform";
export * from "./photo-uploader";
export type { PhotoCapture } from "./save-photo";
