import { createHash } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import type { Context, Handler } from 'hono';
import { LRUCache } from 'lru-cache';

/** Short enough that a change is visible on every instance within one second. */
export const DEFAULT_RESPONSE_CACHE_TTL_MS = 750;

const MAX_ENTRY_COUNT = 1000;

/** A response with its compressed form and ETag, computed once however many requests it answers. */
interface PreparedResponse {
  status: number;
  body: Buffer;
  gzipBody: Buffer;
  etag: string;
}

async function prepareResponse(response: Response): Promise<PreparedResponse> {
  const body = Buffer.from(await response.arrayBuffer());
  const etag = `W/"${createHash('sha1').update(body).digest('base64url')}"`;
  return { status: response.status, body, gzipBody: gzipSync(body), etag };
}

function sendResponse(http: Context, { status, body, gzipBody, etag }: PreparedResponse): Response {
  if (status !== 200) {
    return new Response(body, { status, headers: { 'content-type': 'application/json', 'cache-control': 'no-store' } });
  }
  const headers = {
    'content-type': 'application/json',
    'cache-control': 'public, max-age=0, s-maxage=1',
    vary: 'accept-encoding',
    etag,
  };
  if (http.req.header('if-none-match') === etag) return new Response(null, { status: 304, headers });
  if (!http.req.header('accept-encoding')?.includes('gzip')) return new Response(body, { headers });
  return new Response(gzipBody, { headers: { ...headers, 'content-encoding': 'gzip' } });
}

/**
 * Answers requests for one URL from a single call of `handleRequest` for `ttlMs`, counted from the start of that call.
 * Concurrent requests share the pending call.
 */
export function cacheResponses(ttlMs: number, handleRequest: (request: Request) => Promise<Response>): Handler {
  if (ttlMs === 0) return async (http) => sendResponse(http, await handleRequest(http.req.raw).then(prepareResponse));

  const cache = new LRUCache<string, Promise<PreparedResponse>>({
    max: MAX_ENTRY_COUNT,
    ttl: ttlMs,
    ttlAutopurge: true,
  });
  return async (http) => {
    let response = cache.get(http.req.url);
    if (response === undefined) {
      // A new GET request, because Hono routes HEAD here too and the entry must not depend on the first caller.
      response = handleRequest(new Request(http.req.url)).then(prepareResponse);
      cache.set(http.req.url, response);
    }
    return sendResponse(http, await response);
  };
}
