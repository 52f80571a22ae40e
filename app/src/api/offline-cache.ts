import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { PersistedClient, PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import type { KeyValueStorage } from '../ports/storage';
import { isPersonalQuery } from './query-scope';
import { sessionAtom, type Store } from './state';

const MAX_SAVED_QUERY_COUNT = 200;
const SAVE_INTERVAL_MS = 500;

// Increment when a release cannot render the responses that the previous release saved.
const CACHE_VERSION = '1';

interface SavedCache extends PersistedClient {
  userId: string | undefined;
}

/** Keeps the personal queries (favorites, tickets), then the most recently fetched public ones. */
function limitQueryCount(client: PersistedClient): PersistedClient {
  const queries = [...client.clientState.queries]
    .sort(
      (left, right) =>
        Number(isPersonalQuery(right)) - Number(isPersonalQuery(left)) ||
        right.state.dataUpdatedAt - left.state.dataUpdatedAt,
    )
    .slice(0, MAX_SAVED_QUERY_COUNT);
  return { ...client, clientState: { mutations: [], queries } };
}

function removePersonalQueries(client: PersistedClient): PersistedClient {
  return {
    ...client,
    clientState: { mutations: [], queries: client.clientState.queries.filter((query) => !isPersonalQuery(query)) },
  };
}

export function createPersistOptions(
  storage: KeyValueStorage,
  store: Store,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  const persister = createAsyncStoragePersister({
    storage,
    key: 'offline-cache',
    throttleTime: SAVE_INTERVAL_MS,
    serialize: (client) => JSON.stringify({ ...limitQueryCount(client), userId: store.get(sessionAtom)?.userId }),
    // The app can be killed between a change of user and the next save.
    deserialize(text) {
      const cache = JSON.parse(text) as SavedCache;
      return cache.userId === store.get(sessionAtom)?.userId ? cache : removePersonalQueries(cache);
    },
  });

  return {
    persister,
    buster: CACHE_VERSION,
    maxAge: Infinity,
    dehydrateOptions: {
      // The default would drop a query whose last refetch failed, which is exactly the offline case.
      shouldDehydrateQuery: (query) => query.meta?.isSavedOffline === true && query.state.data !== undefined,
    },
  };
}
