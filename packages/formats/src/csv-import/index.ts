export * from "./plan-csv-import";
