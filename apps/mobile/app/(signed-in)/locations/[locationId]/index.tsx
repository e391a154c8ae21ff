export { ActivityLogScreen as default } from "@rockhead/mobile/src/features/records/activity-log-screen";
