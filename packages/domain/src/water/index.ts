export * from "./reading-schedule";
