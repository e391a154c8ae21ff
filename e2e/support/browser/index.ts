export * from "./fixtures";
export * from "./inspect-screen";
export * from "./page-actions";
