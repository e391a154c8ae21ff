import { execFileSync } from "node:child_process";

/** Runs the Expo CLI, without network access, in `projectDirectory`. */
export function runExpo(expoArguments: readonly string[], projectDirectory = "apps/mobile"): void {
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...expoArguments], {
    cwd: projectDirectory,
    stdio: ["ignore", "ignore", "inherit"],
    env: {
      ...process.env,
      CI: "1",
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_PUBLIC_API_URL: "https://rockhead.example",
    },
  });
}
