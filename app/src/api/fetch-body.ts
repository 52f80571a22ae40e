import type { Network } from '../ports/network';
import { RequestError, toRequestError } from './errors';

interface FetchOptions<Body> extends RequestInit {
  /** Covers reading the body too. */
  timeoutMs: number;
  readBody: (response: Response) => Promise<Body>;
}

/** Returns the body of a successful response. Every failure rejects with a RequestError. */
export async function fetchBody<Body>(
  network: Network,
  url: string,
  { timeoutMs, readBody, ...init }: FetchOptions<Body>,
): Promise<Body> {
  const controller = new AbortController();
  const timeout = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await network.fetch(url, { ...init, signal: controller.signal });
    if (!response.ok) throw toRequestError(response.status, await response.json());
    return await readBody(response);
  } catch (error) {
    throw error instanceof RequestError ? error : new RequestError('NETWORK_ERROR', String(error));
  } finally {
    clearTimeout(timeout);
  }
}
