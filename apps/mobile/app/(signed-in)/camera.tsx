export { CameraScreen as default } from "@rockhead/mobile/src/features/photos/camera-screen";
