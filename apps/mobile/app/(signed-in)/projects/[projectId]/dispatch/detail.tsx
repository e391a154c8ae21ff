export { DispatchDetailScreen as default } from "@rockhead/mobile/src/features/dispatch/dispatch-detail-screen";
