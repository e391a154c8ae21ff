import { spawn, type ChildProcess } from "node:child_process";
import path from "node:path";

import { EXPO_PORT } from "./addresses";

/** Without a terminal, Expo must open neither a browser nor its debugger window. */
const HEADLESS_ENVIRONMENT = { BROWSER: "none", EXPO_UNSTABLE_HEADLESS: "1" };

export function startExpoProcess(apiUrl: string): ChildProcess {
  const expoCliPath = require.resolve("expo/bin/cli");
  return spawn(process.execPath, [expoCliPath, "start", "--web", "--port", String(EXPO_PORT)], {
    cwd: path.resolve(__dirname, ".."),
    stdio: "inherit",
    env: {
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      ...(!process.stdout.isTTY && HEADLESS_ENVIRONMENT),
      ...process.env,
      EXPO_PUBLIC_API_URL: apiUrl,
    },
  });
}
