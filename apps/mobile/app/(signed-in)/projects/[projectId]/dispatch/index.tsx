export { DispatchListScreen as default } from "@rockhead/mobile/src/features/dispatch/dispatch-list-screen";
