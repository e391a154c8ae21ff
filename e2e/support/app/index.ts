export * from "./app-device";
export * from "./launch-app";
export * from "./network-actions";
export * from "./project-setup";
export * from "./user-actions";
