export { MapScreen as default } from "@rockhead/mobile/src/features/map/map-screen";
