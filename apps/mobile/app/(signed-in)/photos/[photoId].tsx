export { PhotoViewerScreen as default } from "@rockhead/mobile/src/features/photos/photo-viewer-screen";
