import "@expo/metro-runtime";
import "./global.css";

import { createDeviceServices } from "@rockhead/mobile/src/adapters/device-services";
import { AppRoot } from "@rockhead/mobile/src/app-root";
import type { Services } from "@rockhead/mobile/src/services/services";
import { registerRootComponent } from "expo";
import { Platform } from "react-native";

import { createBrowserServices } from "./browser/browser-services";
import { createBrowserCamera } from "./browser/camera/browser-camera";
import { createFakePrinter } from "./fakes/fake-printer";
import { DevPanel } from "./panel/dev-panel";

const labelPrinter = createFakePrinter();
const browserFakes = Platform.OS === "web" ? { camera: createBrowserCamera(), labelPrinter } : null;
const services: Services = {
  ...createDeviceServices(),
  ...(browserFakes && createBrowserServices(browserFakes)),
  labelPrinter,
};

registerRootComponent(() => (
  <>
    <AppRoot services={services} />
    {!globalThis.automationApiUrl && (
      <DevPanel printer={labelPrinter} camera={browserFakes?.camera} />
    )}
  </>
));
