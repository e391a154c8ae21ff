export { RejectionScreen as default } from "@rockhead/mobile/src/features/sync/rejection-screen";
