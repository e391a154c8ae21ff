import type { LocalStore } from "@rockhead/client-core/storage";
import type { UseQueryResult } from "@tanstack/react-query";
import { useCallback, useRef, useState } from "react";
import type { ViewToken } from "react-native";

import { mergeWindow } from "./merge-window";
import { useLocalQuery } from "./use-local-query";

const PAGE_SIZE = 24;

interface WindowedQueryOptions<Row> {
  readonly key: readonly unknown[];
  readonly getRowId: (row: Row) => string;
  readonly readRows: (
    store: LocalStore,
    range: { readonly offset: number; readonly limit: number },
  ) => Promise<Row[]>;
}

export interface WindowedQuery<Row> {
  readonly query: UseQueryResult<{ readonly rows: readonly Row[]; readonly hasMore: boolean }>;
  readonly listProps: {
    readonly onEndReached: () => void;
    readonly onViewableItemsChanged: (change: { viewableItems: ViewToken[] }) => void;
  };
  /** Returns to the first page. Call it when `key` changes. */
  readonly resetWindow: () => void;
}

/**
 * Reads a long list as it scrolls. Only a window that starts at the first visible page is read, so
 * neither the next page nor a change costs more further down. Earlier rows refresh when they reappear.
 */
export function useWindowedQuery<Row>({
  key,
  getRowId,
  readRows,
}: WindowedQueryOptions<Row>): WindowedQuery<Row> {
  const [offset, setOffset] = useState(0);
  const [limit, setLimit] = useState(PAGE_SIZE);
  const rowsRef = useRef<readonly Row[]>([]);
  const query = useLocalQuery(
    [...key, offset, limit],
    async (store) => {
      const windowRows = await readRows(store, { offset, limit });
      rowsRef.current = mergeWindow(rowsRef.current, offset, windowRows, getRowId);
      return { rows: rowsRef.current, hasMore: windowRows.length === limit };
    },
    { keepsPreviousData: true },
  );

  // FlatList requires this callback to keep its identity.
  const onViewableItemsChanged = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken[] }) => {
      const index = viewableItems[0]?.index;
      if (typeof index === "number") setOffset(index - (index % PAGE_SIZE));
    },
    [],
  );

  return {
    query,
    listProps: {
      onViewableItemsChanged,
      onEndReached() {
        if (query.data?.hasMore && !query.isPlaceholderData) setLimit(limit + PAGE_SIZE);
      },
    },
    resetWindow() {
      setOffset(0);
      setLimit(PAGE_SIZE);
    },
  };
}
