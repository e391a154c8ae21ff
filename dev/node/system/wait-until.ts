import { performance } from "node:perf_hooks";
import { setTimeout as sleep } from "node:timers/promises";

const POLL_INTERVAL_MS = 20;
const TIMEOUT_MS = 60_000;

/** Resolves to the first truthy result of `getResult`. Jest's fake timers do not affect it. */
export async function waitUntil<Result>(
  description: string,
  getResult: () => Result | false | undefined | Promise<Result | false | undefined>,
): Promise<Result> {
  const deadline = performance.now() + TIMEOUT_MS;
  while (performance.now() < deadline) {
    const result = await getResult();
    if (result) return result;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${TIMEOUT_MS} ms waiting until ${description}`);
}
