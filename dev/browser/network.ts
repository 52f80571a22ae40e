import type { Network } from '@wind-band/app/src/ports/network';

export const browserNetwork: Network = {
  fetch: (input, init) => fetch(input, init),
  subscribeToConnectivity(listener) {
    const subscription = new AbortController();
    window.addEventListener('online', () => listener(true), { signal: subscription.signal });
    window.addEventListener('offline', () => listener(false), { signal: subscription.signal });
    listener(navigator.onLine);
    return () => subscription.abort();
  },
};
