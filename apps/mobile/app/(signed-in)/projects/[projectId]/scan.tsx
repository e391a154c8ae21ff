export { ScannerScreen as default } from "@rockhead/mobile/src/features/samples/scanner-screen";
