export * from "./create-pack";
export * from "./standard-rules";
