export * from "./ags-group";
export * from "./ags-text";
export * from "./detect-ags";
export * from "./read-ags";
export * from "./write-ags";
