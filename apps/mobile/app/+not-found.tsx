export { NotFoundScreen as default } from "@rockhead/mobile/src/navigation/not-found-screen";
