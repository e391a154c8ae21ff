import { type HistoryEntry, unwrapResponse } from "@rockhead/api-client";
import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";

import type { RowSubject } from "../../queries/row-subject";
import { useSession } from "../../services/session-context";

/** The loaded pages of a row's history on the server, latest arrival first. */
export function useHistoryQuery(row: RowSubject["row"]): UseInfiniteQueryResult<HistoryEntry[]> {
  const { api } = useSession();
  return useInfiniteQuery({
    // The whole row is in the key, so each change that a sync sends or receives reloads the history.
    queryKey: ["history", row],
    queryFn: ({ pageParam: cursor }) =>
      unwrapResponse(
        api.GET("/projects/{id}/history", {
          params: { path: { id: row.projectId }, query: { rowId: row.id, cursor } },
        }),
      ),
    initialPageParam: undefined as number | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ entries }) => entries),
    placeholderData: keepPreviousData,
  });
}
