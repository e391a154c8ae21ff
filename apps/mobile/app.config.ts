import type { ExpoConfig } from "expo/config";

const APPLICATION_ID = "org.rockhead.app";
const ICON_BACKGROUND_COLOR = "#2557b5";

const config: ExpoConfig = {
  name: "Rockhead",
  slug: "rockhead",
  scheme: "rockhead",
  version: "0.2.0",
  platforms: ["ios", "android"],
  orientation: "default",
  userInterfaceStyle: "automatic",
  icon: "./assets/icons/app-icon.png",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    infoPlist: {
      NSLocalNetworkUsageDescription:
        "Rockhead uses the local network when your company’s server is on it.",
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: "./assets/icons/adaptive-foreground.png",
      monochromeImage: "./assets/icons/adaptive-foreground.png",
      backgroundColor: ICON_BACKGROUND_COLOR,
    },
    // Files go through the system's picker and share sheet, which need no permission.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    "expo-sqlite",
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/icons/splash-mark.png",
        imageWidth: 180,
        backgroundColor: ICON_BACKGROUND_COLOR,
      },
    ],
    [
      "expo-camera",
      {
        cameraPermission:
          "Rockhead uses the camera to photograph holes, samples and core, and to scan labels.",
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Rockhead uses your position to fix holes and photos, and to show you on the map.",
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      "react-native-ble-manager",
      {
        bluetoothAlwaysPermission: "Rockhead uses Bluetooth to print sample labels.",
        neverForLocation: true,
      },
    ],
  ],
  experiments: { reactCompiler: true, typedRoutes: true },
};

export default config;
