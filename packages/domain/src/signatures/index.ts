export * from "./change-warning";
export * from "./checksum";
