export * from "./code-128";
export * from "./sample-barcode";
