export { getSharedServer } from "./shared-server";
export * from "./test-organization";
