import { PrinterError } from "@rockhead/client-core/printing";
import { hasServicesEnabledAsync } from "expo-location";
import { PermissionsAndroid, Platform } from "react-native";

const ANDROID_12_API_LEVEL = 31;

/** Needed from Android 12. iOS prompts by itself when the manager starts. */
export async function requireBluetoothPermissions(): Promise<void> {
  if (Platform.OS !== "android" || Platform.Version < ANDROID_12_API_LEVEL) return;
  const results = await PermissionsAndroid.requestMultiple([
    "android.permission.BLUETOOTH_SCAN",
    "android.permission.BLUETOOTH_CONNECT",
  ]);
  if (Object.values(results).some((result) => result !== "granted")) {
    throw new PrinterError("permissionDenied");
  }
}

/** Before Android 12, a scan silently finds nothing unless location is permitted and enabled. */
export async function requireLocationForScan(): Promise<void> {
  if (Platform.OS !== "android" || Platform.Version >= ANDROID_12_API_LEVEL) return;
  const result = await PermissionsAndroid.request("android.permission.ACCESS_FINE_LOCATION");
  if (result !== "granted" || !(await hasServicesEnabledAsync())) {
    throw new PrinterError("locationRequired");
  }
}
