export * from "./field-keys";
export * from "./pack-versions";
export * from "./record-values";
export * from "./table-fields";
export * from "./table-keys";
export * from "./table-labels";
export * from "./table-lookup";
