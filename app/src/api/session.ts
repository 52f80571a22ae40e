import type { QueryClient } from '@tanstack/react-query';
import { Session } from '@wind-band/contract/auth';
import { type } from '@wind-band/contract/schema';
import type { SessionStorage } from '../ports/storage';
import { isPersonalQuery } from './query-scope';
import { sessionAtom, type Store } from './state';

const parseSession = type('string.json.parse').to(Session);

/** Loads the saved session into sessionAtom. On every later change, saves it and clears the previous user's data. */
export function connectSession(store: Store, sessionStorage: SessionStorage, queryClient: QueryClient): void {
  const savedSession = parseSession(sessionStorage.read());
  if (!(savedSession instanceof type.errors)) store.set(sessionAtom, savedSession);

  store.sub(sessionAtom, () => {
    const session = store.get(sessionAtom);
    void (session === null ? sessionStorage.clear() : sessionStorage.write(JSON.stringify(session)));

    const personalQueries = queryClient.getQueryCache().findAll({ predicate: isPersonalQuery });
    for (const query of personalQueries) {
      // resetQueries would not do: it returns a query restored from the offline cache to its restored data.
      void query.cancel({ silent: true });
      query.setState({ data: undefined, dataUpdatedAt: 0, error: null, status: 'pending', fetchStatus: 'idle' });
    }
    if (session !== null) void queryClient.invalidateQueries({ predicate: isPersonalQuery });
  });
}
