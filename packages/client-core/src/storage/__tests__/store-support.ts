import { randomUUID } from "node:crypto";

import type { ErrorBody, PullResponse, PushResponse } from "@rockhead/api-client";
import { openMemoryStore } from "@rockhead/dev/fixtures/memory-store";
import { buildProject } from "@rockhead/dev/fixtures/synced-rows";

import type { LocalStore, LocalStoreOptions } from "../local-store";

export const project = buildProject();

export async function openProjectStore(options: Partial<LocalStoreOptions> = {}) {
  const store = await openMemoryStore(options);
  await store.projects.saveProject(project);
  return store;
}

export function createRun() {
  return { id: randomUUID(), startedAt: new Date().toISOString() };
}

export async function readQueuedMutations(store: LocalStore) {
  const { mutations } = await store.outbox.readBatch(project.id, 0);
  return mutations.map(({ payload }) => JSON.parse(payload));
}

export async function acknowledgeOutbox(store: LocalStore, response: Partial<PushResponse> = {}) {
  const batch = await store.outbox.readBatch(project.id, 0);
  await store.outbox.acknowledgeBatch(createRun(), batch, {
    acceptedCount: batch.mutations.length,
    rejections: [],
    conflicts: [],
    checkpoint: randomUUID(),
    ...response,
  });
}

export async function rejectOutbox(store: LocalStore) {
  const error: ErrorBody = { code: "invalid_request", message: "text contains NUL" };
  const mutations = await readQueuedMutations(store);
  await acknowledgeOutbox(store, {
    rejections: mutations.map(({ mutationId }) => ({ mutationId, error })),
  });
}

export function buildPage(overrides: Partial<PullResponse>): PullResponse {
  return {
    locations: [],
    records: [],
    photos: [],
    conflicts: [],
    cursor: 1,
    checkpoint: randomUUID(),
    hasMore: false,
    ...overrides,
  };
}

export async function applyNextPage(store: LocalStore, rows: Partial<PullResponse>) {
  const { cursor } = await store.replication.getState(project.id);
  const page = buildPage({ cursor: cursor + 1, ...rows });
  await store.replication.applyPage(createRun(), { projectId: project.id, cursor }, page);
}
