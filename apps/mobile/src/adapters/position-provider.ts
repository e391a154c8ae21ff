import type { Unsubscribe } from "@rockhead/client-core/platform";
import type { GpsFix } from "@rockhead/domain/coordinates";
import * as ExpoLocation from "expo-location";

import type { PositionPermission, PositionProvider } from "../services/position-provider";

const RECENT_FIX_MAX_AGE_MS = 120_000;
const RECENT_FIX_MAX_ERROR_M = 100;

export function createPositionProvider(): PositionProvider {
  return {
    getPermission: () => resolvePermission(ExpoLocation.getForegroundPermissionsAsync),
    requestPermission: () => resolvePermission(ExpoLocation.requestForegroundPermissionsAsync),
    watchFixes,
    getRecentFix,
  };
}

async function resolvePermission(
  queryPermission: () => Promise<ExpoLocation.LocationPermissionResponse>,
): Promise<PositionPermission> {
  // Checked first because iOS reports every app as denied while location services are off.
  if (!(await ExpoLocation.hasServicesEnabledAsync())) return "servicesOff";
  const { granted, ios, android } = await queryPermission();
  if (!granted) return "denied";
  return ios?.accuracy === "reduced" || android?.accuracy === "coarse" ? "approximate" : "granted";
}

function watchFixes(onFix: (fix: GpsFix) => void, onError: (error: Error) => void): Unsubscribe {
  let isActive = true;

  function reportLocation(location: ExpoLocation.LocationObject): void {
    if (isActive) onFix(convertToFix(location));
  }

  function reportError(cause: unknown): void {
    if (isActive) onError(new Error("watchPositionAsync failed", { cause }));
  }

  const options: ExpoLocation.LocationOptions = {
    accuracy: ExpoLocation.Accuracy.BestForNavigation,
    // Any distance filter leaves a stationary device with a single fix.
    distanceInterval: 0,
    timeInterval: 1_000,
    // Android's dialog asks for network positioning, and declining it would fail a GPS-only watch.
    mayShowUserSettingsDialog: false,
  };
  const pendingSubscription = ExpoLocation.watchPositionAsync(
    options,
    reportLocation,
    reportError,
  ).catch(reportError);

  return () => {
    isActive = false;
    void pendingSubscription.then((subscription) => subscription?.remove());
  };
}

async function getRecentFix(): Promise<GpsFix | null> {
  // The call rejects without permission.
  const location = await ExpoLocation.getLastKnownPositionAsync({
    maxAge: RECENT_FIX_MAX_AGE_MS,
    requiredAccuracy: RECENT_FIX_MAX_ERROR_M,
  }).catch(() => null);
  return location ? convertToFix(location) : null;
}

function convertToFix({ coords, timestamp }: ExpoLocation.LocationObject): GpsFix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy ?? 0,
    timestampMs: timestamp,
  };
}
