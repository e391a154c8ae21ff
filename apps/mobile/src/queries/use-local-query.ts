import type { Unsubscribe } from "@rockhead/client-core/platform";
import type { LocalStore } from "@rockhead/client-core/storage";
import {
  keepPreviousData,
  type QueryClient,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useIsFocused } from "expo-router";

import { useSession } from "../services/session-context";
import { refreshQueries } from "./query-client";

const KEY_PREFIX = "local";

interface LocalQueryOptions {
  /** Keeps the last result on screen while a changed `key` loads, as a search or a longer page needs. */
  readonly keepsPreviousData?: boolean;
}

/**
 * Reads the local database, and again after each change to it. A covered screen waits until it is
 * focused, so the screens beneath a form add nothing to the cost of a save.
 */
export function useLocalQuery<Data>(
  key: readonly unknown[],
  readData: (store: LocalStore) => Promise<Data>,
  { keepsPreviousData }: LocalQueryOptions = {},
): UseQueryResult<Data> {
  const { store } = useSession();
  return useQuery({
    queryKey: [KEY_PREFIX, ...key],
    queryFn: () => readData(store),
    enabled: useIsFocused(),
    staleTime: Infinity,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}

export function refreshQueriesOnChange(store: LocalStore, queryClient: QueryClient): Unsubscribe {
  return store.subscribe(() => void refreshQueries(queryClient, KEY_PREFIX));
}
