import { saveNewRows } from "@rockhead/dev/fixtures/memory-store";
import { buildLocation, buildRecord } from "@rockhead/dev/fixtures/synced-rows";
import { addDays } from "date-fns/addDays";

import type { LocalStore } from "..";
import {
  acknowledgeOutbox,
  applyNextPage,
  buildPage,
  createRun,
  openProjectStore,
  project,
  readQueuedMutations,
  rejectOutbox,
} from "./store-support";

const location = buildLocation(project.id);
let store: LocalStore;
let currentTime: Date;

beforeEach(async () => {
  currentTime = new Date();
  store = await openProjectStore({ clock: { getCurrentTime: () => currentTime } });
  await saveNewRows(store, [location]);
});

afterEach(() => store.close());

test.each([
  [{ from: 0, to: 1 }, 1],
  [{ from: 4, to: 5 }, 0],
])("the cursor range %j leaves a cursor of 0 at %d", async (cursorRange, cursor) => {
  await acknowledgeOutbox(store, { cursorRange });

  expect(await store.replication.getState(project.id)).toMatchObject({ cursor });
});

test("a pull skips a row that has a pending mutation", async () => {
  await applyNextPage(store, { locations: [{ ...location, locId: "BH9" }] });

  expect(await store.locations.findLocation(location.id)).toMatchObject({ locId: "BH1" });
});

test("a page that was requested before a discard is refused", async () => {
  await rejectOutbox(store);
  await applyNextPage(store, { cursor: 7 });
  await store.rejections.discardRejection(location.id);

  const request = { projectId: project.id, cursor: 7 };
  await store.replication.applyPage(createRun(), request, buildPage({ cursor: 8 }));

  expect(await store.replication.getState(project.id)).toMatchObject({ cursor: 0 });
});

test("a batch of large rows stays under the push limit of 4 MiB", async () => {
  const values = { description: "€".repeat(20_000) };
  await saveNewRows(
    store,
    Array.from({ length: 80 }, () => buildRecord(location, { values })),
  );

  const body = JSON.stringify(await readQueuedMutations(store));

  expect(new TextEncoder().encode(body).length).toBeLessThan(4 * 1024 * 1024);
});

test.each([
  [89, 1],
  [91, 0],
])(
  "%d days after its acknowledgement, %d mutation can be replayed",
  async (dayCount, expectedCount) => {
    await acknowledgeOutbox(store);
    currentTime = addDays(currentTime, dayCount);

    await store.replication.deleteExpiredHistory();
    await store.replication.prepareReplay(project.id);

    expect(await readQueuedMutations(store)).toHaveLength(expectedCount);
  },
);

test("an unacknowledged mutation never expires", async () => {
  currentTime = addDays(currentTime, 400);

  await store.replication.deleteExpiredHistory();

  expect(await readQueuedMutations(store)).toHaveLength(1);
});

test("repeated failures share one log entry", async () => {
  await store.syncLogs.logErrors(createRun(), ["connection"]);
  await store.syncLogs.logErrors(createRun(), ["connection"]);

  expect(await store.syncLogs.listSyncLogs(10)).toMatchObject([{ errors: ["connection"] }]);
});
