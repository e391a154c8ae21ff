export * from "./database";
export * from "./sql-connection";
