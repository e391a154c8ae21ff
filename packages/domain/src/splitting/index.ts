export * from "./split-layer";
