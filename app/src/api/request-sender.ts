import { API_PREFIX, MAX_PUBLIC_RESPONSE_AGE_MS, PUBLIC_PATH_PREFIX } from '@wind-band/contract/route';
import type { AppDependencies } from '../dependencies';
import { getErrorCode, isConnectivityError } from './errors';
import { fetchBody } from './fetch-body';
import { isServerReachableAtom, lastChangeTimeAtom, sessionAtom, type Store } from './state';

const DEFAULT_TIMEOUT_MS = 15_000;

interface RequestOptions {
  method?: string;
  headers?: Record<string, string>;
  body?: BodyInit;
  timeoutMs?: number;
}

/** Sends a request to `path` on the server and returns the response text. Rejects with a RequestError. */
export type RequestSender = (path: string, options?: RequestOptions) => Promise<string>;

export function createRequestSender({ serverUrl, network }: AppDependencies, store: Store): RequestSender {
  function fetchText(path: string, { timeoutMs = DEFAULT_TIMEOUT_MS, ...init }: RequestOptions): Promise<string> {
    return fetchBody(network, serverUrl + path, { ...init, timeoutMs, readBody: (response) => response.text() });
  }

  // Right after a change, a URL that no cache has seen guarantees that the response includes that change.
  function bypassCacheAfterChange(path: string): string {
    const lastChangeTime = store.get(lastChangeTimeAtom);
    if (Date.now() - lastChangeTime > MAX_PUBLIC_RESPONSE_AGE_MS) return path;
    return `${path}${path.includes('?') ? '&' : '?'}after=${lastChangeTime}`;
  }

  return async (path, options = {}) => {
    const isPublic = path.startsWith(API_PREFIX + PUBLIC_PATH_PREFIX);
    const session = isPublic ? null : store.get(sessionAtom);
    const headers =
      session === null ? options.headers : { ...options.headers, authorization: `Bearer ${session.token}` };
    try {
      const text = await fetchText(isPublic ? bypassCacheAfterChange(path) : path, { ...options, headers });
      store.set(isServerReachableAtom, true);
      return text;
    } catch (error) {
      store.set(isServerReachableAtom, !isConnectivityError(error));
      if (getErrorCode(error) === 'UNAUTHORIZED' && store.get(sessionAtom) === session) store.set(sessionAtom, null);
      throw error;
    }
  };
}
