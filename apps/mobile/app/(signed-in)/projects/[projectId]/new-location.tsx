export { NewLocationScreen as default } from "@rockhead/mobile/src/features/locations/location-editor-screen";
