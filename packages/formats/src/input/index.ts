export * from "./decode-text";
export * from "./failure";
export * from "./file-size";
