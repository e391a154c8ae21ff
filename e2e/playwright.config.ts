import { execSync } from "node:child_process";

import { defineConfig } from "@playwright/test";

import { PREVIEW_URL } from "./support/browser/preview";

export default defineConfig({
  globalSetup: "./support/browser/global-setup.ts",
  outputDir: "../.cache/playwright",
  timeout: 240_000,
  expect: { timeout: 30_000 },
  retries: process.env.CI ? 1 : 0,
  reporter: "list",
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      args: ["--disable-gpu", "--use-fake-device-for-media-stream"],
    },
  },
  webServer: {
    command: `npx expo start --port ${new URL(PREVIEW_URL).port}`,
    cwd: "../dev",
    url: `${PREVIEW_URL}/status`,
    reuseExistingServer: !process.env.CI,
    timeout: 240_000,
    // Each test replaces the API address with that of the run's own server.
    env: {
      EXPO_PUBLIC_API_URL: "http://127.0.0.1:8080",
      CI: "1",
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_UNSTABLE_HEADLESS: "1",
    },
  },
  projects: [
    { name: "browser", testDir: "./browser" },
    { name: "screenshots", testDir: "./browser/screens" },
  ],
});

/** Undefined selects the browser that `npx playwright install chromium` downloads. */
function findChromium() {
  const executablePath = execSync("command -v chromium chromium-browser google-chrome || true", {
    encoding: "utf8",
    shell: "bash",
  });
  return executablePath.split("\n")[0] || undefined;
}
