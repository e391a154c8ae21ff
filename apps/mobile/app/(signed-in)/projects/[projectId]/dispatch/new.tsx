export { NewDispatchScreen as default } from "@rockhead/mobile/src/features/dispatch/new-dispatch-screen";
