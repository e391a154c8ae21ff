import { ConnectionError } from "@rockhead/api-client";

import { createTimeoutTransport } from "../timeout-transport";

const PROJECTS_URL = "http://rockhead.test/projects";

afterEach(() => jest.useRealTimers());

test.each([
  ["headers never arrive", () => new Promise<Response>(() => undefined)],
  ["body never ends", async () => new Response(new ReadableStream())],
])("a request is aborted when its response's %s", async (_, respond) => {
  jest.useFakeTimers();
  const transport = jest.fn((_request: Request) => respond());

  const result = createTimeoutTransport(transport)
    .sendRequest(new Request(PROJECTS_URL))
    .catch((error: unknown) => error);
  await jest.advanceTimersByTimeAsync(20_000);

  expect(await result).toBeInstanceOf(ConnectionError);
  expect(transport.mock.calls[0]?.[0].signal.aborted).toBe(true);
});

test("abortRequests rejects a request in flight and leaves no timer", async () => {
  jest.useFakeTimers();
  const transport = createTimeoutTransport(() => new Promise(() => undefined));
  const response = transport.sendRequest(new Request(PROJECTS_URL));

  transport.abortRequests();

  await expect(response).rejects.toThrow(ConnectionError);
  expect(jest.getTimerCount()).toBe(0);
});

describe("on a slow link", () => {
  const MINUTE_MS = 60_000;

  /** Returns a function that sends a request which takes `durationMs`, and reports its success. */
  function createSlowLink() {
    jest.useFakeTimers();
    let nextDurationMs = 0;
    const transport = createTimeoutTransport(
      () =>
        new Promise((resolve) =>
          setTimeout(() => resolve(new Response(null, { status: 204 })), nextDurationMs),
        ),
    );
    return async (path: string, durationMs: number) => {
      nextDurationMs = durationMs;
      const isCompleted = transport.sendRequest(new Request(`http://rockhead.test${path}`)).then(
        () => true,
        () => false,
      );
      await jest.advanceTimersByTimeAsync(durationMs);
      return isCompleted;
    };
  }

  test.each(["/photos", "/sync/push", "/sync/pull", "/packs/1"])(
    "a transfer of seven minutes on %s completes at the third attempt, and the next at the first",
    async (path) => {
      const sendRequest = createSlowLink();
      const results: boolean[] = [];

      while (results.length < 4) results.push(await sendRequest(path, 7 * MINUTE_MS));

      expect(results).toEqual([false, false, true, true]);
    },
  );

  test("a quick transfer between two attempts does not lower the timeout", async () => {
    const sendRequest = createSlowLink();
    await sendRequest("/sync/pull", 3 * MINUTE_MS);
    await sendRequest("/sync/pull", 1);

    expect(await sendRequest("/sync/pull", 3 * MINUTE_MS)).toBe(true);
  });

  test("the timeout returns to two minutes after 30 minutes without a slow transfer", async () => {
    const sendRequest = createSlowLink();
    await sendRequest("/sync/pull", 3 * MINUTE_MS);
    await jest.advanceTimersByTimeAsync(30 * MINUTE_MS);

    expect(await sendRequest("/sync/pull", 3 * MINUTE_MS)).toBe(false);
  });

  test("a slow image does not raise the timeout of a sync", async () => {
    const sendRequest = createSlowLink();
    await sendRequest("/photos", 3 * MINUTE_MS);

    expect(await sendRequest("/sync/push", 3 * MINUTE_MS)).toBe(false);
  });
});

test("an image's bytes pass through unchanged", async () => {
  const bytes = new Uint8Array([0xff, 0xd8, 0x00, 0x80]);
  const transport = createTimeoutTransport(
    async () => new Response(bytes, { headers: { "Content-Type": "image/jpeg" } }),
  );

  const response = await transport.sendRequest(new Request("http://rockhead.test/photos/1"));

  expect(new Uint8Array(await response.arrayBuffer())).toEqual(bytes);
});

test("a response without content keeps its status", async () => {
  const transport = createTimeoutTransport(
    async () =>
      new Response(null, { status: 204, headers: { "Content-Type": "application/octet-stream" } }),
  );

  expect((await transport.sendRequest(new Request(PROJECTS_URL))).status).toBe(204);
});
