export { HistoryScreen as default } from "@rockhead/mobile/src/features/history/history-screen";
