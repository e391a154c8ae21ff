export { ExportScreen as default } from "@rockhead/mobile/src/features/export/export-screen";
