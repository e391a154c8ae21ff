import { randomUUID } from "node:crypto";

import type { Conflict } from "@rockhead/api-client";
import type { LocalStore } from "@rockhead/client-core/storage";
import { buildConflict } from "@rockhead/dev/fixtures/conflicts";
import { saveNewRows } from "@rockhead/dev/fixtures/memory-store";
import { openProjectStore } from "@rockhead/dev/fixtures/project-store";
import { buildLocation, buildPhoto, buildProject } from "@rockhead/dev/fixtures/synced-rows";

import { readSyncOverview } from "../read-sync-overview";
import { buildSyncEntries } from "../sync-entries";

const SYNC_LOG_LIMIT = 1;
const project = buildProject();
const location = buildLocation(project.id);

let store: LocalStore;

beforeEach(async () => {
  store = await openProjectStore(project);
});

afterEach(() => store.close());

async function readEntries() {
  return buildSyncEntries(await readSyncOverview(store, SYNC_LOG_LIMIT), "m", new Date());
}

async function pushLocation(newLocation = buildLocation(project.id), conflicts: Conflict[] = []) {
  await saveNewRows(store, [newLocation]);
  await store.outbox.acknowledgeBatch(
    { id: randomUUID(), startedAt: new Date().toISOString() },
    await store.outbox.readBatch(project.id, 0),
    { acceptedCount: 1, rejections: [], conflicts, checkpoint: randomUUID() },
  );
}

test("waiting photos are listed with their total size", async () => {
  const photos = [1_500_000, 2_600_000].map((byteSize) => ({
    ...buildPhoto(location),
    localUri: `${byteSize}.jpg`,
    byteSize,
  }));
  await saveNewRows(store, photos);

  expect((await readEntries()).pending).toMatchObject([
    { subtitle: "Nothing waiting" },
    { subtitle: "4.1 MB to upload", badge: { label: "2" } },
  ]);
});

test("a sync that replaced a value stays listed after later syncs", async () => {
  await pushLocation(location, [buildConflict({ type: "CP" }, { type: "TP" })]);
  await pushLocation();
  await pushLocation();

  expect((await readEntries()).history.map(({ subtitle }) => subtitle)).toEqual([
    "1 sent",
    "1 sent · 1 value replaced",
  ]);
});

test("position conflicts beyond the first twenty are counted in one entry", async () => {
  const fields = {
    kind: "position",
    isOpen: true,
    projectId: project.id,
    rowType: "location",
    rowId: location.id,
  } as const;
  await pushLocation(
    location,
    Array.from({ length: 23 }, () => buildConflict({}, {}, fields)),
  );

  expect((await readEntries()).attention.slice(19)).toMatchObject([
    { title: "BH1 has two positions" },
    { title: "3 more" },
  ]);
});
