import type { LogRecord } from "@rockhead/api-client";
import { useDeferredValue, useState } from "react";
import { createStore, type StoreApi, useStore } from "zustand";

/** Holds the record as it is typed, so that a keystroke renders the strip log and not the screen. */
export type DraftStore = StoreApi<{ readonly draft?: LogRecord }>;

export function useDraftStore(): DraftStore {
  const [draftStore] = useState<DraftStore>(() => createStore(() => ({})));
  return draftStore;
}

/** Deferred, so that drawing the strip log never delays a keystroke. */
export function useDeferredDraft(draftStore: DraftStore): LogRecord | undefined {
  return useDeferredValue(useStore(draftStore).draft);
}
