export * from "./create-pack";
