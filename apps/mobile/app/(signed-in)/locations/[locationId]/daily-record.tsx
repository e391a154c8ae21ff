export { DailyRecordScreen as default } from "@rockhead/mobile/src/features/daily-record/daily-record-screen";
