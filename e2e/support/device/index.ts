export * from "./device-edits";
export * from "./test-device";
export * from "./test-network";
