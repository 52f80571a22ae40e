export interface Network {
  fetch: typeof fetch;
  /** Calls `listener` with the current state and on every change. Returns a function that unsubscribes. */
  subscribeToConnectivity(listener: (isConnected: boolean) => void): () => void;
}
