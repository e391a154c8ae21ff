import { QueryClient } from "@tanstack/react-query";

export function createQueryClient(): QueryClient {
  // "always": the default mode pauses offline, and most queries here read the local database.
  const sharedOptions = { networkMode: "always", retry: false, gcTime: 0 } as const;
  return new QueryClient({ defaultOptions: { queries: sharedOptions, mutations: sharedOptions } });
}

/** Reruns the queries whose key starts with `keyPrefix`. */
export async function refreshQueries(queryClient: QueryClient, keyPrefix: string): Promise<void> {
  const filter = { queryKey: [keyPrefix] };
  // Invalidation alone lets a first read that began before the change finish as fresh.
  await queryClient.cancelQueries(filter);
  await queryClient.invalidateQueries(filter);
}
