export * from "./completion-status";
