import type { HttpBindings } from '@hono/node-server';
import type { Context, MiddlewareHandler } from 'hono';
import type { RequestContext, ServerContext } from '../context';

/** The Hono environment of every plain route: `http.var.context` is the request's context. */
export interface HttpEnvironment {
  Bindings: HttpBindings;
  Variables: { context: RequestContext; procedureName?: string };
}

// A client can send X-Forwarded-For itself, so only the entries appended by trusted proxies count.
function getClientAddress(http: Context<HttpEnvironment>, trustedProxyCount: number): string {
  const socketAddress = http.env.incoming.socket.remoteAddress ?? '';
  const forwardedAddresses = http.req.header('x-forwarded-for')?.split(',') ?? [];
  return [...forwardedAddresses, socketAddress].at(-1 - trustedProxyCount)?.trim() ?? socketAddress;
}

export function provideRequestContext(context: ServerContext): MiddlewareHandler<HttpEnvironment> {
  return (http, next) => {
    http.set('context', {
      ...context,
      token: http.req.header('authorization')?.match(/^Bearer (.+)$/i)?.[1] ?? null,
      clientAddress: getClientAddress(http, context.config.trustedProxyCount),
    });
    return next();
  };
}
