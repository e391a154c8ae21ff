import type { ExpoConfig } from "expo/config";

/** The development project: the app's code with the entry point of this directory. */
const config: ExpoConfig = {
  name: "Rockhead",
  slug: "rockhead",
  scheme: "rockhead",
  platforms: ["ios", "android", "web"],
  userInterfaceStyle: "automatic",
  web: { output: "single", favicon: "../apps/mobile/assets/icons/app-icon.png" },
  plugins: [["expo-router", { sitemap: false }]],
  experiments: { reactCompiler: true },
};

export default config;
