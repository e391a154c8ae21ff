export * from "./table-keys";
export * from "./table-lookup";
