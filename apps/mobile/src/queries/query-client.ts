import { QueryClient } from "@tanstack/react-query";

export function createQueryClient(): QueryClient {
  // "always": the default mode pauses offline, and most queries here read the local database.
  const sharedOptions = { networkMode: "always", retry: false, gcTime: 0 } as const;
  return new QueryClient({ defaultOptions: { queries: sharedOptions, mutations: sharedOptions } });
}
