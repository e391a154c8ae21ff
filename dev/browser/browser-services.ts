import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Services } from "@rockhead/mobile/src/services/services";
import { Asset } from "expo-asset";

import type { FakePrinter } from "../fakes/fake-printer";
import { TextDateTimePicker } from "../fakes/text-date-time-picker";
import { createAutomationServices } from "./automation";
import { browserFileExchange } from "./browser-file-exchange";

/** Stand-ins for the native modules that a browser lacks. */
export function createBrowserServices(labelPrinter: FakePrinter): Partial<Services> {
  const { automationApiUrl } = globalThis;
  return {
    secureStore: AsyncStorage,
    fileExchange: browserFileExchange,
    DateTimePicker: TextDateTimePicker,
    async readAsset(assetModule) {
      const response = await fetch(Asset.fromModule(assetModule).uri);
      return new Uint8Array(await response.arrayBuffer());
    },
    ...(automationApiUrl && createAutomationServices(automationApiUrl, labelPrinter)),
  };
}
