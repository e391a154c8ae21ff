export * from "./device-edits";
export * from "./project-records";
export * from "./test-device";
export * from "./test-network";
