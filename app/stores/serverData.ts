import { SECOND } from '@safety/core/time';
import { dehydrate, hydrate, type DehydratedState } from '@tanstack/react-query';

import { queryClient, refreshQueries } from '@lib/api/queries';

import { onFrame } from './live';
import { persistentStore } from './persistence';
import { refreshServiceInfo } from './serviceInfo';

/** Android reads a stored value of at most 2 MB. */
const MAX_KEPT_CHARACTERS = 500_000;

const useKeptQueries = persistentStore<Pick<DehydratedState, 'queries'>>('queries', 'cache', { queries: [] });

function keepNewestQueries(): void {
  const { queries } = dehydrate(queryClient, {
    shouldDehydrateQuery: ({ meta, state }) => meta?.keepOffline === true && state.data !== undefined,
  });
  let room = MAX_KEPT_CHARACTERS;
  useKeptQueries.setState({
    queries: queries
      .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
      .filter((query) => (room -= JSON.stringify(query).length) > 0)
      .map((query) => ({
        ...query,
        state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
      })),
  });
}

/** Brings back the queries marked `keepOffline`, and reloads everything at each new connection. */
export function startServerData(): () => void {
  hydrate(queryClient, { mutations: [], queries: useKeptQueries.getState().queries });
  let saveSoon: ReturnType<typeof setTimeout> | undefined;
  const stopSaving = queryClient.getQueryCache().subscribe(({ type, query }) => {
    if (!query.meta?.keepOffline || (type !== 'updated' && type !== 'removed')) return;
    saveSoon ??= setTimeout(() => {
      saveSoon = undefined;
      keepNewestQueries();
    }, SECOND);
  });
  const stopRefreshing = onFrame('ready', () => {
    void refreshQueries();
    void refreshServiceInfo();
  });
  return () => {
    clearTimeout(saveSoon);
    stopSaving();
    stopRefreshing();
  };
}
