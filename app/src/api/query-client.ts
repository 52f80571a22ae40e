import { MutationCache, notifyManager, QueryCache, QueryClient, type QueryFilters } from '@tanstack/react-query';
import { isConnectivityError, isRevokedAccessError } from './errors';
import { isPersonalQuery, isServerQuery } from './query-scope';
import { isConnectedAtom, lastChangeTimeAtom, type Store } from './state';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Keeps the data on the phone, for a cold start without a connection. */
      isSavedOffline?: boolean;
    };
    mutationMeta: {
      /** The form shows the error next to its submit button, so no alert opens. */
      hasInlineError?: boolean;
      /** Which queries to refetch after success. The default is `all`. */
      invalidates?: 'all' | 'personal' | 'none';
    };
  }
}

const MAX_RETRY_COUNT = 3;
export const STALE_TIME_MS = 5000;

/** For personal data that only decorates a public screen, so that opening that screen costs one request. */
export const LONG_STALE_TIME_MS = 60 * 60 * 1000;

/** Refetches the matching queries. A request that began earlier is cancelled, because it could miss the change. */
export async function refreshQueries(queryClient: QueryClient, filters: QueryFilters): Promise<void> {
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}

export function createQueryClient(store: Store, showError: (error: Error) => void): QueryClient {
  // With the default, a timer, the second tap of a double tap can arrive before isPending disables the button.
  notifyManager.setScheduler(queueMicrotask);

  const queryCache = new QueryCache({
    onError(error, query) {
      if (isRevokedAccessError(error)) query.setState({ data: undefined });
    },
  });

  const mutationCache = new MutationCache({
    onError(error, _variables, _result, mutation) {
      if (!mutation.meta?.hasInlineError) showError(error);
    },
    onSuccess(_data, _variables, _result, mutation) {
      const scope = mutation.meta?.invalidates ?? 'all';
      if (scope === 'personal') void refreshQueries(queryClient, { predicate: isPersonalQuery });
      if (scope === 'all') {
        store.set(lastChangeTimeAtom, Date.now());
        void refreshQueries(queryClient, { predicate: isServerQuery });
      }
    },
  });

  // networkMode 'always' makes a request fail when offline instead of pausing, so that screens can say so.
  const queryClient = new QueryClient({
    queryCache,
    mutationCache,
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: STALE_TIME_MS,
        // A query that is garbage-collected would also leave the offline cache.
        gcTime: Infinity,
        retry: (failureCount, error) =>
          failureCount < MAX_RETRY_COUNT && isConnectivityError(error) && store.get(isConnectedAtom),
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  return queryClient;
}
