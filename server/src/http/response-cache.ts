import { createHash } from 'node:crypto';
import type { IncomingMessage, OutgoingHttpHeaders, RequestListener } from 'node:http';
import { gzipSync } from 'node:zlib';
import { LRUCache } from 'lru-cache';

/** Short enough that a change is visible on every instance within one second. */
export const DEFAULT_RESPONSE_CACHE_TTL_MS = 750;

const MAX_ENTRY_COUNT = 1000;

interface Reply {
  status: number;
  headers: OutgoingHttpHeaders;
  body?: Buffer;
}

/** Every form in which one response can be sent, computed once however many requests it answers. */
interface PreparedResponse {
  /** Null for an error. */
  etag: string | null;
  plain: Reply;
  gzip: Reply;
  notModified: Reply;
}

async function prepareResponse(response: Response): Promise<PreparedResponse> {
  const body = Buffer.from(await response.arrayBuffer());
  const etag = response.ok ? `W/"${createHash('sha1').update(body).digest('base64url')}"` : null;
  const cacheHeaders =
    etag === null
      ? { 'cache-control': 'no-store' }
      : { 'cache-control': 'public, max-age=0, s-maxage=1', vary: 'accept-encoding', etag };

  function buildReply(content: Buffer, encodingHeaders: OutgoingHttpHeaders): Reply {
    const headers = {
      ...cacheHeaders,
      ...encodingHeaders,
      'content-type': 'application/json',
      'content-length': content.length,
    };
    return { status: response.status, headers, body: content };
  }

  return {
    etag,
    plain: buildReply(body, {}),
    gzip: buildReply(gzipSync(body), { 'content-encoding': 'gzip' }),
    notModified: { status: 304, headers: cacheHeaders },
  };
}

function selectReply({ headers }: IncomingMessage, prepared: PreparedResponse): Reply {
  if (headers['if-none-match'] === prepared.etag) return prepared.notModified;
  return headers['accept-encoding']?.includes('gzip') ? prepared.gzip : prepared.plain;
}

/**
 * Answers requests for one URL from a single call of `loadResponse` for `ttlMs`, counted from the start of that call.
 * Concurrent requests share the pending call. `loadResponse` receives the path and query only, and must not reject.
 */
export function cacheResponses(ttlMs: number, loadResponse: (url: string) => Promise<Response>): RequestListener {
  const cache =
    ttlMs === 0
      ? null
      : new LRUCache<string, Promise<PreparedResponse>>({ max: MAX_ENTRY_COUNT, ttl: ttlMs, ttlAutopurge: true });

  return (request, response) => {
    const url = request.url ?? '/';
    let preparation = cache?.get(url);
    if (preparation === undefined) {
      preparation = loadResponse(url).then(prepareResponse);
      cache?.set(url, preparation);
    }
    void preparation.then((prepared) => {
      const { status, headers, body } = selectReply(request, prepared);
      response.writeHead(status, headers).end(body);
    });
  };
}
