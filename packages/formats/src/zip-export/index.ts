export * from "./export-zip";
