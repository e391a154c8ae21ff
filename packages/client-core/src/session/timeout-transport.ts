import { ConnectionError, type HttpTransport } from "@rockhead/api-client";

const DEFAULT_TIMEOUT_MS = 20_000;
/** A batch, page, pack or image needs longer on a weak mobile signal. */
const TRANSFER_TIMEOUT_MS = 120_000;
const TRANSFER_PATH = /\/(sync\/|packs\/|photos)/;

/** Adds a timeout that covers the response body too, whether or not `transport` honours aborts. */
export function createTimeoutTransport(transport: HttpTransport): HttpTransport {
  return (request) => {
    const { pathname } = new URL(request.url);
    const timeoutMs = TRANSFER_PATH.test(pathname) ? TRANSFER_TIMEOUT_MS : DEFAULT_TIMEOUT_MS;
    const controller = new AbortController();

    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => {
        reject(
          new ConnectionError(`${request.method} ${pathname} timed out after ${timeoutMs} ms`),
        );
        controller.abort();
      }, timeoutMs);
      transport(new Request(request, { signal: controller.signal }))
        .then(bufferResponse)
        .then(resolve, reject)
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
