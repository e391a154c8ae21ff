export * from "./render-label";
