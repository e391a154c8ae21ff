import type { LocalStore } from "@rockhead/client-core/storage";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useId, useMemo } from "react";

import { useServices } from "../services/app-context";
import { useSession } from "../services/session-context";

/** A half-filled form, kept on the device so that it outlives its screen and the app's process. */
export interface StoredDraft<Value> {
  readonly value: Value;
  readonly savedAt: string;
}

/** Writes run in call order and never reject: a form reports a storage failure when it is saved. */
export interface DraftWriter<Value> {
  readonly saveDraft: (value: Value) => Promise<void>;
  readonly deleteDraft: () => Promise<void>;
}

/** Reads the draft once for each mount of the calling component. */
export function useStoredDraft<Value>(key: string): UseQueryResult<StoredDraft<Value> | null> {
  const { store } = useSession();
  return useQuery({
    queryKey: ["draft", key, useId()],
    queryFn: () => readDraft<Value>(store, key),
    staleTime: Infinity,
  });
}

export function readDraft<Value>(
  store: LocalStore,
  key: string,
): Promise<StoredDraft<Value> | null> {
  return store.drafts.findDraft(key);
}

export function useDraftWriter<Value>(key: string): DraftWriter<Value> {
  const { drafts } = useSession().store;
  const { clock } = useServices();
  return useMemo(
    () => ({
      saveDraft: (value) =>
        drafts
          .saveDraft(key, { value, savedAt: clock.getCurrentTime().toISOString() })
          .catch(() => undefined),
      deleteDraft: () => drafts.deleteDraft(key).catch(() => undefined),
    }),
    [drafts, clock, key],
  );
}
