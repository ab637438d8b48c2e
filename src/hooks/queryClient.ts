import { QueryClient } from "@tanstack/react-query";

/** Data changes only through `useAction`, which refreshes every query, so nothing goes stale by age. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The default network mode would pause database calls while the phone is offline.
      queries: { networkMode: "always", staleTime: Infinity, retry: false, throwOnError: true },
      mutations: { networkMode: "always" },
    },
  });
}

/** Reads the visible queries again and empties the rest, so that no screen opens on outdated data. */
export function refreshQueries(queryClient: QueryClient): Promise<void> {
  // A screen that has rendered but not yet subscribed counts as inactive. Removing its query would
  // detach the screen from the cache, so the query is only emptied.
  queryClient.resetQueries({ type: "inactive" });
  return queryClient.invalidateQueries();
}
