import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { ApiError } from './api-error';

export function limitBodySize(maxBytes: number): MiddlewareHandler {
  const enforceLimit = bodyLimit({
    maxSize: maxBytes,
    onError() {
      throw new ApiError('PAYLOAD_TOO_LARGE', `the request body exceeds maxBytes=${maxBytes}`);
    },
  });

  return (http, next) => {
    // Without Content-Length, bodyLimit copies the request, which fails for @hono/node-server's own Request class
    // under overrideGlobalObjects: false. This conversion can go when that copy works.
    if (http.req.header('content-length') === undefined) {
      const { url, method, headers, body } = http.req.raw;
      http.req.raw = new Request(url, { method, headers, body, duplex: 'half' });
    }
    return enforceLimit(http, next);
  };
}
