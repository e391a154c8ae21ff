import { request } from "@playwright/test";
import { seedBackend } from "@rockhead/dev/seed/seed-backend";

import { startSharedServer, stopSharedServer } from "../server/shared-server-lifecycle";
import { PREVIEW_URL } from "./preview";

const FIRST_BUNDLE_TIMEOUT_MS = 900_000;

export default async function setUpRun() {
  await waitForFirstBundle();
  await seedBackend(
    await startSharedServer({ environment: { CORS_ALLOWED_ORIGINS: PREVIEW_URL } }),
  );
  return stopSharedServer;
}

/** A cold Metro build takes longer than a test may. */
async function waitForFirstBundle() {
  const client = await request.newContext({
    baseURL: PREVIEW_URL,
    timeout: FIRST_BUNDLE_TIMEOUT_MS,
  });
  const html = await (await client.get("/")).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)![1]!;
  const response = await client.get(bundlePath.replaceAll("&amp;", "&"));
  if (!response.ok()) throw new Error(`Metro failed to bundle: ${await response.text()}`);
  await client.dispose();
}
