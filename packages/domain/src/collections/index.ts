export * from "./concatenate-chunks";
export * from "./group-by";
