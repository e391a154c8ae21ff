export * from "./suggest-text";
export * from "./suggestion-model";
