import { createFakeMonitor } from "@rockhead/dev/fakes/fake-monitor";

import { startLiveUpdates } from "../live-updates";

const runSync = jest.fn();
let sockets: FakeSocket[];
let stopLiveUpdates: () => void;

class FakeSocket extends EventTarget {
  readonly url: string;
  readonly send = jest.fn();
  readonly close = jest.fn(() => this.dispatchEvent(new Event("close")));

  constructor(url: string) {
    super();
    this.url = url;
    sockets.push(this);
  }
}

beforeEach(async () => {
  jest.useFakeTimers();
  runSync.mockClear();
  sockets = [];
  stopLiveUpdates = startLiveUpdates({
    apiUrl: "https://rockhead.test/api/",
    WebSocket: FakeSocket,
    sync: { runSync },
    getAccessToken: async () => "token-1",
    networkMonitor: createFakeMonitor(),
    foregroundMonitor: createFakeMonitor(),
  });
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => {
  stopLiveUpdates();
  jest.useRealTimers();
});

test("the token travels in the first message, not in the URL", () => {
  sockets[0]?.dispatchEvent(new Event("open"));

  expect(sockets[0]?.url).toBe("wss://rockhead.test/api/sync/live");
  expect(sockets[0]?.send).toHaveBeenCalledWith('{"accessToken":"token-1"}');
});

test("a message starts a sync", () => {
  sockets[0]?.dispatchEvent(new Event("message"));

  expect(runSync).toHaveBeenCalledTimes(1);
});

test("a dropped socket is replaced by one new socket", async () => {
  sockets[0]?.dispatchEvent(new Event("close"));
  await jest.advanceTimersByTimeAsync(60_000);

  expect(sockets).toHaveLength(2);
});

test("stopping closes the socket and opens no other", async () => {
  stopLiveUpdates();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(sockets).toHaveLength(1);
  expect(sockets[0]?.close).toHaveBeenCalled();
});
