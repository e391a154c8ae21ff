export * from "./backfill";
export * from "./legend-codes";
export * from "./materials";
export * from "./resolve-material";
