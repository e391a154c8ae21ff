export type * from "./import-plan";
