export { PrinterScreen as default } from "@rockhead/mobile/src/features/printing/printer-screen";
