import { DAY } from '@safety/core/time';
import { QueryClient } from '@tanstack/react-query';

/** Server data that screens read. A query's key is its path, so it can be refreshed by prefix. */
export const queryClient = new QueryClient({
  defaultOptions: {
    // Failing at once lets a screen show its offline state; reconnecting refreshes everything.
    queries: { networkMode: 'always', retry: false, gcTime: DAY },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** Reloads what is on screen under a path, and marks the rest of it stale. */
export function refreshQueries(pathPrefix = ''): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey }) => String(queryKey[0]).startsWith(pathPrefix),
  });
}
