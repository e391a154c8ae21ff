export { EditLocationScreen as default } from "@rockhead/mobile/src/features/locations/location-editor-screen";
