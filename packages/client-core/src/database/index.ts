export * from "./database";
export * from "./sql-connection";
export * from "./task-queue";
