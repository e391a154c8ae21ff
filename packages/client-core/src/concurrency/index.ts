export * from "./serial-executor";
