import { useAtomValue } from 'jotai';
import { useEffect } from 'react';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '../services-context';
import { isServerQuery } from './query-scope';
import { isConnectedAtom, isOfflineAtom, isServerReachableAtom } from './state';

const MAX_PROBE_DELAY_MS = 15_000;

/** Keeps isOfflineAtom current, and refetches stale and failed queries when the server can be reached again. */
export function useConnectivityMonitor(): void {
  const { network, queryClient, sendRequest, store } = useServices();
  const isConnected = useAtomValue(isConnectedAtom);
  const isServerReachable = useAtomValue(isServerReachableAtom);

  useEffect(() => network.subscribeToConnectivity((value) => store.set(isConnectedAtom, value)), [network, store]);

  // sendRequest sets isServerReachableAtom. isConnected is in the key so that reconnecting restarts the backoff.
  useQuery({
    queryKey: ['serverProbe', isConnected],
    queryFn: () => sendRequest('/ready'),
    enabled: isConnected && !isServerReachable,
    staleTime: 0,
    retry: true,
    retryDelay: (failureCount) => Math.min(1000 * 2 ** failureCount, MAX_PROBE_DELAY_MS),
  });

  useEffect(
    () =>
      store.sub(isOfflineAtom, () => {
        if (store.get(isOfflineAtom)) return;
        void queryClient.refetchQueries(
          { type: 'active', stale: true, predicate: isServerQuery },
          { cancelRefetch: false },
        );
      }),
    [queryClient, store],
  );
}
