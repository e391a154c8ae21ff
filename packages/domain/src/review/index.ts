export type { Contribution } from "./contributions";
export * from "./filter-reviews";
export * from "./review-location";
export * from "./review-records";
export * from "./review-issue";
