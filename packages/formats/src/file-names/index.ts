export * from "./file-names";
