import { randomUUID } from "node:crypto";

import { createApiClient } from "@rockhead/api-client";
import { createFakeMonitor, type FakeMonitor } from "@rockhead/dev/fakes/fake-monitor";
import { openMemoryStore, saveNewRows } from "@rockhead/dev/fixtures/memory-store";
import { buildLocation } from "@rockhead/dev/fixtures/synced-rows";

import type { LocalStore, StoredPhoto } from "../../storage";
import { startSyncScheduler } from "../scheduler";
import { createSyncEngine } from "../sync-engine";

const HOUR_MS = 3_600_000;
const transport = jest.fn();
let store: LocalStore;
let monitors: Record<"networkMonitor" | "foregroundMonitor", FakeMonitor>;
let stopScheduler: () => void;

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask"] });
  transport.mockReset().mockImplementation(async () => Response.json([]));
  store = await openMemoryStore();
  monitors = { networkMonitor: createFakeMonitor(), foregroundMonitor: createFakeMonitor() };
  const sync = createSyncEngine({
    api: createApiClient("http://rockhead.test", transport),
    store,
    clock: { getCurrentTime: () => new Date() },
    generateId: randomUUID,
    userId: randomUUID(),
  });
  stopScheduler = startSyncScheduler({ ...monitors, store, sync });
});

afterEach(() => {
  stopScheduler();
  jest.useRealTimers();
});

/** Advances the fake timers, and returns the number of syncs since the previous call. */
async function countSyncsWithin(durationMs: number) {
  await jest.advanceTimersByTimeAsync(durationMs);
  const syncCount = transport.mock.calls.length;
  transport.mockClear();
  return syncCount;
}

test("with nothing pending it syncs once, at the start", async () => {
  expect(await countSyncsWithin(HOUR_MS)).toBe(1);
});

describe("after the first sync", () => {
  const saveLocation = () => saveNewRows(store, [buildLocation(randomUUID())]);

  beforeEach(() => countSyncsWithin(0));

  test.each(["networkMonitor", "foregroundMonitor"] as const)(
    "it syncs when the %s turns true",
    async (name) => {
      monitors[name].setState(false);
      monitors[name].setState(true);

      expect(await countSyncsWithin(0)).toBe(1);
    },
  );

  test("saves in quick succession share one sync, even if the network is reported as down", async () => {
    monitors.networkMonitor.setState(false);
    await saveLocation();
    await saveLocation();

    expect(await countSyncsWithin(2000)).toBe(1);
  });

  test("retries of a failing sync slow down to about one in five minutes", async () => {
    transport.mockRejectedValue(new TypeError("Network request failed"));
    await saveLocation();
    expect(await countSyncsWithin(10_000)).toBe(3);
    await countSyncsWithin(HOUR_MS);

    const hourlyCount = await countSyncsWithin(HOUR_MS);

    expect(hourlyCount).toBeGreaterThanOrEqual(12);
    expect(hourlyCount).toBeLessThanOrEqual(16);
  });

  test("a regained network returns the retries to their shortest delay", async () => {
    transport.mockRejectedValue(new TypeError("Network request failed"));
    monitors.networkMonitor.setState(false);
    await saveLocation();
    await countSyncsWithin(HOUR_MS);

    monitors.networkMonitor.setState(true);

    expect(await countSyncsWithin(2000)).toBe(2);
  });

  test("it keeps syncing while a photo waits for upload", async () => {
    jest.spyOn(store.photos, "listPhotosToUpload").mockResolvedValueOnce([{} as StoredPhoto]);
    await saveLocation();

    expect(await countSyncsWithin(HOUR_MS)).toBe(2);
  });

  test("stopping cancels a scheduled sync", async () => {
    await saveLocation();
    stopScheduler();

    expect(await countSyncsWithin(HOUR_MS)).toBe(0);
  });
});
