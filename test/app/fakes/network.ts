import { createListeners } from './listeners';

/** Sends real requests, unless the test takes the connection or the server away. */
export function createFakeNetwork() {
  const connectivity = createListeners<boolean>();
  let isConnected = true;
  let resumption = Promise.resolve();

  const network = {
    isServerReachable: true,
    /** If true, requests reach the server but their responses are lost. */
    dropsResponses: false,
    requests: [] as { method: string; url: string; headers: Record<string, string> }[],

    setConnected(value: boolean) {
      isConnected = value;
      connectivity.emit(value);
    },

    /** Delays every request until the returned function is called. */
    pauseRequests() {
      let resumeRequests: () => void;
      resumption = new Promise((resolve) => (resumeRequests = resolve));
      return () => resumeRequests();
    },

    async fetch(url, init) {
      network.requests.push({ method: init?.method ?? 'GET', url, headers: init?.headers ?? {} });
      await resumption;
      if (!isConnected || !network.isServerReachable) throw new TypeError('Network request failed');
      const response = await fetch(url, init);
      if (network.dropsResponses) throw new TypeError('Network request failed');
      return response;
    },

    subscribeToConnectivity(listener) {
      listener(isConnected);
      return connectivity.subscribe(listener);
    },
  };
  return network;
}
