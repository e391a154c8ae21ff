export * from "./chain-of-custody";
export * from "./daily-record";
export * from "./log-sheets";
export type { PdfFonts, PdfOptions } from "./pdf-writer";
