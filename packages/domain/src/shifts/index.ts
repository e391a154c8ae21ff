export * from "./daily-record";
export * from "./shift-defaults";
export { addSignatureChecksums, type SignatureEntry } from "./shift-signatures";
export * from "./shift-summary";
