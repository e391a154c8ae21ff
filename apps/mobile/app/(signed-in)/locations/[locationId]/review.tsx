export { LocationReviewScreen as default } from "@rockhead/mobile/src/features/review/location-review-screen";
