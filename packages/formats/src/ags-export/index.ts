export * from "./export-ags";
