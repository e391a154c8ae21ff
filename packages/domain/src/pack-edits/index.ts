export * from "./catalog";
export * from "./field-edits";
export * from "./immutable-updates";
export * from "./pack-definition";
export * from "./picklist-options";
export * from "./profile-edits";
export * from "./rule-edits";
export * from "./table-edits";
