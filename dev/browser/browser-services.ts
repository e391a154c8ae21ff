import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Services } from "@rockhead/mobile/src/services/services";
import { Asset } from "expo-asset";

import { TextDateTimePicker } from "../fakes/text-date-time-picker";
import { type BrowserFakes, createAutomationServices } from "./automation";
import { browserFileExchange } from "./browser-file-exchange";
import { browserFileStore } from "./browser-file-store";

/** Stand-ins for the native modules that a browser lacks. */
export function createBrowserServices(fakes: BrowserFakes): Partial<Services> {
  const { automationApiUrl } = globalThis;
  return {
    ...fakes,
    secureStore: AsyncStorage,
    fileStore: browserFileStore,
    openSystemSettings: () => window.alert("A phone opens its system settings here."),
    fileExchange: browserFileExchange,
    DateTimePicker: TextDateTimePicker,
    async readAsset(assetModule) {
      const response = await fetch(Asset.fromModule(assetModule).uri);
      return new Uint8Array(await response.arrayBuffer());
    },
    ...(automationApiUrl && createAutomationServices(automationApiUrl, fakes)),
  };
}
