export * from "./backfill";
export * from "./layer-material";
export * from "./legend-codes";
export * from "./materials";
export * from "./resolve-material";
