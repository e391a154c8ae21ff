import {
  fetchPack,
  hasErrorCode,
  publishPackDraft,
  savePackDraft,
  type ApiClient,
  type ConfigPack,
} from "@rockhead/api-client";
import { createStore, type StoreApi } from "zustand";

import {
  acknowledgeSave,
  createPackDraft,
  getDefinition,
  isDraftStale,
  type PackDraft,
  type PackHistory,
} from "./pack-draft";

export interface PackDraftStore extends StoreApi<PackDraft> {
  /** After a rejection with `stale_draft`, the state holds the other admin's version. */
  readonly saveDraft: () => Promise<void>;
  /** Saves any local edits first. */
  readonly publishDraft: () => Promise<void>;
}

export function createPackDraftStore(api: ApiClient, initialDraft: PackDraft): PackDraftStore {
  const store = createStore(() => initialDraft);

  async function sendRequest(request: (draft: PackDraft) => Promise<ConfigPack>): Promise<void> {
    const sentDraft = store.getState();
    if (isDraftStale(sentDraft)) throw new Error("A stale draft must be rebased before it is sent");
    try {
      const savedPack = await request(sentDraft);
      store.setState((draft) => acknowledgeSave(draft, getDefinition(sentDraft), savedPack));
    } catch (error) {
      if (hasErrorCode(error, "stale_draft")) {
        const history = await fetchPackHistory(api, sentDraft.latest.id);
        store.setState(({ localEdits }) => createPackDraft(history, localEdits));
      }
      throw error;
    }
  }

  async function saveDraft(): Promise<void> {
    if (!store.getState().localEdits) return;
    await sendRequest((draft) => savePackDraft(api, draft.latest, getDefinition(draft)));
  }

  return {
    ...store,
    saveDraft,
    async publishDraft() {
      await saveDraft();
      await sendRequest(({ latest }) => publishPackDraft(api, latest));
    },
  };
}

export async function fetchPackHistory(api: ApiClient, packId: string): Promise<PackHistory> {
  const latest = await fetchPack(api, packId);
  const earlierVersions = await Promise.all(
    Array.from({ length: latest.version - 1 }, (_, index) => fetchPack(api, packId, index + 1)),
  );
  const publishedVersions = [...earlierVersions, latest].filter(
    ({ status }) => status === "published",
  );
  return { latest, publishedVersions };
}
