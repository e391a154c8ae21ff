import { type DispatchSummary, listDispatches } from "@rockhead/client-core/dispatch";
import type { UseQueryResult } from "@tanstack/react-query";

import { type ProjectScope, readProjectScope } from "../../queries/scopes";
import { useLocalQuery } from "../../queries/use-local-query";

export const DISPATCH_PAGE_SIZE = 20;

export interface DispatchScope extends ProjectScope {
  /** Newest first. */
  readonly dispatches: readonly DispatchSummary[];
}

export function useDispatchScope(
  projectId: string,
  limit = DISPATCH_PAGE_SIZE,
): UseQueryResult<DispatchScope | null> {
  return useLocalQuery(
    ["dispatchScope", projectId, limit],
    async (store) => {
      const scope = await readProjectScope(store, projectId);
      return scope && { ...scope, dispatches: await listDispatches(store, projectId, limit) };
    },
    { keepsPreviousData: true },
  );
}
