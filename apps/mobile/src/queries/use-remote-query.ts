import type { ApiClient } from "@rockhead/api-client";
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useIsFocused } from "expo-router";

import { useSession } from "../services/session-context";

const KEY_PREFIX = "remote";

/** Reads the server each time the screen is focused, for screens that need a connection. */
export function useRemoteQuery<Data>(
  key: readonly unknown[],
  fetchData: (api: ApiClient) => Promise<Data>,
): UseQueryResult<Data> {
  const { api } = useSession();
  return useQuery({
    queryKey: [KEY_PREFIX, ...key],
    queryFn: () => fetchData(api),
    enabled: useIsFocused(),
  });
}

/** Changes something on the server, then refreshes the remote queries. The caller shows `error`. */
export function useRemoteMutation<Input = void, Result = unknown>(
  sendRequest: (api: ApiClient, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const { api } = useSession();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => sendRequest(api, input),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: [KEY_PREFIX] }),
  });
}
