export * from "./ags-group";
export * from "./read-ags";
