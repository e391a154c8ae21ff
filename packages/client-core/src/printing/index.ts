export * from "./label-printer";
export type { PrintJob, PrintJobSummary } from "./print-job-repository";
export * from "./print-queue";
export * from "./print-with-retry";
export * from "./printer-error";
export * from "./printer-pairing";
