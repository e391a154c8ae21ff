import { ConnectionError, type HttpTransport } from "@rockhead/api-client";

import { createAdaptiveTimeout, type TimeoutPolicy } from "./adaptive-timeout";

const DEFAULT_TIMEOUT: TimeoutPolicy = {
  getTimeoutMs: () => 20_000,
  recordDuration: () => undefined,
};
/** Each has its own timeout, so that slow images do not delay the detection of a stalled sync. */
const TRANSFER_PATHS = [/\/(sync|packs)\//, /\/photos/];

export interface TimeoutTransport {
  readonly sendRequest: HttpTransport;
  /** Rejects each request in flight with a `ConnectionError`, and releases its timer and socket. */
  abortRequests(): void;
}

/** Adds a timeout that covers the response body too, whether or not `transport` honours aborts. */
export function createTimeoutTransport(transport: HttpTransport): TimeoutTransport {
  const transfers = TRANSFER_PATHS.map((path) => ({ path, policy: createAdaptiveTimeout() }));
  const activeControllers = new Set<AbortController>();

  async function sendRequest(request: Request): Promise<Response> {
    const { pathname } = new URL(request.url);
    const policy = transfers.find(({ path }) => path.test(pathname))?.policy ?? DEFAULT_TIMEOUT;
    const timeoutMs = policy.getTimeoutMs();
    const startTime = Date.now();
    const controller = new AbortController();
    const timer = setTimeout(() => {
      policy.recordDuration(timeoutMs);
      controller.abort();
    }, timeoutMs);
    activeControllers.add(controller);

    try {
      const response = await new Promise<Response>((resolve, reject) => {
        controller.signal.addEventListener("abort", () => {
          const elapsedMs = Date.now() - startTime;
          reject(
            new ConnectionError(`${request.method} ${pathname} was aborted after ${elapsedMs} ms`),
          );
        });
        transport(new Request(request, { signal: controller.signal }))
          .then(bufferResponse)
          .then(resolve, reject);
      });
      policy.recordDuration(Math.min(Date.now() - startTime, timeoutMs));
      return response;
    } finally {
      clearTimeout(timer);
      activeControllers.delete(controller);
    }
  }

  return {
    sendRequest,
    abortRequests: () => activeControllers.forEach((controller) => controller.abort()),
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
