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

  const result = createTimeoutTransport(transport)(new Request(PROJECTS_URL)).catch(
    (error: unknown) => error,
  );
  await jest.advanceTimersByTimeAsync(20_000);

  expect(await result).toBeInstanceOf(ConnectionError);
  expect(transport.mock.calls[0]?.[0].signal.aborted).toBe(true);
});

test("an image's bytes pass through unchanged", async () => {
  const bytes = new Uint8Array([0xff, 0xd8, 0x00, 0x80]);
  const transport = createTimeoutTransport(
    async () => new Response(bytes, { headers: { "Content-Type": "image/jpeg" } }),
  );

  const response = await transport(new Request("http://rockhead.test/photos/1"));

  expect(new Uint8Array(await response.arrayBuffer())).toEqual(bytes);
});

test("a response without content keeps its status", async () => {
  const transport = createTimeoutTransport(
    async () =>
      new Response(null, { status: 204, headers: { "Content-Type": "application/octet-stream" } }),
  );

  expect((await transport(new Request(PROJECTS_URL))).status).toBe(204);
});
