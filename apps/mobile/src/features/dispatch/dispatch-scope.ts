import { type DispatchSummary, listDispatches } from "@rockhead/client-core/dispatch";
import type { UseQueryResult } from "@tanstack/react-query";

import { type ProjectScope, readProjectScope } from "../../queries/scopes";
import { useLocalQuery } from "../../queries/use-local-query";

export interface DispatchScope extends ProjectScope {
  /** Newest first. */
  readonly dispatches: readonly DispatchSummary[];
}

export function useDispatchScope(projectId: string): UseQueryResult<DispatchScope | null> {
  return useLocalQuery(["dispatchScope", projectId], async (store) => {
    const scope = await readProjectScope(store, projectId);
    return scope && { ...scope, dispatches: await listDispatches(store, projectId) };
  });
}
