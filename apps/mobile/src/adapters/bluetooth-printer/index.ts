export { createBluetoothPrinter } from "./bluetooth-printer";
