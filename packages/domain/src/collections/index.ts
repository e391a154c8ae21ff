export * from "./group-by";
