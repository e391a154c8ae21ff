export { PositionConflictScreen as default } from "@rockhead/mobile/src/features/sync/position-conflict-screen";
