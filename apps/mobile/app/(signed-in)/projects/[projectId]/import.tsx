export { ImportScreen as default } from "@rockhead/mobile/src/features/import/import-screen";
