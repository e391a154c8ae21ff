export * from "./depth-units";
export * from "./format-depth";
