import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { Linking } from "react-native";

import type { Services } from "../services/services";
import { camera } from "./camera";
import { computeSha256 } from "./compute-sha256";
import { DateTimePicker } from "./date-time-picker";
import { fileExchange } from "./file-exchange";
import { fileStore } from "./file-store";
import { haptics } from "./haptics";
import { foregroundMonitor, networkMonitor } from "./monitors";
import { createPositionProvider } from "./position-provider";
import { readAsset } from "./read-asset";
import { resizeImage } from "./resize-image";
import { secureStore } from "./secure-store";
import { openSqlConnection } from "./sql-connection";
import { wakeLock } from "./wake-lock";

/** The printer is separate because importing it requires the native Bluetooth module. */
export function createDeviceServices(): Omit<Services, "labelPrinter"> {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl)
    throw new Error("EXPO_PUBLIC_API_URL must be set to the server's address at build time");

  return {
    apiUrl: apiUrl.replace(/\/$/, ""),
    transport: (request) => fetch(request),
    WebSocket,
    networkMonitor,
    foregroundMonitor,
    openSqlConnection,
    secureStore,
    settingsStore: AsyncStorage,
    clock: { getCurrentTime: () => new Date() },
    generateId: randomUUID,
    haptics,
    wakeLock,
    positionProvider: createPositionProvider(),
    camera,
    fileStore,
    resizeImage,
    computeSha256,
    fileExchange,
    openSystemSettings: () => void Linking.openSettings(),
    readAsset,
    DateTimePicker,
  };
}
