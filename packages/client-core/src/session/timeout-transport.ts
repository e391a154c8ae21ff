import { ConnectionError, type HttpTransport } from "@rockhead/api-client";

import { createAdaptiveTimeout, type TimeoutPolicy } from "./adaptive-timeout";

const DEFAULT_TIMEOUT: TimeoutPolicy = {
  getTimeoutMs: () => 20_000,
  recordDuration: () => undefined,
};
/** Each has its own timeout, so that slow images do not delay the detection of a stalled sync. */
const TRANSFER_PATHS = [/\/(sync|packs)\//, /\/photos/];

/** Adds a timeout that covers the response body too, whether or not `transport` honours aborts. */
export function createTimeoutTransport(transport: HttpTransport): HttpTransport {
  const transfers = TRANSFER_PATHS.map((path) => ({ path, policy: createAdaptiveTimeout() }));

  return (request) => {
    const { pathname } = new URL(request.url);
    const policy = transfers.find(({ path }) => path.test(pathname))?.policy ?? DEFAULT_TIMEOUT;
    const timeoutMs = policy.getTimeoutMs();
    const startTime = Date.now();
    const controller = new AbortController();

    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => {
        policy.recordDuration(timeoutMs);
        reject(
          new ConnectionError(`${request.method} ${pathname} timed out after ${timeoutMs} ms`),
        );
        controller.abort();
      }, timeoutMs);
      transport(new Request(request, { signal: controller.signal }))
        .then(bufferResponse)
        .then((response) => {
          policy.recordDuration(Math.min(Date.now() - startTime, timeoutMs));
          resolve(response);
        }, reject)
        .finally(() => clearTimeout(timer));
    });
  };
}

async function bufferResponse(response: Response): Promise<Response> {
  const { status, headers } = response;
  if (status === 204) return response;
  // React Native's Response decodes an ArrayBuffer as Latin-1, so text has to be buffered as text.
  const isText = /json|^text\//.test(headers.get("Content-Type") ?? "text/plain");
  const body = isText ? await response.text() : await response.arrayBuffer();
  return new Response(body, { status, headers });
}
