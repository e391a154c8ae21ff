import type { PendingSummary } from "@rockhead/client-core/storage";
import type { SyncStatus } from "@rockhead/client-core/sync";
import { useToast } from "@rockhead/ui/toast";
import { useMutation, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";
import { useStore } from "zustand";

import { describeSyncProblem } from "../presentation/sync-problem";
import { useSession } from "../services/session-context";
import { useLocalQuery } from "./use-local-query";

export function usePendingSummary(): UseQueryResult<PendingSummary> {
  return useLocalQuery(["pendingSummary"], (store) => store.outbox.getPendingSummary());
}

export function useSyncStatus(): SyncStatus {
  return useStore(useSession().sync.status);
}

/** The Sync button of any screen but Sync itself: the outcome is reported in a toast. */
export function useManualSync(): UseMutationResult<void, Error, void> {
  const { sync, store } = useSession();
  const showToast = useToast();
  return useMutation({
    async mutationFn() {
      const [errorCode] = (await sync.runSync()).errors;
      const rejections = await store.rejections.listRejections();
      const problem = describeSyncProblem(errorCode, rejections.length);
      showToast({ message: problem ?? "Records synced", isLong: problem !== null });
    },
  });
}
