import { useQuery } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import { useEffect, useRef } from 'react';
import { useServices } from '../services-context';
import { isServerQuery } from './query-scope';
import { isConnectedAtom, isOfflineAtom, isServerReachableAtom } from './state';

const MAX_PROBE_DELAY_MS = 15_000;

/** Keeps isOfflineAtom current, and refetches stale and failed queries after an outage. */
export function useConnectivityMonitor(): void {
  const { network, queryClient, sendRequest, store } = useServices();
  const isConnected = useAtomValue(isConnectedAtom);
  const isServerReachable = useAtomValue(isServerReachableAtom);
  // One route that fails while the probe succeeds is no outage: refetching it after each probe would never end.
  const hasOutageRef = useRef(false);

  useEffect(
    () =>
      network.subscribeToConnectivity((hasConnection) => {
        if (!hasConnection) hasOutageRef.current = true;
        store.set(isConnectedAtom, hasConnection);
      }),
    [network, store],
  );

  async function probeServer(): Promise<string> {
    try {
      return await sendRequest('/ready');
    } catch (error) {
      hasOutageRef.current = true;
      throw error;
    }
  }

  // sendRequest sets isServerReachableAtom. isConnected is in the key so that reconnecting restarts the backoff.
  useQuery({
    queryKey: ['serverProbe', isConnected],
    queryFn: probeServer,
    enabled: isConnected && !isServerReachable,
    staleTime: 0,
    retry: true,
    retryDelay: (failureCount) => Math.min(1000 * 2 ** failureCount, MAX_PROBE_DELAY_MS),
  });

  useEffect(
    () =>
      store.sub(isOfflineAtom, () => {
        if (store.get(isOfflineAtom) || !hasOutageRef.current) return;
        hasOutageRef.current = false;
        void queryClient.refetchQueries(
          { type: 'active', stale: true, predicate: isServerQuery },
          { cancelRefetch: false },
        );
      }),
    [queryClient, store],
  );
}
