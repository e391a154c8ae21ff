export { ReviewScreen as default } from "@rockhead/mobile/src/features/review/review-screen";
