export * from "./plan-ags-import";
