import { test as baseTest, expect } from "@playwright/test";

import { getSharedServer } from "../server";

/** The browser logs every refused or dropped request, which tests cause on purpose. */
const NETWORK_MESSAGE = /^Failed to load resource|^WebSocket connection to/;

interface TestOptions {
  /** Matches the errors that the test causes on purpose. */
  readonly expectedErrorPattern: RegExp | null;
}

/** Points the app at the run's server, and fails a test whose page logs an error. */
export const test = baseTest.extend<TestOptions>({
  expectedErrorPattern: [null, { option: true }],
  async page({ page, expectedErrorPattern }, runTest) {
    const errors: string[] = [];
    page.on("pageerror", (error) => errors.push(error.message));
    page.on("console", (message) => {
      if (message.type() === "error" && !NETWORK_MESSAGE.test(message.text()))
        errors.push(message.text());
    });
    // Unconnected Metro sockets keep an edit of the source from reloading the page mid-test.
    await page.routeWebSocket(/\/(hot|message)\b/, () => undefined);
    await page.addInitScript((apiUrl) => {
      globalThis.automationApiUrl = apiUrl;
    }, getSharedServer().url);

    await runTest(page);

    expect(errors.filter((error) => !expectedErrorPattern?.test(error))).toEqual([]);
  },
});
