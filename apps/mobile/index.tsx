import "./global.css";

import { registerRootComponent } from "expo";

import { createBluetoothPrinter } from "./src/adapters/bluetooth-printer";
import { createDeviceServices } from "./src/adapters/device-services";
import { AppRoot } from "./src/app-root";

const services = { ...createDeviceServices(), labelPrinter: createBluetoothPrinter() };

registerRootComponent(() => <AppRoot services={services} />);
