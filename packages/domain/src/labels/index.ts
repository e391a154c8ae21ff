export * from "./label-content";
export * from "./label-render-result";
export * from "./label-sizes";
