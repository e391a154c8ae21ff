import type { HttpTransport } from "@rockhead/api-client";
import type { NetworkMonitor } from "@rockhead/client-core/platform";
import { createFakeMonitor } from "@rockhead/dev/fakes/fake-monitor";

/** Replaces one request. `sendRequest` passes it on to the server. */
export type Interceptor = (
  sendRequest: () => Promise<Response>,
  request: Request,
) => Promise<Response>;

/** A path such as `/sync/push`, or an index into `requestLog`. */
type RequestSelector = string | number;

export interface TestNetwork {
  readonly transport: HttpTransport;
  readonly monitor: NetworkMonitor;
  /** Every attempted request, as in `GET /projects`. */
  readonly requestLog: string[];
  setOnline(isOnline: boolean): void;
  interceptOnce(selector: RequestSelector, interceptor: Interceptor): void;
  clearInterceptors(): void;
}

export function createTestNetwork(): TestNetwork {
  const monitor = createFakeMonitor();
  const interceptors = new Map<RequestSelector, Interceptor>();
  const requestLog: string[] = [];

  function takeInterceptor(selector: RequestSelector): Interceptor | undefined {
    const interceptor = interceptors.get(selector);
    interceptors.delete(selector);
    return interceptor;
  }

  return {
    monitor,
    requestLog,
    setOnline: monitor.setState,
    interceptOnce: (selector, interceptor) => void interceptors.set(selector, interceptor),
    clearInterceptors: () => interceptors.clear(),
    transport(request) {
      const { pathname } = new URL(request.url);
      const requestIndex = requestLog.push(`${request.method} ${pathname}`) - 1;
      if (!monitor.getState()) return dropRequest();
      const interceptor = takeInterceptor(requestIndex) ?? takeInterceptor(pathname);
      return interceptor ? interceptor(() => fetch(request), request) : fetch(request);
    },
  };
}

export function dropRequest(): Promise<Response> {
  return Promise.reject(new TypeError("Network request failed"));
}

/** The server handles the request, and the device never learns of it. */
export const dropResponse: Interceptor = async (sendRequest) => {
  await (await sendRequest()).arrayBuffer();
  return dropRequest();
};

/** The server receives only the body's bytes before `endIndex`, which may count from the end. */
export function truncateRequest(endIndex: number): Interceptor {
  return async (_sendRequest, request) => {
    const body = (await request.clone().arrayBuffer()).slice(0, endIndex);
    return dropResponse(() => fetch(request, { body }), request);
  };
}

export function respondWith(status: number, body: string, contentType = "text/html"): Interceptor {
  return async () => new Response(body, { status, headers: { "Content-Type": contentType } });
}

/** Runs `action` after the server has answered and before the device sees the response. */
export function runDuringRequest(action: () => Promise<unknown>): Interceptor {
  return async (sendRequest) => {
    const response = await sendRequest();
    await action();
    return response;
  };
}
