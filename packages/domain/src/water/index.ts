export * from "./move-readings";
export * from "./reading-schedule";
