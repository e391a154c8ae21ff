export * from "./app-device";
export * from "./launch-app";
export * from "./project-setup";
export * from "./user-actions";
